import { inSlices, type Steps } from './steps';

export interface HistogramBins {
  min: number;
  max: number;
  /** Bins to a semitone or a decibel. */
  perUnit: number;
}

export const PITCH_BINS: HistogramBins = { min: 30, max: 90, perUnit: 100 };
export const LEVEL_BINS: HistogramBins = { min: -100, max: 20, perUnit: 10 };

/** The value that a share of the weight, between 0 and 1, lies under. */
export type Percentile = (share: number) => number;

/** Percentiles without sorting, which could not be paused. Every `stride`th value counts, by its weight. */
export function* percentilesOf(
  values: Float32Array,
  { min, max, perUnit }: HistogramBins,
  weightOf: (frame: number) => number,
  stride = 1,
): Steps<Percentile> {
  const last = (max - min) * perUnit;
  const bins = new Float64Array(last + 1);
  let total = 0;
  yield* inSlices(Math.ceil(values.length / stride), (from, to) => {
    for (let frame = from * stride; frame < to * stride; frame += stride) {
      const weight = weightOf(frame);
      if (weight === 0) continue;
      const bin = ((values[frame] - min) * perUnit + 0.5) | 0;
      bins[bin < 0 ? 0 : bin > last ? last : bin] += weight;
      total += weight;
    }
  });
  return (share) => {
    let bin = 0;
    for (let under = bins[0]; under < share * total && bin < last; under += bins[bin]) bin++;
    return (min * perUnit + bin) / perUnit;
  };
}

const MAX_SAMPLED = 200;

/** Percentiles of a stretch's voiced pitches, from an even sample, so any length takes the same time. */
export function sampledPercentiles(midi: Float32Array, from: number, to: number): Percentile {
  const sample = new Float32Array(MAX_SAMPLED);
  let count = 0;
  for (let at = from, stride = Math.ceil((to - from) / MAX_SAMPLED); at < to; at += stride) {
    if (midi[at] > 0) sample[count++] = midi[at];
  }
  const sorted = sample.subarray(0, count).sort();
  return (share) => sorted[Math.floor(share * count)];
}
