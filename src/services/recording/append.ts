import { createResampler } from '@/analysis/resampler';
import type { OpenFile } from '@/device/types';
import { createPacer } from '@/utils/pacer';
import { type ByteSource, BYTES_PER_SAMPLE, bytesOf, readSamples, type WavLayout } from '@/utils/wav';

const COPY_SAMPLES = 1_048_576;
const RESAMPLE_SAMPLES = 2_048;

function toPcm(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  for (let i = 0; i < pcm.length; i++) {
    const sample = samples[i];
    pcm[i] = sample > 32767 ? 32767 : sample < -32768 ? -32768 : sample;
  }
  return pcm;
}

/** Writes a segment's audio after the last sample of `into`, at its rate. Returns the grown layout. */
export async function appendAudio(
  into: { file: OpenFile; layout: WavLayout },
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
