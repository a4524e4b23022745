import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Gauge } from '@/lib/icons';
import { nextSpeed } from '@/rules/listening';
import { Tool, type ToolProps } from './Tool';

/** Each tap goes on to the next speed. */
export function SpeedButton({ playback, size }: ToolProps): ReactNode {
  const speed = useStore(playback.state, (state) => state.speed);
  return (
    <Tool
      repeats
      label={`Speed ${speed}×`}
      text={`${speed}×`}
      icon={size === 'large' ? Gauge : undefined}
      on={speed !== 1}
      size={size}
      onPress={() => playback.setSpeed(nextSpeed(speed))}
    />
  );
}
