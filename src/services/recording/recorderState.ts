import type { DraftMark } from '@/db/schema';
import { NO_LABEL, type TakeLabel } from '@/services/takes/label';
import type { RecorderCause } from './causes';

export type RecorderPhase = 'idle' | 'recording' | 'paused' | 'finishing' | 'review';

export interface RecorderState {
  phase: RecorderPhase;
  elapsedMs: number;
  levelDb: number;
  tooLoud: boolean;
  microphoneOff: boolean;
  cause: RecorderCause | null;
  /** As the take began, and then as typed on the save sheet. */
  label: TakeLabel;
  marks: DraftMark[];
}

export const QUIET = { levelDb: -Infinity, tooLoud: false };

export const IDLE: RecorderState = {
  phase: 'idle',
  elapsedMs: 0,
  ...QUIET,
  microphoneOff: false,
  cause: null,
  label: NO_LABEL,
  marks: [],
};
