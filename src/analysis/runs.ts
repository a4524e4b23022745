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

export const totalMsOf = (runs: Run[]): number => runs.reduce((sum, run) => sum + lengthMsOf(run), 0);

const MAX_SAMPLED = 30;

/** The mean over a run, from an even sample, so any length takes the same time. */
export function sampledMean(values: Float32Array, { from, to }: Run): number {
  const stride = Math.ceil((to - from) / MAX_SAMPLED);
  let sum = 0;
  for (let frame = from; frame < to; frame += stride) sum += values[frame];
  return sum / Math.ceil((to - from) / stride);
}

/** The unbroken stretches of voice, in order. A step of `maxStep` semitones between two frames is a break too. */
export function* voicedRuns(midi: Float32Array, maxStep = Infinity): Steps<Run[]> {
  const runs: Run[] = [];
  let run: Run = { from: 0, to: 0 };
  let last = NaN;
  yield* inSlices(midi.length, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const pitch = midi[frame] || NaN;
      if (pitch - last < maxStep && last - pitch < maxStep) run.to++;
      else if (pitch > 0) runs.push((run = { from: frame, to: frame + 1 }));
      last = pitch;
    }
  });
  return runs;
}
