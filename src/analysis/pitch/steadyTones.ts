import type { Run } from '@/analysis/runs';
import { inSlices, type Steps } from '@/analysis/steps';
import { hzOfMidi } from '@/audio/noteNames';

const { max, sqrt } = Math;

/** A frame is still if it lies within this many semitones of the running mean of the pitch. */
const TOLERANCE = 0.01;
/** Noise adds an error that grows with the root of the aperiodicity (1 − clarity), and under this pitch with the period. */
const NOISE_TOLERANCE = 0.36;
const PRECISE_HZ = 220;
/** The mean forgets over this many frames, which lets a motor drift. */
const MEAN_FRAMES = 30;
/** A still frame scores about 1, less the wider its tolerance, and any other loses 1. No voice reaches a tone's score. */
const TONE_SCORE = 15;
const MIN_GAIN = 0.08;
/** A tone has ended once its score has lost this much. */
const MAX_LOSS = 4;
/** A tone's attack and release bend its pitch for up to this many frames. */
const TRANSIENT = 12;

/** The stretches of a contour with the highest scores, by Kadane's algorithm. */
function* stillStretches(contour: Run, midi: Float32Array, clarity: Float32Array): Steps<Run[]> {
  const stretches: Run[] = [];
  let start = contour.from;
  let mean = midi[start];
  const noise = NOISE_TOLERANCE * max(1, PRECISE_HZ / hzOfMidi(mean));
  let score = 0;
  let best = 0;
  yield* inSlices(contour.to - contour.from, (from, to) => {
    for (let frame = contour.from + from, end = contour.from + to; frame < end; frame++) {
      const offset = midi[frame] - mean;
      const tolerance = sqrt(TOLERANCE * TOLERANCE + noise * noise * (1 - clarity[frame]));
      score += offset < tolerance && offset > -tolerance ? MIN_GAIN + TOLERANCE / tolerance : -1;
      if (score < 0 || score < best - MAX_LOSS) {
        start = frame;
        score = best = 0;
      }
      mean += offset / (frame - start < MEAN_FRAMES ? frame - start + 1 : MEAN_FRAMES);
      if (score <= best || score < TONE_SCORE) continue;
      if (best === 0) stretches.push({ from: start, to: start });
      stretches[stretches.length - 1].to = frame + 1;
      best = score;
    }
  });
  return stretches;
}

export interface Steadiness {
  /** Steadier than any voice. */
  steady: Run[];
  /** The rest, without what is as brief as a transient. */
  wavering: Run[];
}

export function* splitBySteadiness(
  contours: Run[],
  midi: Float32Array,
  clarity: Float32Array,
): Steps<Steadiness> {
  const steady: Run[] = [];
  const wavering: Run[] = [];
  for (const contour of contours) {
    let from = contour.from;
    for (const tone of yield* stillStretches(contour, midi, clarity)) {
      if (tone.from - from > TRANSIENT) wavering.push({ from, to: tone.from });
      else tone.from = from === contour.from ? from : steady.pop()!.from;
      if (contour.to - tone.to <= TRANSIENT) tone.to = contour.to;
      steady.push(tone);
      from = tone.to;
    }
    if (contour.to - from > TRANSIENT) wavering.push({ from, to: contour.to });
  }
  return { steady, wavering };
}
