import type { RateFilter } from './rateFilter';
import { sincKernel } from './sinc';

/** Aliases and images are about 75 dB down. */
const BETA = 7.5;
/** Common rates need fewer. Rates with no large common divisor are read at the nearest of this many. */
const MAX_PHASES = 1280;

function dot(kernel: Float64Array, signal: Float32Array, at: number): number {
  let sum = 0;
  for (let tap = 0, taps = kernel.length; tap < taps; tap++) sum += kernel[tap] * signal[at + tap];
  return sum;
}

/**
 * Fills `output[first]`, `output[first + stride]` and so on, which share a kernel and lie `hop` input samples
 * apart. It takes four at a time so that each weight is read once for them all: reads are what Hermes is slow at.
 */
// prettier-ignore
function convolve(
  kernel: Float64Array, signal: Float32Array, at: number, hop: number,
  output: Float32Array, first: number, stride: number,
): void {
  const taps = kernel.length, count = output.length;
  let i = first;
  for (; i + 3 * stride < count; i += 4 * stride, at += 4 * hop) {
    let a = 0, b = 0, c = 0, d = 0;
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
  for (; i < count; i += stride, at += hop) output[i] = dot(kernel, signal, at);
}

/** A windowed sinc of `span` samples of the lower rate. The longer it is, the more of that rate's band is kept clean. */
export function sincFilter(up: number, down: number, span: number): RateFilter {
  const stretch = Math.max(1, down / up);
  const reach = Math.ceil((span * stretch) / 2);
  const shape = { taps: 2 * reach, cutoff: 1 / stretch, beta: BETA };
  const phases = Math.min(up, MAX_PHASES);
  const kernels: Float64Array[] = [];

  function fill(signal: Float32Array, position: number, output: Float32Array): void {
    for (let first = 0; first < output.length && first < up; first++) {
      const start = position + first * down;
      const rest = start % up;
      const phase = Math.round((rest * phases) / up);
      kernels[phase] ??= sincKernel(shape, phase / phases);
      convolve(kernels[phase], signal, (start - rest) / up - reach + 1, down, output, first, up);
    }
  }
  return { reach, fill };
}
