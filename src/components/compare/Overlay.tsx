import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Pair, Span } from '@/analysis';
import { TIME_AXIS_HEIGHT } from '@/components/charts/TimeAxis';
import { ZoomButtons } from '@/components/charts/ZoomButtons';
import { revealing } from '@/components/timeline/viewport';
import { Text } from '@/components/ui/text';
import type { Take } from '@/db/takes';
import type { Comparison } from '@/services/compare/comparison';
import type { LinedUp } from '@/services/compare/lineUp';
import { pairAt } from '@/services/compare/lookup';
import { clamp } from '@/utils/numbers';
import { OverlayChart } from './OverlayChart';
import { PairReadout } from './PairReadout';
import { PhraseControls } from './PhraseControls';
import { useLayers } from './useLayers';
import { useTimelines } from './useTimelines';
import { describeKeyChange } from './wording';

/** Leaves the readout and the phrases in view on a small phone. */
const SHARE_OF_WINDOW = 0.27;

interface Props {
  takes: Pair<Take>;
  comparison: Comparison;
  linedUp: LinedUp;
}

/** Two takes of one melody, note for note: the chart, its readout, and its phrases. */
export function Overlay({ takes, comparison, linedUp }: Props): ReactNode {
  const side = useStore(comparison.state, (state) => state.side);
  const timelines = useTimelines(takes, comparison, linedUp);
  const timeline = timelines[side];
  const layers = useLayers(linedUp)?.[side];
  const height = Math.round(clamp(SHARE_OF_WINDOW * useWindowDimensions().height, 150, 360));

  function playPair(pair: Pair<Span>): Promise<boolean> {
    const played = comparison.playPair(pair);
    timelines[0].steer((view) => revealing(view, pair[0]));
    return played;
  }

  /** Afterwards the playhead rests where the tap was, so that the readout gives that note. */
  async function onTap(tMs: number): Promise<void> {
    const pair = pairAt(linedUp.phrases, side, tMs);
    if (!pair || (await playPair(pair))) timeline.seek(tMs);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text kind="label">{describeKeyChange(linedUp.semitones)}</Text>
          {linedUp.semitones !== 0 && <Text kind="caption">Drawn in A’s key</Text>}
        </View>
        <ZoomButtons timeline={timeline} />
      </View>
      <View style={{ height: height + TIME_AXIS_HEIGHT }}>
        {layers && <OverlayChart {...{ linedUp, side, timeline, layers, height, onTap }} />}
      </View>
      <PairReadout linedUp={linedUp} side={side} playback={timeline.playback} />
      <PhraseControls comparison={comparison} linedUp={linedUp} onPlay={playPair} />
    </View>
  );
}
