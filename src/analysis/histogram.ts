import { inSlices, type Steps } from './steps';

export interface Scale {
  min: number;
  max: number;
  step: number;
}

export const PITCH_SCALE: Scale = { min: 30, max: 90, step: 0.01 };
export const LEVEL_SCALE: Scale = { min: -100, max: 20, step: 0.1 };

/** The value that a share (0–1) of the weight lies under; NaN when nothing was counted. */
export type Percentile = (share: number) => number;

/** Percentiles without sorting, which could not be paused. A frame of weight 0 is left out. */
export function* percentilesOf(
  values: Float32Array,
  { min, max, step }: Scale,
  weightOf: (frame: number) => number,
): Steps<Percentile> {
  const last = Math.round((max - min) / step);
  const bins = new Float64Array(last + 1);
  let total = 0;
  yield* inSlices(values.length, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const weight = weightOf(frame);
      if (weight === 0) continue;
      const bin = ((values[frame] - min) / step + 0.5) | 0;
      bins[bin < 0 ? 0 : bin > last ? last : bin] += weight;
      total += weight;
    }
  });
  return (share) => {
    for (let bin = 0, under = 0; bin <= last; bin++) {
      under += bins[bin];
      if (under > share * total) return min + bin * step;
    }
    return NaN;
  };
}
