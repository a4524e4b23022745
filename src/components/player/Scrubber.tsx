import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Playhead } from '@/components/timeline/Playhead';
import { useTimeline } from '@/components/timeline/useTimeline';
import { timeAt, wholeTake } from '@/components/timeline/viewport';
import { adjustable } from '@/components/ui/adjustable';
import { Text } from '@/components/ui/text';
import { LETS_PAGE_SCROLL, useDragOrTap } from '@/components/ui/touch';
import { useWidth } from '@/components/ui/useWidth';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import { formatClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { skip } from './Transport';
import { Waveform } from './Waveform';

interface Props {
  take: Pick<Take, 'peaks' | 'durationMs'>;
  playback: Playback;
  label: string;
  height: number;
}

export function Scrubber({ take: { peaks, durationMs }, playback, label, height }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const view = wholeTake(durationMs);
  const timeline = useTimeline(playback, view);
  const positionMs = useStore(timeline.playhead, (tMs) => Math.min(durationMs, tMs - (tMs % 100)));
  const msAt = (share: number): number => timeAt(view, clamp(share, 0, 1));

  // The playhead follows the finger, and the audio follows when it lifts.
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
    max: durationMs / 1000,
    text: `${formatClock(positionMs)} of ${formatClock(durationMs)}`,
    onStep: (direction) => skip(playback, direction),
  });
  return (
    <View className="gap-2">
      <GestureDetector gesture={gesture}>
        <View {...slider} onLayout={onLayout} className={LETS_PAGE_SCROLL} style={{ height }}>
          <View style={{ pointerEvents: 'none' }}>
            <Waveform peaks={peaks} width={width} height={height} played={positionMs / durationMs} />
            <Playhead timeline={timeline} view={view} width={width} />
          </View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-between">
        <Text kind="digits">{formatClock(positionMs)}</Text>
        <Text kind="digits">{formatClock(durationMs)}</Text>
      </View>
    </View>
  );
}
