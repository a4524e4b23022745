import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LoopRegion } from '@/components/timeline/LoopRegion';
import { MarkFlags } from '@/components/timeline/MarkFlags';
import { useTimeline } from '@/components/timeline/useTimeline';
import { framing, wholeTake } from '@/components/timeline/viewport';
import { Text } from '@/components/ui/text';
import { useWidth } from '@/components/ui/useWidth';
import { useMarks } from '@/context/marks';
import { usePeaks } from '@/context/playback';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import { formatClock } from '@/utils/format';
import { Clock } from './Clock';
import { Track, type TrackProps } from './Track';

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
      {/* The padding lets the marks' flags stand clear of the waveform. */}
      <View className="pt-2.5" onLayout={onLayout}>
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
