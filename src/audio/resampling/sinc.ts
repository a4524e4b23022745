/** The modified Bessel function I0, by its power series. */
function bessel(x: number): number {
  let sum = 1;
  for (let k = 1, term = 1; term > 1e-9 * sum; k++) {
    term *= (x * x) / (4 * k * k);
    sum += term;
  }
  return sum;
}

export interface SincShape {
  /** An even number. */
  taps: number;
  /** As a share of half the sample rate. */
  cutoff: number;
  /** Of the Kaiser window: higher rejects more, over a wider transition. */
  beta: number;
}

/** Weights, summing to 1, that read a signal `fraction` of a sample past tap `taps / 2 - 1`. */
export function sincKernel({ taps, cutoff, beta }: SincShape, fraction: number): Float64Array {
  const half = taps / 2;
  const kernel = new Float64Array(taps);
  let sum = 0;
  for (let tap = 0; tap < taps; tap++) {
    const distance = tap - (half - 1) - fraction;
    const angle = Math.PI * cutoff * distance;
    // The sinc's zeros are left exact, so that a filter can skip them.
    if (distance !== 0 && Number.isInteger(cutoff * distance)) continue;
    const taper = bessel(beta * Math.sqrt(Math.max(0, 1 - (distance / half) ** 2)));
    kernel[tap] = taper * (angle === 0 ? 1 : Math.sin(angle) / angle);
    sum += kernel[tap];
  }
  return kernel.map((weight) => weight / sum);
}
