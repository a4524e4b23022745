/** Past this, reports have stopped coming, and the sound has probably stalled with them. */
const MAX_CARRY_MS = 300;

/** Tells a player's position between its reports, without asking it. */
export interface PositionClock {
  /** `speed` is 0 for a player that stands still. */
  report(positionMs: number, speed: number): void;
  /** After a seek or a pause, which may take the position back. */
  jumpTo(positionMs: number): void;
  positionMs(): number;
}

export function createPositionClock(): PositionClock {
  let last = { positionMs: 0, speed: 0, at: 0 };
  let toldMs = 0;
  return {
    report(positionMs, speed) {
      last = { positionMs, speed, at: performance.now() };
      // So far back, it is a jump: a report from before a seek can arrive after it.
      if (toldMs - positionMs > MAX_CARRY_MS) toldMs = positionMs;
    },
    jumpTo(positionMs) {
      last = { ...last, positionMs, at: performance.now() };
      toldMs = positionMs;
    },
    positionMs() {
      const carriedMs = last.speed * Math.min(MAX_CARRY_MS, performance.now() - last.at);
      // An estimate that has run a little ahead waits for the sound, so that a playhead never jitters.
      toldMs = Math.max(toldMs, last.positionMs + carriedMs);
      return toldMs;
    },
  };
}
