import type { RateFilter } from './rateFilter';

/** The weight of each neighbour in the three-tap filter that lifts the spline's droop. */
const LIFT = 0.165;
/** In outputs, to each side: 1.5 for the spline and 1 for the lift. */
const SPREAD = 2.5;

/** The spline for a ratio of 2, where it is the binomial filter 1 4 6 4 1. Takes are recorded at that ratio. */
export const halvingFilter: RateFilter = {
  reach: 2 * SPREAD,
  // prettier-ignore
  fill(signal, position, output) {
    const middle = (1 + 2 * LIFT) / 16, side = LIFT / 16;
    let i = position - 1;
    let x0 = signal[i - 3], x1 = signal[i - 2], x2 = signal[i - 1], y1 = 0, y2 = 0;
    for (let at = -2, count = output.length; at < count; at++) {
      const x3 = signal[i++], x4 = signal[i++];
      const y = x0 + x4 + 4 * (x1 + x3) + 6 * x2;
      if (at >= 0) output[at] = middle * y1 - side * (y + y2);
      x0 = x2; x1 = x3; x2 = x4; y2 = y1; y1 = y;
    }
  },
};

/**
 * Lowers the rate by any ratio of 2 or more, for measuring rather than listening. It is flat within 0.3 dB to a quarter of
 * the new rate. At 16 kHz, what would fold to under 1100 Hz, and pass for a pitch, is at least 65 dB down.
 *
 * Each sample is shared among three outputs by a quadratic B-spline. Its shares are quadratics in its place
 * within one output's interval, so it is enough to sum the interval's samples times the powers of their places
 * (m0, m1, m2). That reads each sample once and no table, and reads are what Hermes is slow at.
 */
export function splineFilter(up: number, down: number): RateFilter {
  // prettier-ignore
  function fill(signal: Float32Array, position: number, output: Float32Array): void {
    const step = up, interval = down;
    const scale1 = 2 / interval, scale2 = 1 / (interval * interval);
    const gain = step / interval / 2, middle = gain * (1 + 2 * LIFT), side = gain * LIFT;
    const start = position - SPREAD * interval;
    let i = Math.ceil(start / step);
    let place = i * step - start;
    // The two sums that later intervals still add to, and the last two that were finished.
    let next = 0, afterNext = 0, y1 = 0, y2 = 0;
    for (let at = 1 - 2 * SPREAD, count = output.length; at < count; at++) {
      let m0 = 0, m1 = 0, m2 = 0;
      do {
        const x = signal[i], moment = x * place;
        m0 += x; m1 += moment; m2 += moment * place;
        place += step; i++;
      } while (place < interval);
      place -= interval;
      const square = m2 * scale2, rise = m1 * scale1 - square;
      const y = next + m0 - rise;
      next = afterNext + m0 + rise - square;
      afterNext = square;
      if (at >= 0) output[at] = middle * y1 - side * (y + y2);
      y2 = y1; y1 = y;
    }
  }
  return { reach: Math.ceil((SPREAD * down) / up), fill };
}
