/** Measures of consecutive frames. Each keeps its scratch buffers, and sums what frames share only once. */
import { FRAME_SAMPLES, HOP_SAMPLES, HOPS_PER_FRAME } from '@/analysis/framing';
import { correlate, normalize } from './correlation';
import { DECIMATION } from './lowBand';

const LOW_HOP = HOP_SAMPLES / DECIMATION;
const LOW_FRAME = FRAME_SAMPLES / DECIMATION;

/** 70 Hz is lag 57 at 4 kHz. */
const LOW_LAGS = 64;
/** Down to 320 Hz. Below that, the low band holds enough harmonics. */
const FULL_LAGS = 56;
/** 7 ms, two periods or more. */
const FULL_WINDOW = 112;
/** A high-pass near 400 Hz. */
const MEAN_RATE = 0.15;

/** Call it at the end of every hop. It returns the power, without DC, of the frame that ends there. */
export function createPowerMeter(): (signal: Float32Array, end: number) => number {
  const sums = new Float64Array(HOPS_PER_FRAME);
  const squares = new Float64Array(HOPS_PER_FRAME);
  let slot = 0;
  return (signal, end) => {
    let sum = 0;
    let square = 0;
    for (let i = end - HOP_SAMPLES; i < end; i += 2) {
      const x = signal[i];
      const y = signal[i + 1];
      sum += x + y;
      square += x * x + y * y;
    }
    slot = (slot + 1) % HOPS_PER_FRAME;
    sums[slot] = sum;
    squares[slot] = square;
    const mean = (sums[0] + sums[1] + sums[2] + sums[3]) / FRAME_SAMPLES;
    return (squares[0] + squares[1] + squares[2] + squares[3]) / FRAME_SAMPLES - mean * mean;
  };
}

export interface LowBandCorrelator {
  /** Call it at the end of every hop. It returns the power of the frame that ends there. */
  addHop(end: number): number;
  /** That frame's clarity at each lag. */
  curve(end: number): Float64Array;
}

export function createLowBandCorrelator(signal: Float64Array): LowBandCorrelator {
  const hops = Array.from({ length: HOPS_PER_FRAME }, () => new Float64Array(LOW_LAGS));
  const [first, second, third, fourth] = hops;
  const frame = new Float64Array(LOW_LAGS);
  let slot = 0;
  return {
    addHop(end) {
      slot = (slot + 1) % HOPS_PER_FRAME;
      correlate(signal, end - LOW_HOP, end, hops[slot]);
      return (first[0] + second[0] + third[0] + fourth[0]) / LOW_FRAME;
    },
    curve(end) {
      for (let lag = 0; lag < LOW_LAGS; lag++)
        frame[lag] = first[lag] + second[lag] + third[lag] + fourth[lag];
      normalize(signal, end - LOW_FRAME, end, frame);
      return frame;
    },
  };
}

/** Returns the clarity at each short lag of the 16 kHz signal around `centre`. */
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
    correlate(excerpt, FULL_LAGS, length, curve);
    normalize(excerpt, FULL_LAGS, length, curve);
    return curve;
  };
}
