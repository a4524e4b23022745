import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Span } from '@/analysis';
import { Repeat } from '@/lib/icons';
import { Tool, type ToolProps } from './Tool';

export interface LoopButtonProps extends ToolProps {
  /** The stretch to loop at a moment, such as its phrase. Without one, the whole take loops. */
  loopAt?(tMs: number): Span | undefined;
}

export function LoopButton({ playback, loopAt, size }: LoopButtonProps): ReactNode {
  const looping = useStore(playback.state, (state) => state.loop !== null);
  const durationMs = useStore(playback.state, (state) => state.durationMs);
  const stretch = (): Span => loopAt?.(playback.exactPositionMs()) ?? { startMs: 0, endMs: durationMs };
  return (
    <Tool
      label={looping ? 'Stop looping' : 'Loop'}
      text="Loop"
      icon={Repeat}
      on={looping}
      size={size}
      disabled={durationMs === 0}
      onPress={() => playback.setLoop(looping ? null : stretch())}
    />
  );
}
