import type { StoreApi } from 'zustand/vanilla';
import type { TakeLabel } from '@/services/takes/label';
import type { RecorderState } from './recorderState';

export interface TakeOptions {
  withTones: boolean;
  /** For a take whose song is known from the start. */
  label?: TakeLabel;
}

export interface SavedTake {
  id: string;
  durationMs: number;
}

export interface Annotator {
  /** Marks this moment of the take. */
  mark(): Promise<void>;
  setMarkText(index: number, text: string): Promise<void>;
  /** Stores what has been typed so far, for a take that is never saved by hand. */
  keepLabel(label: TakeLabel): Promise<void>;
}

/** Commands take turns, and one that doesn't fit the phase does nothing, so a double tap acts once. */
export interface Recorder extends Annotator {
  state: StoreApi<RecorderState>;
  /** Readies the microphone and looks for what would block a take, without asking the singer anything. */
  check(): Promise<void>;
  record(options: TakeOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
  /** The stopped take's file, once its segments are joined. */
  joinedFile(): Promise<string>;
  save(label: TakeLabel): Promise<SavedTake | undefined>;
  discard(): Promise<void>;
  /** For when the screen goes away: saves whatever there is, under `label` or the kept one. Never rejects. */
  leave(label?: TakeLabel): Promise<void>;
}
