import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { clamp } from '@/utils/numbers';
import type { Timeline } from './timeline';
import { type Canvas, shareOf } from './viewport';

/** Rounding spares a render on the frames when the line would not visibly move. */
const STEPS_PER_POINT = 3;

/** The only part of a chart or a waveform that is drawn again on each frame of playback. */
export function Playhead({ timeline, view, width }: Canvas & { timeline: Timeline }): ReactNode {
  const x = useStore(
    timeline.playhead,
    (tMs) => Math.round(STEPS_PER_POINT * clamp(width * shareOf(view, tMs), -2, width + 2)) / STEPS_PER_POINT,
  );
  return (
    <View
      className="absolute -left-px bottom-0 top-0 w-0.5 bg-red"
      style={{ transform: [{ translateX: x }] }}
    />
  );
}
