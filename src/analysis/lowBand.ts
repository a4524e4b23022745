import { ANALYSIS_RATE_HZ } from './framing';

export const DECIMATION = 4;
export const LOW_RATE_HZ = ANALYSIS_RATE_HZ / DECIMATION;

const TOP_HZ = 1100;
const BOTTOM_HZ = 60;
/** Keeps the filters out of denormal numbers, which are slow, during digital silence. */
const BIAS = 1e-12;

/** The feedback coefficients of a two-pole section, by the bilinear transform. */
function poles(hz: number, rateHz: number, q: number): [number, number] {
  const angle = (2 * Math.PI * hz) / rateHz;
  const alpha = Math.sin(angle) / (2 * q);
  return [(2 * Math.cos(angle)) / (1 + alpha), (alpha - 1) / (1 + alpha)];
}

export type LowBandFilter = (input: Float32Array, from: number, to: number, output: Float64Array) => void;

/** Filters `input[from..to]` to the band of the sung fundamentals, into `output` at a quarter of each index. */
export function createLowBandFilter(): LowBandFilter {
  const coefficients = [
    ...poles(TOP_HZ, ANALYSIS_RATE_HZ, 0.518),
    ...poles(TOP_HZ, ANALYSIS_RATE_HZ, 0.707),
    ...poles(TOP_HZ, ANALYSIS_RATE_HZ, 1.932),
    ...poles(BOTTOM_HZ, LOW_RATE_HZ, 0.707),
  ];
  let state = new Array<number>(10).fill(0);

  return (input, from, to, output) => {
    const [pa, qa, pb, qb, pc, qc, ph, qh] = coefficients;
    const gain = ((1 - pa - qa) * (1 - pb - qb) * (1 - pc - qc) * (1 + ph - qh)) / 4;
    let [a1, a2, b1, b2, c1, c2, x1, x2, h1, h2] = state;
    for (let i = from; i < to; i += 4) {
      for (let j = i; j < i + 4; j += 2) {
        a2 = input[j] + BIAS + pa * a1 + qa * a2;
        b2 = a2 + pb * b1 + qb * b2;
        c2 = b2 + pc * c1 + qc * c2;
        a1 = input[j + 1] + pa * a2 + qa * a1;
        b1 = a1 + pb * b2 + qb * b1;
        c1 = b1 + pc * c2 + qc * c1;
      }
      const h = gain * (c1 - 2 * x1 + x2) + ph * h1 + qh * h2 + BIAS;
      x2 = x1;
      x1 = c1;
      h2 = h1;
      h1 = h;
      output[i / 4] = h;
    }
    state = [a1, a2, b1, b2, c1, c2, x1, x2, h1, h2];
  };
}
