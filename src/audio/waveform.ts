import { decode, encode } from 'base64-arraybuffer';
import { createPacer } from '@/utils/pacer';
import { FULL_SCALE } from './pcm';
import type { AudioReader } from './reader';

const PEAK_COUNT = 240;
/** Every fourth sample gives the same picture, since each peak spans many cycles. */
const STRIDE = 4;
/** A read costs more than the measuring, so a short take's slices are read together. */
const READ_SAMPLES = 131_072;

function loudest(samples: Int16Array): number {
  let high = 0;
  let low = 0;
  for (let i = 0, length = samples.length; i < length; i += STRIDE) {
    const sample = samples[i];
    if (sample > high) high = sample;
    else if (sample < low) low = sample;
  }
  return Math.max(high, -low);
}

/**
 * A take's outline, as stored: base64 of 240 bytes, each 255 × √(peak / full scale) for an equal slice
 * of the take. The root keeps the shape of a quiet take.
 */
export async function measurePeaks(
  { sampleCount, read }: Pick<AudioReader, 'sampleCount' | 'read'>,
  signal?: AbortSignal,
): Promise<string> {
  const edge = (slice: number): number => Math.floor((slice * sampleCount) / PEAK_COUNT);
  const peaks = new Uint8Array(PEAK_COUNT);
  const pace = createPacer(signal);
  const slicesPerRead = Math.ceil((PEAK_COUNT * READ_SAMPLES) / Math.max(1, sampleCount));
  for (let first = 0; first < PEAK_COUNT; first += slicesPerRead) {
    const end = Math.min(PEAK_COUNT, first + slicesPerRead);
    const start = edge(first);
    const samples = await read(start, edge(end) - start);
    for (let slice = first; slice < end; slice++) {
      const peak = loudest(samples.subarray(edge(slice) - start, edge(slice + 1) - start));
      peaks[slice] = Math.round(255 * Math.sqrt(peak / FULL_SCALE));
    }
    await pace();
  }
  return encode(peaks.buffer);
}

export interface Stretch {
  startMs: number;
  spanMs: number;
}

/** The outline of part of a take, in as much detail as the whole one's. */
export function measureStretch(
  audio: AudioReader,
  { startMs, spanMs }: Stretch,
  signal?: AbortSignal,
): Promise<string> {
  const samplesIn = (ms: number): number => Math.round((ms * audio.rateHz) / 1000);
  const offset = Math.min(audio.sampleCount, samplesIn(startMs));
  const sampleCount = Math.min(audio.sampleCount - offset, samplesIn(spanMs));
  return measurePeaks({ sampleCount, read: (first, count) => audio.read(offset + first, count) }, signal);
}

/** A take whose loudest moment is under this (−42 dBFS) is not stretched to full height. */
const QUIETEST_FULL_HEIGHT = 23;
/** This many slices may be knocks, such as the tap on Stop, which would flatten the singing beside them. */
const KNOCK_SLICES = 6;
/** They are cut off at 3 dB over the rest. */
const KNOCK_HEADROOM = 1.19;

function fullHeight(peaks: Uint8Array): number {
  const rising = peaks.slice().sort();
  const fromTop = (rank: number): number => rising[rising.length - 1 - rank] ?? 0;
  return Math.max(QUIETEST_FULL_HEIGHT, Math.min(fromTop(0), KNOCK_HEADROOM * fromTop(KNOCK_SLICES)));
}

/** `count` bar heights from 0 to 1, relative to the take's loudest singing. */
export function barHeights(stored: string | null, count: number): number[] {
  const peaks = new Uint8Array(decode(stored ?? ''));
  const top = fullHeight(peaks);
  return Array.from({ length: count }, (_, bar) => {
    const first = Math.floor((bar * peaks.length) / count);
    const end = Math.ceil(((bar + 1) * peaks.length) / count);
    const slice = peaks.subarray(first, end);
    const mean = slice.reduce((sum, peak) => sum + peak, 0) / Math.max(1, slice.length);
    return Math.min(1, mean / top) ** 2;
  });
}
