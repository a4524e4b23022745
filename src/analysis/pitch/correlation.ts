/**
 * `sums[lag]` = Σ signal[i]·signal[i − lag] over `from ≤ i < to`, for a multiple of 8 lags and of 4 samples.
 *
 * This is the engine's hottest loop, and on Hermes an array read costs as much as six multiplications. So it
 * works on tiles of 4 samples (x) by 8 lags, and the lagged samples (p) stay in registers from tile to tile.
 */
// prettier-ignore
export function correlate(signal: Float64Array, from: number, to: number, sums: Float64Array): void {
  for (let lag = 0, lags = sums.length; lag < lags; lag += 8) {
    let j = from - lag;
    let p0 = signal[j - 7], p1 = signal[j - 6], p2 = signal[j - 5], p3 = signal[j - 4];
    let p4 = signal[j - 3], p5 = signal[j - 2], p6 = signal[j - 1];
    let s0 = 0, s1 = 0, s2 = 0, s3 = 0, s4 = 0, s5 = 0, s6 = 0, s7 = 0;
    for (let i = from; i < to; i += 4, j += 4) {
      const x0 = signal[i], x1 = signal[i + 1], x2 = signal[i + 2], x3 = signal[i + 3];
      const p7 = signal[j], p8 = signal[j + 1], p9 = signal[j + 2], p10 = signal[j + 3];
      s0 += x0 * p7 + x1 * p8 + x2 * p9 + x3 * p10;
      s1 += x0 * p6 + x1 * p7 + x2 * p8 + x3 * p9;
      s2 += x0 * p5 + x1 * p6 + x2 * p7 + x3 * p8;
      s3 += x0 * p4 + x1 * p5 + x2 * p6 + x3 * p7;
      s4 += x0 * p3 + x1 * p4 + x2 * p5 + x3 * p6;
      s5 += x0 * p2 + x1 * p3 + x2 * p4 + x3 * p5;
      s6 += x0 * p1 + x1 * p2 + x2 * p3 + x3 * p4;
      s7 += x0 * p0 + x1 * p1 + x2 * p2 + x3 * p3;
      p0 = p4; p1 = p5; p2 = p6; p3 = p7; p4 = p8; p5 = p9; p6 = p10;
    }
    sums[lag] = s0; sums[lag + 1] = s1; sums[lag + 2] = s2; sums[lag + 3] = s3;
    sums[lag + 4] = s4; sums[lag + 5] = s5; sums[lag + 6] = s6; sums[lag + 7] = s7;
  }
}

/** Turns `correlate`'s sums into clarities: each over the mean energy of its two stretches, so 1 is an exact repeat. */
export function normalize(signal: Float64Array, from: number, to: number, sums: Float64Array): void {
  let energy = 2 * sums[0];
  for (let lag = 0, lags = sums.length; lag < lags; lag++) {
    sums[lag] = (2 * sums[lag]) / energy;
    const entering = signal[--from];
    const leaving = signal[--to];
    energy += entering * entering - leaving * leaving;
  }
}
