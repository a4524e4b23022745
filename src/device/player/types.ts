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
  /** Keeps the pitch. */
  setSpeed(speed: number): void;
  /** Read from the player itself. On Android that blocks until the UI thread answers. */
  positionMs(): number;
  /** Carried on from the last report, so it can be read on every animation frame. */
  estimatedPositionMs(): number;
  /** Stops the sound and frees the player. */
  release(): void;
}

export interface Speaker {
  /** Resolves once the audio can be played and sought; rejects when it can't be loaded. */
  load(uri: string, onStatus: (status: PlayerStatus) => void): Promise<Player>;
}
