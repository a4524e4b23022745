import {
  otherSide,
  type Pair,
  type Path,
  type Side,
  type Span,
  startTogether,
  timeInOther,
} from '@/analysis';
import { clamp } from '@/utils/numbers';

const MIN_SHARED_LOOP_MS = 150;

/** How places in two takes correspond: along the path if there is one, or else by the fraction of the length. */
export interface Correspondence {
  path: Path | null;
  durationsMs: Pair<number>;
}

function across({ path, durationsMs }: Correspondence, from: Side, tMs: number): number {
  const otherMs = durationsMs[otherSide(from)];
  return clamp(path ? timeInOther(path, from, tMs) : (tMs / durationsMs[from]) * otherMs, 0, otherMs);
}

/** Where a swap lands. A take that is over by then, as when it is only a passage, starts again. */
export function swapTarget(correspondence: Correspondence, from: Side, tMs: number): number {
  const targetMs = across(correspondence, from, tMs);
  return correspondence.path && targetMs >= correspondence.durationsMs[otherSide(from)] ? 0 : targetMs;
}

/** The other take's side of a loop, or null if it has too little of it. */
export function loopAcross(correspondence: Correspondence, from: Side, loop: Span): Span | null {
  const [startMs, endMs] = [loop.startMs, loop.endMs].map((tMs) => across(correspondence, from, tMs));
  return endMs - startMs >= MIN_SHARED_LOOP_MS ? { startMs, endMs } : null;
}

/** Where A and B begin in a sync start: before the same note, or without a path at the same time. */
export const syncStarts = ({ path }: Correspondence, from: Side, tMs: number): Pair<number> =>
  path ? startTogether(path, from, tMs) : [tMs, tMs];
