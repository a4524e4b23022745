/** Clarity curves: how exactly a frame repeats at each lag. Each correlator reuses the array that it returns. */
import { FRAME_SAMPLES, HOP_SAMPLES, HOPS_PER_FRAME } from '@/analysis/framing';
import { DECIMATION } from './bandSplitter';
import { correlate, normalize, TILE_LAGS } from './correlation';

const LOW_HOP = HOP_SAMPLES / DECIMATION;
const LOW_FRAME = FRAME_SAMPLES / DECIMATION;

/** 70 Hz is lag 57 at 4 kHz. */
export const LOW_LAGS = 64;
/** Down to 44 Hz, over 22 ms. */
const SUB_BASS_LAGS = 96;
const SUB_BASS_WINDOW = 88;
/** Down to 280 Hz. Below that, the low band holds enough harmonics. */
const FULL_LAGS = 64;
/** 7 ms, two periods or more. */
const FULL_WINDOW = 112;
/** A high-pass near 400 Hz. */
const MEAN_RATE = 0.15;

/**
 * The first `lagCount` lags of the frame that ends at `end`. Each hop's sums are worked out when first needed,
 * and shared by the four frames that overlap it.
 */
export function createLowBandCorrelator(
  signal: Float64Array,
): (frame: number, end: number, lagCount: number) => Float64Array {
  const hops = [0, 1, 2, 3].map(() => ({ index: -1, lagCount: 0, sums: new Float64Array(LOW_LAGS) }));
  const [first, second, third, fourth] = hops.map(({ sums }) => sums);
  const curve = new Float64Array(LOW_LAGS);
  return (frame, end, lagCount) => {
    for (let index = frame, from = end - LOW_FRAME; from < end; index++, from += LOW_HOP) {
      const hop = hops[index % HOPS_PER_FRAME];
      const known = hop.index === index ? hop.lagCount : 0;
      if (known >= lagCount) continue;
      correlate(signal, from, from + LOW_HOP, hop.sums, known, lagCount);
      hop.index = index;
      hop.lagCount = lagCount;
    }
    for (let lag = 0; lag < lagCount; lag++) curve[lag] = first[lag] + second[lag] + third[lag] + fourth[lag];
    normalize(signal, end - LOW_FRAME, end, curve, lagCount);
    return curve;
  };
}

/** The low band before `end`, at the periods of notes under the range. Most shorter lags are left out. */
export function createSubBassCorrelator(signal: Float64Array): (end: number) => Float64Array {
  const curve = new Float64Array(SUB_BASS_LAGS);
  return (end) => {
    const from = end - SUB_BASS_WINDOW;
    correlate(signal, from, end, curve.fill(0), 0, TILE_LAGS);
    correlate(signal, from, end, curve, LOW_LAGS - TILE_LAGS, SUB_BASS_LAGS);
    normalize(signal, from, end, curve, SUB_BASS_LAGS);
    return curve;
  };
}

/** The short lags of the 16 kHz signal around `centre`. */
export function createFullBandCorrelator(signal: Float32Array): (centre: number) => Float64Array {
  const length = FULL_LAGS + FULL_WINDOW;
  const excerpt = new Float64Array(length);
  const curve = new Float64Array(FULL_LAGS);
  return (centre) => {
    // Smoothing tames hiss and distortion; taking away a trailing mean removes DC and rumble.
    let at = centre - FULL_LAGS - FULL_WINDOW / 2;
    let x1 = signal[at - 1];
    let x2 = signal[at - 2];
    let mean = 4 * x1;
    for (let i = 0; i < length; i++) {
      const x = signal[at++];
      const swing = x + 2 * x1 + x2 - mean;
      excerpt[i] = swing;
      mean += MEAN_RATE * swing;
      x2 = x1;
      x1 = x;
    }
    correlate(excerpt, FULL_LAGS, length, curve, 0, FULL_LAGS);
    normalize(excerpt, FULL_LAGS, length, curve, FULL_LAGS);
    return curve;
  };
}
