/** `sums[lag]` = Σ signal[i]·signal[i − lag] over `from ≤ i < to`. The number of lags is a multiple of 8. */
export function correlate(signal: Float64Array, from: number, to: number, sums: Float64Array): void {
  for (let lag = 0, lags = sums.length; lag < lags; lag += 8) {
    const first = from - lag;
    let p1 = signal[first - 1],
      p2 = signal[first - 2],
      p3 = signal[first - 3],
      p4 = signal[first - 4];
    let p5 = signal[first - 5],
      p6 = signal[first - 6],
      p7 = signal[first - 7];
    let s0 = 0,
      s1 = 0,
      s2 = 0,
      s3 = 0,
      s4 = 0,
      s5 = 0,
      s6 = 0,
      s7 = 0;
    for (let i = from; i < to; i++) {
      const x = signal[i];
      const p0 = signal[i - lag];
      s0 += x * p0;
      s1 += x * p1;
      s2 += x * p2;
      s3 += x * p3;
      s4 += x * p4;
      s5 += x * p5;
      s6 += x * p6;
      s7 += x * p7;
      p7 = p6;
      p6 = p5;
      p5 = p4;
      p4 = p3;
      p3 = p2;
      p2 = p1;
      p1 = p0;
    }
    sums[lag] = s0;
    sums[lag + 1] = s1;
    sums[lag + 2] = s2;
    sums[lag + 3] = s3;
    sums[lag + 4] = s4;
    sums[lag + 5] = s5;
    sums[lag + 6] = s6;
    sums[lag + 7] = s7;
  }
}

/** Divides each of `correlate`'s sums by the mean energy of its two stretches, so that 1 is an exact repeat. */
export function normalize(signal: Float64Array, from: number, to: number, sums: Float64Array): void {
  let energy = 2 * sums[0];
  for (let lag = 0, lags = sums.length; lag < lags; lag++) {
    sums[lag] = (2 * sums[lag]) / energy;
    const entering = signal[from - lag - 1];
    const leaving = signal[to - lag - 1];
    energy += entering * entering - leaving * leaving;
  }
}
