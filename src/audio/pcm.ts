/** The journal's samples are 16-bit integers. */

export const BYTES_PER_SAMPLE = 2;
/** The magnitude of a sample at 0 dBFS. */
export const FULL_SCALE = 32_768;

/** Samples on the 16-bit scale as integers, clipped to full scale. */
export function toPcm(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  const [min, max] = [-FULL_SCALE, FULL_SCALE - 1];
  for (let i = 0; i < pcm.length; i++) {
    const sample = samples[i];
    pcm[i] = sample > max ? max : sample < min ? min : sample;
  }
  return pcm;
}
