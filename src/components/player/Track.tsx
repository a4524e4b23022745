import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Playhead } from '@/components/timeline/Playhead';
import type { Timeline } from '@/components/timeline/timeline';
import { type Canvas, shareOf, timeAt } from '@/components/timeline/viewport';
import { adjustable } from '@/components/ui/adjustable';
import { LETS_PAGE_SCROLL, useDragOrTap } from '@/components/ui/touch';
import { formatClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { skip } from './Transport';
import { Waveform } from './Waveform';

export interface TrackProps extends Canvas {
  timeline: Timeline;
  peaks: string | null;
  label: string;
  height: number;
}

/** The playhead follows the finger, and the audio follows when it lifts. */
export function Track({ timeline, peaks, label, height, view, width }: TrackProps): ReactNode {
  const positionMs = useStore(timeline.playhead, (tMs) => Math.min(view.takeMs, tMs - (tMs % 100)));
  const msAt = (share: number): number => timeAt(view, clamp(share, 0, 1));
  const gesture = useDragOrTap(width, {
    onDrag: (at) => timeline.scrub(msAt(at)),
    onLetGo(at, canceled) {
      if (!canceled) timeline.seek(msAt(at));
      timeline.scrub(null);
    },
    onTap: (at) => timeline.seek(msAt(at)),
  });
  const slider = adjustable({
    label,
    now: positionMs / 1000,
    max: view.takeMs / 1000,
    text: `${formatClock(positionMs)} of ${formatClock(view.takeMs)}`,
    onStep: (direction) => skip(timeline.playback, direction),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...slider} className={LETS_PAGE_SCROLL} style={{ height }}>
        <View style={{ pointerEvents: 'none' }}>
          <Waveform
            peaks={peaks}
            width={width}
            height={height}
            played={clamp(shareOf(view, positionMs), 0, 1)}
          />
          <Playhead timeline={timeline} view={view} width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}
