import { sincKernel } from './sinc';

export interface Resampler {
  /** The output that these samples complete. It is valid until the next call. */
  push(samples: Int16Array | Float32Array): Float32Array;
  /** The rest of the output, once the input has ended. */
  flush(): Float32Array;
}

/** `span` is the filter's length in samples of the lower rate, `cutoff` a share of half that rate. */
const FILTERS = {
  listening: { span: 48, cutoff: 0.9, beta: 8 },
  analysis: { span: 8, cutoff: 1, beta: 7 },
};

/** Common rates need fewer. Rates with no large common divisor are read at the nearest of this many. */
const MAX_PHASES = 2048;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** How many samples come out in all. */
export const resampledCount = (sampleCount: number, fromHz: number, toHz: number): number =>
  Math.ceil((sampleCount * toHz) / fromHz);

function dot(kernel: Float64Array, taps: number, signal: Float32Array, at: number): number {
  let sum = 0;
  for (let tap = 0; tap < taps; tap++) sum += kernel[tap] * signal[at + tap];
  return sum;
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
    for (let i = 0; i < count; i++, position += down) {
      const rest = position % up;
      const phase = Math.round((rest * phases) / up);
      kernels[phase] ??= sincKernel(shape, phase / phases);
      output[i] = dot(kernels[phase], taps, signal, (position - rest) / up);
    }
    pending = signal.slice(Math.floor(position / up));
    position %= up;
    return output;
  }

  return { push, flush: () => push(new Float32Array(taps / 2)) };
}
