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
