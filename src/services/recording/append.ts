import { BYTES_PER_SAMPLE, toPcm } from '@/audio/pcm';
import { createResampler } from '@/audio/resampling/resampler';
import { type ByteSource, bytesOf, readSamples, type WavLayout } from '@/audio/wav';
import type { OpenFile } from '@/device/files/types';
import { createPacer } from '@/utils/pacer';

const COPY_SAMPLES = 1_048_576;
const RESAMPLE_SAMPLES = 2_048;

/** Writes a segment's audio after the last sample of `into`, at its rate. Returns the grown layout. */
export async function appendAudio(
  into: { file: Pick<OpenFile, 'write'>; layout: WavLayout },
  from: { file: ByteSource; layout: WavLayout },
): Promise<WavLayout> {
  const grown = { ...into.layout };
  const resampler =
    from.layout.rateHz === grown.rateHz ? null : createResampler(from.layout.rateHz, grown.rateHz);
  const step = resampler ? RESAMPLE_SAMPLES : COPY_SAMPLES;
  const pace = createPacer();

  async function write(samples: Int16Array): Promise<void> {
    await into.file.write(grown.dataOffset + grown.sampleCount * BYTES_PER_SAMPLE, bytesOf(samples));
    grown.sampleCount += samples.length;
  }

  for (let first = 0; first < from.layout.sampleCount; first += step) {
    const samples = await readSamples(from.file, from.layout, first, step);
    await write(resampler ? toPcm(resampler.push(samples)) : samples);
    await pace();
  }
  if (resampler) await write(toPcm(resampler.flush()));
  return grown;
}
