import type { Interruption } from './capture';

export type RecorderPhase = 'idle' | 'recording' | 'paused' | 'finishing' | 'review';

/** Why the recorder did something that the singer didn't ask for, or refused something they did. */
export type RecorderCause = Interruption | 'no-space' | 'low-space' | 'limit' | 'too-short';

export interface RecorderState {
  phase: RecorderPhase;
  elapsedMs: number;
  levelDb: number;
  tooLoud: boolean;
  microphoneOff: boolean;
  cause: RecorderCause | null;
}

export const QUIET = { levelDb: -Infinity, tooLoud: false };

export const IDLE: RecorderState = {
  phase: 'idle',
  elapsedMs: 0,
  ...QUIET,
  microphoneOff: false,
  cause: null,
};
