import { type ByteSource, durationMsOf, readSamples, readWavLayout } from './wav';

/** A take's audio, for code that needs no knowledge of the file that holds it. */
export interface AudioReader {
  rateHz: number;
  sampleCount: number;
  durationMs: number;
  /** Up to `count` samples, starting at sample `first`. */
  read(first: number, count: number): Promise<Int16Array>;
}

/** Rejects with a WavError that names the cause when the file can't be read. */
export async function openAudio(source: ByteSource): Promise<AudioReader> {
  const layout = await readWavLayout(source);
  return {
    rateHz: layout.rateHz,
    sampleCount: layout.sampleCount,
    durationMs: durationMsOf(layout),
    read: (first, count) => readSamples(source, layout, first, count),
  };
}
