import { ANALYSIS_RATE_HZ, MAX_HZ } from '@/analysis/framing';

export const DECIMATION = 4;
export const LOW_RATE_HZ = ANALYSIS_RATE_HZ / DECIMATION;

const RUMBLE_HZ = 60;
/** Keeps the filters out of denormal numbers, which are slow, during digital silence. */
const BIAS = 1e-12;

/** The feedback coefficients of a two-pole section, by the bilinear transform. */
function poles(hz: number, rateHz: number, q: number): [number, number] {
  const angle = (2 * Math.PI * hz) / rateHz;
  const alpha = Math.sin(angle) / (2 * q);
  return [(2 * Math.cos(angle)) / (1 + alpha), (alpha - 1) / (1 + alpha)];
}

/** Filters `input[from..to]` into `output`, at a quarter of each index. Calls continue one signal. */
export type LowBandFilter = (input: Float32Array, from: number, to: number, output: Float64Array) => void;

/**
 * Keeps the band of sung fundamentals and takes it to 4 kHz: three two-pole low-pass sections (a, b, c) with
 * Butterworth's Q values, then a section (h) with zeros at DC, against rumble, and at 2 kHz, against aliases.
 * Recursive filters suit an interpreter, since they read each sample once and keep their state in registers.
 */
export function createLowBandFilter(): LowBandFilter {
  const coefficients = [
    ...[0.518, 0.707, 1.932].flatMap((q) => poles(MAX_HZ, ANALYSIS_RATE_HZ, q)),
    ...poles(RUMBLE_HZ, LOW_RATE_HZ, 0.707),
  ];
  let state = new Array<number>(11).fill(0);

  return (input, from, to, output) => {
    const [pa, qa, pb, qb, pc, qc, ph, qh] = coefficients;
    const gain = ((1 - pa - qa) * (1 - pb - qb) * (1 - pc - qc) * (1 + ph - qh)) / 8;
    const bias = BIAS;
    let [a1, a2, b1, b2, c1, c2, x1, x2, x3, h1, h2] = state;
    for (let i = from, at = from / DECIMATION; i < to; i += 4, at++) {
      // Each output overwrites the older of its section's two, so none has to be moved along.
      a2 = input[i] + pa * a1 + qa * a2 + bias;
      b2 = a2 + pb * b1 + qb * b2;
      c2 = b2 + pc * c1 + qc * c2;
      a1 = input[i + 1] + pa * a2 + qa * a1;
      b1 = a1 + pb * b2 + qb * b1;
      c1 = b1 + pc * c2 + qc * c1;
      a2 = input[i + 2] + pa * a1 + qa * a2;
      b2 = a2 + pb * b1 + qb * b2;
      c2 = b2 + pc * c1 + qc * c2;
      a1 = input[i + 3] + pa * a2 + qa * a1;
      b1 = a1 + pb * b2 + qb * b1;
      c1 = b1 + pc * c2 + qc * c1;

      const h = gain * (c1 - x1 - x2 + x3) + ph * h1 + qh * h2 + bias;
      x3 = x2;
      x2 = x1;
      x1 = c1;
      h2 = h1;
      h1 = h;
      output[at] = h;
    }
    state = [a1, a2, b1, b2, c1, c2, x1, x2, x3, h1, h2];
  };
}
