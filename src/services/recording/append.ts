import { BYTES_PER_SAMPLE, toPcm } from '@/audio/pcm';
import { createResampler } from '@/audio/resampling/resampler';
import { type ByteSource, bytesOf, readSamples, type WavLayout } from '@/audio/wav';
import type { OpenFile } from '@/device/files/types';
import { createPacer } from '@/utils/pacer';

const RESAMPLE_SAMPLES = 2_048;

interface Target {
  file: Pick<OpenFile, 'write' | 'copyIn'>;
  layout: WavLayout;
}

interface Segment {
  name: string;
  file: ByteSource;
  layout: WavLayout;
}

const endOf = ({ dataOffset, sampleCount }: WavLayout): number => dataOffset + sampleCount * BYTES_PER_SAMPLE;

async function appendCopy(into: Target, { name, layout }: Segment): Promise<WavLayout> {
  const length = layout.sampleCount * BYTES_PER_SAMPLE;
  await into.file.copyIn(endOf(into.layout), { name, offset: layout.dataOffset, length });
  return { ...into.layout, sampleCount: into.layout.sampleCount + layout.sampleCount };
}

async function appendResampled(into: Target, from: Segment): Promise<WavLayout> {
  const grown = { ...into.layout };
  const resampler = createResampler(from.layout.rateHz, grown.rateHz);
  const pace = createPacer();

  async function write(samples: Float32Array): Promise<void> {
    await into.file.write(endOf(grown), bytesOf(toPcm(samples)));
    grown.sampleCount += samples.length;
  }

  for (let first = 0; first < from.layout.sampleCount; first += RESAMPLE_SAMPLES) {
    await write(resampler.push(await readSamples(from.file, from.layout, first, RESAMPLE_SAMPLES)));
    await pace();
  }
  await write(resampler.flush());
  return grown;
}

/** Writes a segment's audio after the last sample of `into`, at its rate. Returns the grown layout. */
export const appendAudio = (into: Target, from: Segment): Promise<WavLayout> =>
  from.layout.rateHz === into.layout.rateHz ? appendCopy(into, from) : appendResampled(into, from);
