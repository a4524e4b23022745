import type { Run } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';

/** 200 ms, about one cycle of vibrato. */
const WINDOW_FRAMES = 20;

/**
 * The pitch with vibrato averaged out, 0 where unvoiced. Near the ends of a run the window stops sliding
 * instead of shrinking, since part of a cycle would not average out.
 */
export function* centreLineOf(midi: Float32Array, runs: Run[]): Steps<Float32Array> {
  const centre = new Float32Array(midi.length);
  for (const run of runs) {
    const width = Math.min(WINDOW_FRAMES, run.to - run.from);
    let end = run.from;
    let sum = 0;
    while (end < run.from + width) sum += midi[end++];
    yield* inSlices(run.to - run.from, (from, to) => {
      for (let frame = run.from + from; frame < run.from + to; frame++) {
        if (end < run.to && end - frame < WINDOW_FRAMES / 2) sum += midi[end] - midi[end++ - width];
        centre[frame] = sum / width;
      }
    });
  }
  return centre;
}
