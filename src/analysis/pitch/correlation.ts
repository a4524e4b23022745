/** `correlate` works on this many lags at a time. */
export const TILE_LAGS = 16;

/**
 * `sums[lag]` = Σ signal[i]·signal[i − lag] over `from ≤ i < to`, for `fromLag ≤ lag < toLag`. It takes whole
 * tiles of lags, and a multiple of 8 samples.
 *
 * This is the engine's hottest loop, and on Hermes an array read costs as much as six multiplications. So it
 * works on tiles of 8 samples (x) by 16 lags, and the lagged samples (p) stay in registers from tile to tile.
 */
// prettier-ignore
export function correlate(
  signal: Float64Array, from: number, to: number, sums: Float64Array, fromLag: number, toLag: number,
): void {
  for (let lag = fromLag; lag < toLag; lag += TILE_LAGS) {
    let j = from - lag;
    let p0 = signal[j - 15], p1 = signal[j - 14], p2 = signal[j - 13], p3 = signal[j - 12];
    let p4 = signal[j - 11], p5 = signal[j - 10], p6 = signal[j - 9], p7 = signal[j - 8];
    let p8 = signal[j - 7], p9 = signal[j - 6], p10 = signal[j - 5], p11 = signal[j - 4];
    let p12 = signal[j - 3], p13 = signal[j - 2], p14 = signal[j - 1];
    let s0 = 0, s1 = 0, s2 = 0, s3 = 0, s4 = 0, s5 = 0, s6 = 0, s7 = 0;
    let s8 = 0, s9 = 0, s10 = 0, s11 = 0, s12 = 0, s13 = 0, s14 = 0, s15 = 0;
    for (let i = from; i < to; i += 8, j += 8) {
      const x0 = signal[i], x1 = signal[i + 1], x2 = signal[i + 2], x3 = signal[i + 3];
      const x4 = signal[i + 4], x5 = signal[i + 5], x6 = signal[i + 6], x7 = signal[i + 7];
      const p15 = signal[j], p16 = signal[j + 1], p17 = signal[j + 2], p18 = signal[j + 3];
      const p19 = signal[j + 4], p20 = signal[j + 5], p21 = signal[j + 6], p22 = signal[j + 7];
      s0 += x0 * p15 + x1 * p16 + x2 * p17 + x3 * p18 + x4 * p19 + x5 * p20 + x6 * p21 + x7 * p22;
      s1 += x0 * p14 + x1 * p15 + x2 * p16 + x3 * p17 + x4 * p18 + x5 * p19 + x6 * p20 + x7 * p21;
      s2 += x0 * p13 + x1 * p14 + x2 * p15 + x3 * p16 + x4 * p17 + x5 * p18 + x6 * p19 + x7 * p20;
      s3 += x0 * p12 + x1 * p13 + x2 * p14 + x3 * p15 + x4 * p16 + x5 * p17 + x6 * p18 + x7 * p19;
      s4 += x0 * p11 + x1 * p12 + x2 * p13 + x3 * p14 + x4 * p15 + x5 * p16 + x6 * p17 + x7 * p18;
      s5 += x0 * p10 + x1 * p11 + x2 * p12 + x3 * p13 + x4 * p14 + x5 * p15 + x6 * p16 + x7 * p17;
      s6 += x0 * p9 + x1 * p10 + x2 * p11 + x3 * p12 + x4 * p13 + x5 * p14 + x6 * p15 + x7 * p16;
      s7 += x0 * p8 + x1 * p9 + x2 * p10 + x3 * p11 + x4 * p12 + x5 * p13 + x6 * p14 + x7 * p15;
      s8 += x0 * p7 + x1 * p8 + x2 * p9 + x3 * p10 + x4 * p11 + x5 * p12 + x6 * p13 + x7 * p14;
      s9 += x0 * p6 + x1 * p7 + x2 * p8 + x3 * p9 + x4 * p10 + x5 * p11 + x6 * p12 + x7 * p13;
      s10 += x0 * p5 + x1 * p6 + x2 * p7 + x3 * p8 + x4 * p9 + x5 * p10 + x6 * p11 + x7 * p12;
      s11 += x0 * p4 + x1 * p5 + x2 * p6 + x3 * p7 + x4 * p8 + x5 * p9 + x6 * p10 + x7 * p11;
      s12 += x0 * p3 + x1 * p4 + x2 * p5 + x3 * p6 + x4 * p7 + x5 * p8 + x6 * p9 + x7 * p10;
      s13 += x0 * p2 + x1 * p3 + x2 * p4 + x3 * p5 + x4 * p6 + x5 * p7 + x6 * p8 + x7 * p9;
      s14 += x0 * p1 + x1 * p2 + x2 * p3 + x3 * p4 + x4 * p5 + x5 * p6 + x6 * p7 + x7 * p8;
      s15 += x0 * p0 + x1 * p1 + x2 * p2 + x3 * p3 + x4 * p4 + x5 * p5 + x6 * p6 + x7 * p7;
      p0 = p8; p1 = p9; p2 = p10; p3 = p11; p4 = p12; p5 = p13; p6 = p14; p7 = p15;
      p8 = p16; p9 = p17; p10 = p18; p11 = p19; p12 = p20; p13 = p21; p14 = p22;
    }
    sums[lag] = s0; sums[lag + 1] = s1; sums[lag + 2] = s2; sums[lag + 3] = s3;
    sums[lag + 4] = s4; sums[lag + 5] = s5; sums[lag + 6] = s6; sums[lag + 7] = s7;
    sums[lag + 8] = s8; sums[lag + 9] = s9; sums[lag + 10] = s10; sums[lag + 11] = s11;
    sums[lag + 12] = s12; sums[lag + 13] = s13; sums[lag + 14] = s14; sums[lag + 15] = s15;
  }
}

/** Turns the sums of `lagCount` lags into clarities: each over the mean energy of its two stretches, so 1 is an exact repeat. */
export function normalize(
  signal: Float64Array,
  from: number,
  to: number,
  sums: Float64Array,
  lagCount: number,
): void {
  let energy = sums[0];
  for (let lag = 0; lag < lagCount; lag++) {
    sums[lag] /= energy;
    const entering = signal[--from];
    const leaving = signal[--to];
    energy += (entering * entering - leaving * leaving) / 2;
  }
}
