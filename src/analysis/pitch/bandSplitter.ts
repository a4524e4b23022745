import { ANALYSIS_RATE_HZ, FRAME_SAMPLES, HOP_SAMPLES, MAX_HZ } from '@/analysis/framing';

export const DECIMATION = 4;
export const LOW_RATE_HZ = ANALYSIS_RATE_HZ / DECIMATION;

const RUMBLE_HZ = 70;
/** Keeps the filters out of denormal numbers, which are slow, during digital silence. */
const BIAS = 1e-12;

/** The feedback coefficients of a two-pole section, by the bilinear transform. */
function poles(hz: number, rateHz: number, q: number): [number, number] {
  const angle = (2 * Math.PI * hz) / rateHz;
  const alpha = Math.sin(angle) / (2 * q);
  return [(2 * Math.cos(angle)) / (1 + alpha), (alpha - 1) / (1 + alpha)];
}

/** Three low-pass sections (a, b, c) with Butterworth's Q values. */
const [[PA, QA], [PB, QB], [PC, QC]] = [0.518, 0.707, 1.932].map((q) => poles(MAX_HZ, ANALYSIS_RATE_HZ, q));
/** At the low rate, a section (h) with zeros at DC, against rumble, and at 2 kHz, against aliases. */
const [PH, QH] = poles(RUMBLE_HZ, LOW_RATE_HZ, 0.707);
const GAIN = ((1 - PA - QA) * (1 - PB - QB) * (1 - PC - QC) * (1 + PH - QH)) / 8;

export interface BandSplitter {
  /** Call it at the end of every hop. Samples that are NaN or infinite are set to 0. */
  addHop(end: number): void;
  /** Of the frame that ends there, without DC. */
  power(): number;
  lowPower(): number;
  /** Of that frame's second difference, which rises by 12 dB an octave. */
  treblePower(): number;
}

/**
 * Filters the band of sung fundamentals from `full` into `low`, at a quarter of each index, and meters the rest.
 * Both share a loop with its state in registers, since reading a sample is what an interpreter is slow at.
 */
export function createBandSplitter(full: Float32Array, low: Float64Array): BandSplitter {
  const state = { a1: 0, a2: 0, b1: 0, b2: 0, c1: 0, c2: 0, y1: 0, y2: 0, y3: 0, h1: 0, h2: 0 };
  const hops = [0, 1, 2, 3].map(() => ({ sum: 0, squares: 0, bass: 0, treble: 0 }));
  const [first, second, third, fourth] = hops;
  let hopCount = 0;

  // prettier-ignore
  function addHop(end: number): void {
    const input = full, output = low, gain = GAIN, bias = BIAS;
    const pa = PA, qa = QA, pb = PB, qb = QB, pc = PC, qc = QC, ph = PH, qh = QH;
    let { a1, a2, b1, b2, c1, c2, y1, y2, y3, h1, h2 } = state;
    let sum = 0, squares = 0, bass = 0, treble = 0;
    for (let i = end - HOP_SAMPLES, at = i / DECIMATION; i < end; i += 4, at++) {
      const x0 = input[i], x1 = input[i + 1], x2 = input[i + 2], x3 = input[i + 3];
      const slope = x2 - x1, bend1 = slope - x1 + x0, bend2 = x3 - x2 - slope;
      sum += x0 + x1 + x2 + x3;
      squares += x0 * x0 + x1 * x1 + x2 * x2 + x3 * x3;
      treble += bend1 * bend1 + bend2 * bend2;

      // Each output overwrites the older of its section's two, so none has to be moved along.
      a2 = x0 + pa * a1 + qa * a2 + bias; b2 = a2 + pb * b1 + qb * b2; c2 = b2 + pc * c1 + qc * c2;
      a1 = x1 + pa * a2 + qa * a1;        b1 = a1 + pb * b2 + qb * b1; c1 = b1 + pc * c2 + qc * c1;
      a2 = x2 + pa * a1 + qa * a2;        b2 = a2 + pb * b1 + qb * b2; c2 = b2 + pc * c1 + qc * c2;
      a1 = x3 + pa * a2 + qa * a1;        b1 = a1 + pb * b2 + qb * b1; c1 = b1 + pc * c2 + qc * c1;

      const h = gain * (c1 - y1 - y2 + y3) + ph * h1 + qh * h2 + bias;
      y3 = y2; y2 = y1; y1 = c1; h2 = h1; h1 = h;
      output[at] = h;
      bass += h * h;
    }
    if (!(squares < Infinity)) {
      input.set(input.map((sample) => (Number.isFinite(sample) ? sample : 0)));
      return addHop(end);
    }
    state.a1 = a1; state.a2 = a2; state.b1 = b1; state.b2 = b2; state.c1 = c1; state.c2 = c2;
    state.y1 = y1; state.y2 = y2; state.y3 = y3; state.h1 = h1; state.h2 = h2;
    const hop = hops[hopCount++ % hops.length];
    hop.sum = sum; hop.squares = squares; hop.bass = bass; hop.treble = treble;
  }

  return {
    addHop,
    power() {
      const mean = (first.sum + second.sum + third.sum + fourth.sum) / FRAME_SAMPLES;
      return (first.squares + second.squares + third.squares + fourth.squares) / FRAME_SAMPLES - mean * mean;
    },
    lowPower: () => (first.bass + second.bass + third.bass + fourth.bass) / (FRAME_SAMPLES / DECIMATION),
    // The difference is taken at half of the samples.
    treblePower: () => (first.treble + second.treble + third.treble + fourth.treble) / (FRAME_SAMPLES / 2),
  };
}
