import type { RateFilter } from './rateFilter';
import { sincFilter } from './sincFilter';
import { halvingFilter, splineFilter } from './splineFilter';

export interface Resampler {
  /** The output that these samples complete. */
  push(samples: Int16Array | Float32Array): Float32Array;
  /** The rest of the output, once the input has ended. */
  flush(): Float32Array;
}

type Purpose = 'listening' | 'analysis';

/** Keeps 0.8 of the lower rate's band flat and free of aliases: up to 12.8 kHz in a 32 kHz take. */
const LISTENING_SPAN = 24;
/** Keeps half of it. */
const ANALYSIS_SPAN = 10;

function filterFor(purpose: Purpose, up: number, down: number): RateFilter {
  if (purpose === 'listening') return sincFilter(up, down, LISTENING_SPAN);
  if (down === 2 * up) return halvingFilter;
  // Between closer rates the spline leaves images strong enough to beat with a whistle, like a low note.
  return down > 2 * up ? splineFilter(up, down) : sincFilter(up, down, ANALYSIS_SPAN);
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** How many samples come out in all. */
export const resampledCount = (sampleCount: number, fromHz: number, toHz: number): number =>
  Math.ceil((sampleCount * toHz) / fromHz);

/** A streaming resampler. It keeps the samples' scale and timing, whatever the chunk size. */
export function createResampler(fromHz: number, toHz: number, purpose: Purpose = 'listening'): Resampler {
  if (fromHz === toHz) {
    return { push: (samples) => new Float32Array(samples), flush: () => new Float32Array(0) };
  }
  const up = toHz / gcd(fromHz, toHz);
  const down = fromHz / gcd(fromHz, toHz);
  const { reach, fill } = filterFor(purpose, up, down);

  let pending = new Float32Array(reach);
  /** Of the next output, past `pending[reach]`, in 1/up of a sample. */
  let position = 0;

  function push(samples: Int16Array | Float32Array): Float32Array {
    const signal = new Float32Array(pending.length + samples.length);
    signal.set(pending);
    signal.set(samples, pending.length);
    const count = Math.max(0, Math.ceil(((signal.length - 2 * reach) * up - position) / down));
    const output = new Float32Array(count);
    if (count > 0) fill(signal, reach * up + position, output);
    position += count * down;
    pending = signal.slice(Math.floor(position / up));
    position %= up;
    return output;
  }

  return { push, flush: () => push(new Float32Array(reach)) };
}
