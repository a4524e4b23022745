import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ZoomButtons } from '@/components/charts/ZoomButtons';
import { shareOf, shows, zoomed } from '@/components/timeline/viewport';
import { FIXED_BOX_FONT_SCALE, Heading, Text } from '@/components/ui/text';
import { formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { PitchChart } from './PitchChart';
import { firstSungMs } from './reading';
import { Readout } from './Readout';
import type { Study } from './study';

/** About what the header, the readout and the player's controls take of the window. */
const CONTROLS_HEIGHT = 300;
/** The chart's share of the rest. The sections scroll in what it leaves. */
const CHART_SHARE = 0.4;

function Clock({ study }: { study: Study }): ReactNode {
  const position = useStore(study.timeline.playback.state, (state) => formatFineClock(state.positionMs));
  return (
    <Text kind="digits" numberOfLines={1} maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="flex-1">
      {position}
    </Text>
  );
}

/** While the playhead is in the opening silence, this zooms around the first note instead. */
function zoom(study: Study, factor: number): void {
  const { timeline } = study;
  const sungMs = firstSungMs(study);
  if (timeline.playhead.getState() >= sungMs || !shows(timeline.view.getState(), sungMs))
    timeline.zoom(factor);
  else timeline.steer((view) => zoomed(view, factor, shareOf(view, sungMs)));
}

/** The pitch trace, with its readout and zoom. */
export function TracePanel({ study }: { study: Study }): ReactNode {
  const room = useWindowDimensions().height - CONTROLS_HEIGHT;
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1 flex-row items-baseline gap-3">
          <Heading maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>Pitch trace</Heading>
          <Clock study={study} />
        </View>
        <ZoomButtons timeline={study.timeline} onZoom={(factor) => zoom(study, factor)} />
      </View>
      <View className="gap-2">
        <Readout study={study} />
        <PitchChart study={study} height={Math.round(clamp(CHART_SHARE * room, 100, 360))} />
      </View>
    </View>
  );
}
