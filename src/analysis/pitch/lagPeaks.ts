import { sincKernel } from '@/audio/resampling/sinc';

/** A lag, in fractional samples, at which the signal repeats, and how exactly it does (1 at best). */
export interface Peak {
  lag: number;
  clarity: number;
}

const PHASES = 8;
const KERNELS = Array.from({ length: PHASES }, (_, phase) =>
  sincKernel({ taps: 10, cutoff: 1, beta: 6.5 }, phase / PHASES),
);
/** Interpolation reads this far past a peak's sample. */
const MARGIN_LAGS = 6;
const MIN_CLARITY = 0.2;
/** A longer lag than this is precise enough as it is. */
const PRECISE_LAG = 24;
/** Peaks beyond this many clear ones neither rank nor add precision. That is half of a soprano's. */
const ENOUGH_CLEAR = 7;
const CLEAR = 0.95;

/** The curve between its samples, at `position / PHASES`. It is mirrored around lag 0. */
function interpolate(curve: Float64Array, position: number): number {
  const kernel = KERNELS[position & 7];
  const lag = position >> 3;
  return (
    kernel[0] * curve[lag < 4 ? 4 - lag : lag - 4] +
    kernel[1] * curve[lag < 3 ? 3 - lag : lag - 3] +
    kernel[2] * curve[lag < 2 ? 2 - lag : lag - 2] +
    kernel[3] * curve[lag - 1] +
    kernel[4] * curve[lag] +
    kernel[5] * curve[lag + 1] +
    kernel[6] * curve[lag + 2] +
    kernel[7] * curve[lag + 3] +
    kernel[8] * curve[lag + 4] +
    kernel[9] * curve[lag + 5]
  );
}

/** Where a parabola through three evenly spaced values peaks, in steps from the middle one, within ±1. */
function vertex(before: number, middle: number, after: number): number {
  const bend = 2 * middle - before - after;
  const offset = bend > 0 ? (after - before) / (2 * bend) : 0;
  return offset > 1 ? 1 : offset < -1 ? -1 : offset;
}

/** A high note's peak is only a few samples wide, too narrow for a parabola through the samples themselves. */
function peakNear(curve: Float64Array, lag: number): Peak {
  const position = (lag * PHASES + 0.5) | 0;
  const before = interpolate(curve, position - 2);
  const middle = interpolate(curve, position);
  const after = interpolate(curve, position + 2);
  const offset = vertex(before, middle, after);
  const clarity = middle + ((after - before) * offset) / 4;
  return { lag: (position + 2 * offset) / PHASES, clarity: clarity < 1 ? clarity : 1 };
}

/** The peaks of a clarity curve from `minLag` (2 or more) on, shortest lag first. */
export function findPeaks(curve: Float64Array, minLag: number): Peak[] {
  const peaks: Peak[] = [];
  const least = MIN_CLARITY;
  let clearCount = 0;
  let before = curve[minLag - 1];
  let middle = curve[minLag];
  for (let lag = minLag, end = curve.length - MARGIN_LAGS; lag < end; lag++) {
    const after = curve[lag + 1];
    if (middle > least && middle > before && middle >= after) {
      const peak = peakNear(curve, lag + vertex(before, middle, after));
      peaks.push(peak);
      if (peak.clarity > CLEAR && ++clearCount === ENOUGH_CLEAR) break;
    }
    before = middle;
    middle = after;
  }
  return peaks;
}

/** A short period, measured again over several cycles, which divides its error by their number. */
export function preciseLag({ lag }: Peak, peaks: Peak[]): number {
  const cycles = Math.ceil(PRECISE_LAG / lag);
  if (cycles === 1) return lag;
  const multiple = peaks.find((peak) => Math.abs(peak.lag - cycles * lag) < 0.5);
  return multiple ? multiple.lag / cycles : lag;
}
