import type { Permission } from '@/device/types';

export interface CaptureProgress {
  /** Audio in this segment so far. */
  recordedMs: number;
  /** RMS of the latest moment, in dBFS. */
  levelDb: number;
  tooLoud: boolean;
}

export type CaptureFault = 'interrupted' | 'route' | 'write-failed' | 'low-space';

export interface CaptureListener {
  /** About ten times a second while `recordedMs` grows. It steps back once if a call's silence is taken off. */
  onProgress(progress: CaptureProgress): void;
  /** The segment is no longer getting good audio. The listener is expected to stop it. */
  onFault(fault: CaptureFault): void;
}

export interface Capture {
  /** Closes the segment's file. No listener is called afterwards. */
  stop(): Promise<void>;
}

export interface CaptureOptions {
  /** A player sounds at the same time. */
  withTones: boolean;
  /** The segment carries on a take that was paused. */
  resumed?: boolean;
}

export interface Microphone {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null where the app can't open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** True where a segment records on behind another app or tab. */
  readonly hearsInBackground: boolean;
  /**
   * Puts the audio session in recording mode and writes mono 16-bit WAV to a new file `name` in
   * `Files.audio`. What has been captured survives a kill, though the header's sizes may be stale.
   */
  start(name: string, options: CaptureOptions, listener: CaptureListener): Promise<Capture>;
  /** Returns the audio session to playback mode. Safe to call at any time when nothing is being captured. */
  release(): Promise<void>;
}
