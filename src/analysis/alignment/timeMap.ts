import { firstWhere } from '@/utils/numbers';

/** 0 for take A and 1 for take B. */
export type Side = 0 | 1;
export type Pair<T> = [T, T];

/** Moments of A and B that correspond, in milliseconds. Both rise, and straight lines join them. */
export type Path = Pair<number>[];

export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

/** Where a moment of one take lies in the other. Beyond the path's ends both run on at one speed. */
export function timeInOther(path: Path, from: Side, tMs: number): number {
  const to = otherSide(from);
  const next = firstWhere(path.length, (at) => path[at][from] > tMs);
  const before = path[Math.max(0, next - 1)];
  const after = path[Math.min(path.length - 1, next)];
  const slope = before === after ? 1 : (after[to] - before[to]) / (after[from] - before[from]);
  return before[to] + slope * (tMs - before[from]);
}

/** Places in A and B, at or soon after a moment of one, from which both reach the path's next point at once. */
export function startTogether(path: Path, from: Side, tMs: number): Pair<number> {
  const next = path[firstWhere(path.length - 1, (at) => path[at][from] >= tMs)];
  const otherMs = Math.max(0, timeInOther(path, from, tMs));
  const leadMs = Math.min(next[from] - tMs, next[otherSide(from)] - otherMs);
  return [next[0] - leadMs, next[1] - leadMs];
}
