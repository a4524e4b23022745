import { sincKernel } from './sinc';

export interface Resampler {
  /** The output that these samples complete. It is valid until the next call. */
  push(samples: Int16Array | Float32Array): Float32Array;
  /** The rest of the output, once the input has ended. */
  flush(): Float32Array;
}

/** `span` is the filter's length in samples of the lower rate, `cutoff` a share of half that rate. */
const FILTERS = {
  // Flat to 0.8 of the band, with aliases and images 80 dB down.
  listening: { span: 48, cutoff: 0.9, beta: 8 },
  // Flat to 4 kHz. Pitch is found below that, and what would fold to there is 70 dB down.
  analysis: { span: 10, cutoff: 1, beta: 7.5 },
};

/** Common rates need fewer. Rates with no large common divisor are read at the nearest of this many. */
const MAX_PHASES = 1280;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** How many samples come out in all. */
export const resampledCount = (sampleCount: number, fromHz: number, toHz: number): number =>
  Math.ceil((sampleCount * toHz) / fromHz);

function dot(kernel: Float64Array, taps: number, signal: Float32Array, at: number): number {
  let sum = 0;
  for (let tap = 0; tap < taps; tap++) sum += kernel[tap] * signal[at + tap];
  return sum;
}

/**
 * Fills `output[first]`, `output[first + stride]` and so on, which share a kernel and lie `hop` input samples
 * apart. It takes four at a time so that each weight is read once for them all: reads are what Hermes is slow at.
 */
function convolve(
  kernel: Float64Array,
  signal: Float32Array,
  at: number,
  hop: number,
  output: Float32Array,
  first: number,
  stride: number,
): void {
  const taps = kernel.length;
  const count = output.length;
  let i = first;
  for (; i + 3 * stride < count; i += 4 * stride, at += 4 * hop) {
    let a = 0,
      b = 0,
      c = 0,
      d = 0;
    for (let tap = 0, j = at, hop2 = 2 * hop, hop3 = 3 * hop; tap < taps; tap++, j++) {
      const weight = kernel[tap];
      if (weight === 0) continue;
      a += weight * signal[j];
      b += weight * signal[j + hop];
      c += weight * signal[j + hop2];
      d += weight * signal[j + hop3];
    }
    output[i] = a;
    output[i + stride] = b;
    output[i + 2 * stride] = c;
    output[i + 3 * stride] = d;
  }
  for (; i < count; i += stride, at += hop) output[i] = dot(kernel, taps, signal, at);
}

/** A streaming windowed-sinc resampler. It keeps the samples' scale and timing, whatever the chunk size. */
export function createResampler(
  fromHz: number,
  toHz: number,
  purpose: keyof typeof FILTERS = 'listening',
): Resampler {
  if (fromHz === toHz) {
    return { push: (samples) => new Float32Array(samples), flush: () => new Float32Array(0) };
  }
  const { span, cutoff, beta } = FILTERS[purpose];
  const stretch = Math.max(1, fromHz / toHz);
  const taps = 2 * Math.ceil((span * stretch) / 2);
  const shape = { taps, cutoff: cutoff / stretch, beta };
  const up = toHz / gcd(fromHz, toHz);
  const down = fromHz / gcd(fromHz, toHz);
  const phases = Math.min(up, MAX_PHASES);
  const kernels: Float64Array[] = [];

  let pending = new Float32Array(taps / 2 - 1);
  /** Of the next output within `pending`, in 1/up of a sample. */
  let position = 0;

  function push(samples: Int16Array | Float32Array): Float32Array {
    const signal = new Float32Array(pending.length + samples.length);
    signal.set(pending);
    signal.set(samples, pending.length);
    const count = Math.max(0, Math.ceil(((signal.length - taps + 1) * up - position) / down));
    const output = new Float32Array(count);
    for (let first = 0; first < count && first < up; first++) {
      const start = position + first * down;
      const rest = start % up;
      const phase = Math.round((rest * phases) / up);
      kernels[phase] ??= sincKernel(shape, phase / phases);
      convolve(kernels[phase], signal, (start - rest) / up, down, output, first, up);
    }
    position += count * down;
    pending = signal.slice(Math.floor(position / up));
    position %= up;
    return output;
  }

  return { push, flush: () => push(new Float32Array(taps / 2)) };
}
