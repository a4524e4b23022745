/** What the app needs from the machine it runs on. Each platform's twins implement these. */

export type Unsubscribe = () => void;
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface OpenFile {
  /** Length in bytes when the file was opened. */
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Overwrites or extends. The bytes survive a kill once this resolves. */
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** One flat folder. Files go by bare name, because the folder's own path can change between launches. */
export interface Folder {
  names(): Promise<string[]>;
  usedBytes(): Promise<number>;
  /** Resolves to null when there is no such file. 'write' keeps the contents. */
  open(name: string, access: 'read' | 'write'): Promise<OpenFile | null>;
  /** Writes a whole file, replacing any of that name. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  /** An address that a player can load, valid until `release`. */
  locate(name: string): Promise<{ uri: string; release(): void }>;
}

export interface Files {
  /** The journal's recordings, and nothing else. */
  audio: Folder;
  /** Files that can be made again, such as warm-up tones. The system may empty it. */
  scratch: Folder;
  freeBytes(): Promise<number>;
}

export interface CaptureProgress {
  /** Audio in this segment so far. */
  recordedMs: number;
  /** RMS of the latest moment, in dBFS. */
  levelDb: number;
  tooLoud: boolean;
}

export type CaptureFault = 'interrupted' | 'route' | 'write-failed';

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
  /**
   * Puts the audio session in recording mode and writes mono 16-bit WAV to a new file `name` in
   * `Files.audio`. What has been captured survives a kill, though the header's sizes may be stale.
   */
  start(name: string, options: CaptureOptions, listener: CaptureListener): Promise<Capture>;
  /** Returns the audio session to playback mode. Safe to call at any time when nothing is being captured. */
  release(): Promise<void>;
}

export interface PlayerStatus {
  playing: boolean;
  positionMs: number;
  /** True in the one update that reports reaching the end. */
  ended: boolean;
  /** True in the one update that gives up on a Play, as during a call. */
  refused?: boolean;
  error: string | null;
}

export interface Player {
  play(): void;
  pause(): void;
  /** Sample-accurate. */
  seek(positionMs: number): Promise<void>;
  /** Read from the player itself, so it is fresh on every animation frame. */
  positionMs(): number;
  /** Stops the sound and frees the player. */
  release(): void;
}

export interface Speaker {
  /** Resolves once the audio can be played and sought; rejects when it can't be loaded. */
  load(uri: string, onStatus: (status: PlayerStatus) => void): Promise<Player>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement. Each row is its column values in order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  script(sql: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Scheduler {
  /** Asks the user when they have not yet been asked. */
  permission(): Promise<Permission>;
  /**
   * Where reminders come late without the user's leave, opens the system's page for it and resolves on their
   * return. It applies to reminders scheduled afterwards.
   */
  askForExactTime?(): Promise<unknown>;
  /** `time` is local HH:mm; weekdays run from 1 (Monday) to 7 (Sunday). Replaces any earlier schedule. */
  schedule(time: string, weekdays: number[]): Promise<string[]>;
  /** Also cancels reminders missing from `ids`, as after a kill before their ids were stored. */
  cancel(ids: string[]): Promise<void>;
  /** Also called for a tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
  /** While quiet, a reminder that falls due makes no sound and shows no banner. */
  setQuiet(quiet: boolean): void;
  /** True where reminders fire only while the app is open. */
  readonly needsOpenApp: boolean;
}

export interface Network {
  isOnline(): Promise<boolean>;
  onReconnect(listener: () => void): Unsubscribe;
}

export interface Shell {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  isInBackground(): boolean;
  /** Neither this nor `haptic` ever throws. */
  keepAwake(awake: boolean): void;
  haptic(): void;
  newId(): string;
}

export interface Device {
  files: Files;
  microphone: Microphone;
  speaker: Speaker;
  /** Rejects with a message for the user when the database can't be opened. May be called again. */
  openSql(): Promise<SqlConnection>;
  keyValue: KeyValueStore;
  scheduler: Scheduler;
  network: Network;
  shell: Shell;
}
