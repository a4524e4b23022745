import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { LoopRegion } from '@/components/timeline/LoopRegion';
import { MarkFlags } from '@/components/timeline/MarkFlags';
import { Playhead } from '@/components/timeline/Playhead';
import type { Timeline } from '@/components/timeline/timeline';
import { useTimeline } from '@/components/timeline/useTimeline';
import { type Canvas, framing, shareOf, timeAt, wholeTake } from '@/components/timeline/viewport';
import { adjustable } from '@/components/ui/adjustable';
import { Text } from '@/components/ui/text';
import { LETS_PAGE_SCROLL, useDragOrTap } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import { useMarks } from '@/context/marks';
import { usePeaks } from '@/context/playback';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import { formatClock, formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { skip } from './Transport';
import { Waveform } from './Waveform';

interface TrackProps extends Canvas {
  timeline: Timeline;
  peaks: string | null;
  label: string;
  height: number;
}

/** The playhead follows the finger, and the audio follows when it lifts. */
function Track({ timeline, peaks, label, height, view, width }: TrackProps): ReactNode {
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

/** It shows tenths while a loop is on, since the loop's ends can be set by it. */
function Clock({ timeline, fine }: { timeline: Timeline; fine: boolean }): ReactNode {
  return <Text kind="digits">{useStore(timeline.playhead, fine ? formatFineClock : formatClock)}</Text>;
}

interface Props extends Pick<TrackProps, 'label' | 'height'> {
  take: Pick<Take, 'id' | 'filePath' | 'peaks' | 'durationMs'>;
  playback: Playback;
}

/** A take's waveform, with its playhead, marks and loop. It zooms in on a loop that is too short to handle. */
export function Scrubber({ take, playback, ...track }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const timeline = useTimeline(playback, wholeTake(take.durationMs));
  const canvas = { view: useStore(timeline.view), width };
  const peaks = usePeaks(take, canvas.view);
  const marks = useMarks(take.id);
  const loop = useStore(playback.state, (state) => state.loop);
  useEffect(
    () => timeline.steer((view) => (loop ? framing(view, loop) : wholeTake(view.takeMs))),
    [timeline, loop],
  );

  return (
    <View className="gap-2">
      <View onLayout={onLayout}>
        <Track timeline={timeline} peaks={peaks} {...track} {...canvas} />
        <MarkFlags marks={marks} {...canvas} />
        <LoopRegion playback={playback} {...canvas} />
      </View>
      <View className="flex-row justify-between">
        <Clock timeline={timeline} fine={loop !== null} />
        <Text kind="digits">{formatClock(take.durationMs)}</Text>
      </View>
    </View>
  );
}
