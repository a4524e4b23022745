import { clamp } from '@/utils/numbers';

const SPEEDS = [1, 0.75, 0.5] as const;
export type Speed = (typeof SPEEDS)[number];

export const SKIP_MS = 5_000;
const MIN_LOOP_MS = 500;
/** A mark is tapped after the moment has been heard, so playing starts this long before it. */
const MARK_LEAD_IN_MS = 2_000;

export interface Loop {
  startMs: number;
  endMs: number;
}
export type LoopEnd = keyof Loop;

export const nextSpeed = (speed: Speed): Speed => SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];

export const isWithin = ({ startMs, endMs }: Loop, tMs: number): boolean => tMs >= startMs && tMs < endMs;

/** Moves one end of a loop, as far as the take and the other end allow. */
export function withEndAt({ startMs, endMs }: Loop, end: LoopEnd, tMs: number, takeMs: number): Loop {
  const inTake = (ms: number): number => clamp(Math.floor(ms), 0, takeMs);
  return end === 'startMs'
    ? { startMs: inTake(Math.min(tMs, endMs - MIN_LOOP_MS)), endMs }
    : { startMs, endMs: inTake(Math.max(tMs, startMs + MIN_LOOP_MS)) };
}

/** How far a key or a screen reader moves an end. The steps get finer as the loop closes in. */
export function loopStepMs({ startMs, endMs }: Loop): number {
  const lengthMs = endMs - startMs;
  if (lengthMs > 180_000) return 30_000;
  if (lengthMs > 30_000) return 5_000;
  return lengthMs > 5_000 ? 1_000 : 100;
}

/** A skip never leaves a loop: past either end, it starts the loop over. */
export function skipTarget(fromMs: number, direction: 1 | -1, loop: Loop | null): number {
  const toMs = fromMs + direction * SKIP_MS;
  return loop && !isWithin(loop, toMs) ? loop.startMs : toMs;
}

/** Where to play from to hear a mark. The lead-in doesn't leave a loop that holds the mark. */
export const leadInTo = (markMs: number, loop: Loop | null): number =>
  Math.max(markMs - MARK_LEAD_IN_MS, loop && isWithin(loop, markMs) ? loop.startMs : 0);
