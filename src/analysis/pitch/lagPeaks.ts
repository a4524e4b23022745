import { sincKernel } from '@/audio/resampling/sinc';

/** A lag, in fractional samples, at which the signal repeats, and how exactly it does (1 at best). */
export interface Peak {
  lag: number;
  clarity: number;
}

/** The weights that read a curve halfway between two samples, from the outermost pair in. */
const [W5, W4, W3, W2, W1] = sincKernel({ taps: 10, cutoff: 1, beta: 6.5 }, 0.5);
/** Interpolation reads this far past a peak's sample. */
export const MARGIN_LAGS = 5;
const MIN_CLARITY = 0.2;

/**
 * A high note's peak is only a few samples wide, too narrow for a parabola through them. So the curve, mirrored
 * around lag 0, is interpolated at the half samples beside the peak, and a quartic is laid through the five points.
 */
// prettier-ignore
function peakNear(curve: Float64Array, lag: number, left: number, middle: number, right: number): Peak {
  const l2 = curve[lag - 2], l3 = curve[lag < 3 ? 3 - lag : lag - 3];
  const l4 = curve[lag < 4 ? 4 - lag : lag - 4], l5 = curve[lag < 5 ? 5 - lag : lag - 5];
  const r2 = curve[lag + 2], r3 = curve[lag + 3], r4 = curve[lag + 4], r5 = curve[lag + 5];
  const halfLeft = W1 * (left + middle) + W2 * (l2 + right) + W3 * (l3 + r2) + W4 * (l4 + r3) + W5 * (l5 + r4);
  const halfRight = W1 * (middle + right) + W2 * (left + r2) + W3 * (l2 + r3) + W4 * (l3 + r4) + W5 * (l4 + r5);

  const even = (halfRight + halfLeft) / 2 - middle, odd = (halfRight - halfLeft) / 2;
  const a4 = ((right + left) / 2 - middle - 4 * even) / 12, a2 = even - a4;
  const a3 = ((right - left) / 2 - 2 * odd) / 6, a1 = odd - a3;
  // In half samples: the parabola's vertex, then one step of Newton's method.
  const vertex = (right - left) / (2 * middle - left - right);
  const slope = a1 + vertex * (2 * a2 + vertex * (3 * a3 + vertex * 4 * a4));
  const step = slope / (2 * a2 + vertex * (6 * a3 + vertex * 12 * a4));
  const x = step * step < 1 ? vertex - step : vertex;
  const clarity = middle + x * (a1 + x * (a2 + x * (a3 + x * a4)));
  return { lag: lag + x / 2, clarity: clarity < 1 ? clarity : 1 };
}

/** The peaks among a clarity curve's first `lagCount` lags, from `minLag` (2 or more) on, shortest first. */
export function findPeaks(curve: Float64Array, minLag: number, lagCount: number): Peak[] {
  const peaks: Peak[] = [];
  // On Hermes, `push` is a call into native code.
  let count = 0;
  const least = MIN_CLARITY;
  let left = curve[minLag - 1];
  let middle = curve[minLag];
  for (let lag = minLag, end = lagCount - MARGIN_LAGS; lag < end; lag++) {
    const right = curve[lag + 1];
    if (middle > least && middle > left && middle >= right)
      peaks[count++] = peakNear(curve, lag, left, middle, right);
    left = middle;
    middle = right;
  }
  return peaks;
}
