import type { Span } from '@/analysis';
import type { Speed } from '@/rules/listening';

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  error: string | null;
  playing: boolean;
  positionMs: number;
  durationMs: number;
  speed: Speed;
  /** The stretch that repeats. It outlasts a pause. */
  loop: Span | null;
  /** The stretch being played once. There is never both a passage and a loop. */
  passage: Span | null;
  /** Time spent really playing, by the clock. A seek adds nothing. */
  heardMs: number;
}

export const UNLOADED: PlaybackState = {
  status: 'loading',
  error: null,
  playing: false,
  positionMs: 0,
  durationMs: 0,
  speed: 1,
  loop: null,
  passage: null,
  heardMs: 0,
};
