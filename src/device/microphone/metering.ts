import { FULL_SCALE } from '@/audio/pcm';
import type { CaptureProgress } from './types';

/** About −0.2 dBFS: converters flatten a wave slightly short of full scale. */
const CLIPPED = 32_000;
/** One or two such samples are a click, not a voice that is too loud. */
const MIN_CLIPPED_SAMPLES = 3;

/** The level given for digital silence, in dBFS. */
export const SILENCE_DB = -160;

/** The level of a block of samples. */
export function meter(samples: Int16Array): Omit<CaptureProgress, 'recordedMs'> {
  let energy = 0;
  let clipped = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    energy += sample * sample;
    if (sample >= CLIPPED || sample <= -CLIPPED) clipped++;
  }
  return {
    levelDb: energy > 0 ? 10 * Math.log10(energy / samples.length / FULL_SCALE ** 2) : SILENCE_DB,
    tooLoud: clipped >= MIN_CLIPPED_SAMPLES,
  };
}
