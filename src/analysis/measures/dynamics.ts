import { type Run, spanOf } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';
import type { Span } from '@/analysis/types';

/** A stretch of unbroken singing, and its mean level. */
export interface Moment extends Span {
  dbfs: number;
}

export interface Dynamics {
  softest: Moment;
  loudest: Moment;
}

/** 300 ms, so that neither a note's fading edge nor a knock counts. */
const MOMENT_FRAMES = 30;

/** `runs` are the voiced ones, at least one. In a take of very short notes, a moment is the longest of them. */
export function* findDynamics(dbfs: Float32Array, runs: Run[]): Steps<Dynamics> {
  const width = Math.min(
    MOMENT_FRAMES,
    runs.reduce((longest, { from, to }) => Math.max(longest, to - from), 0),
  );
  let softest = { sum: Infinity, last: 0 };
  let loudest = { sum: -Infinity, last: 0 };
  for (const run of runs) {
    const firstFull = run.from + width - 1;
    let sum = 0;
    yield* inSlices(run.to - run.from, (from, to) => {
      for (let last = run.from + from; last < run.from + to; last++) {
        sum += dbfs[last];
        if (last < firstFull) continue;
        if (sum < softest.sum) softest = { sum, last };
        if (sum > loudest.sum) loudest = { sum, last };
        sum -= dbfs[last - width + 1];
      }
    });
  }
  const momentOf = ({ sum, last }: typeof softest): Moment => ({
    ...spanOf({ from: last + 1 - width, to: last + 1 }),
    dbfs: sum / width,
  });
  return { softest: momentOf(softest), loudest: momentOf(loudest) };
}
