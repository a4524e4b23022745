import type { Run } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';

/** Calls `work` on consecutive slices of a run, which may last as long as the take. */
export const inSlicesOf = (run: Run, work: (from: number, to: number) => void): Steps<void> =>
  inSlices(run.to - run.from, (from, to) => work(run.from + from, run.from + to));

/** The greatest of the frames `from ≤ frame < to` that lie within the run. */
export function peakWithin(values: Float32Array, run: Run, from: number, to: number): number {
  let peak = -Infinity;
  for (let frame = Math.max(run.from, from), end = Math.min(run.to, to); frame < end; frame++) {
    const value = values[frame];
    if (value > peak) peak = value;
  }
  return peak;
}
