import { frameTimeMs, HOP_MS } from './framing';
import { inSlices, type Steps } from './steps';
import type { Span } from './types';

/** The frames `from ≤ frame < to`. */
export interface Run {
  from: number;
  to: number;
}

/** Each frame stands for the hop around its centre. */
export const spanOf = ({ from, to }: Run): Span => ({
  startMs: frameTimeMs(from) - HOP_MS / 2,
  endMs: frameTimeMs(to) - HOP_MS / 2,
});

export const lengthMsOf = ({ from, to }: Run): number => (to - from) * HOP_MS;

/** The unbroken stretches of voice, in order. */
export function* voicedRuns(midi: Float32Array): Steps<Run[]> {
  const runs: Run[] = [];
  let run: Run | undefined;
  yield* inSlices(midi.length, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      if (!(midi[frame] > 0)) continue;
      if (run?.to !== frame) runs.push((run = { from: frame, to: frame }));
      run.to++;
    }
  });
  return runs;
}
