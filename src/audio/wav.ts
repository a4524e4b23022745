/** The one audio format of the journal: mono 16-bit PCM in a RIFF file. */
import { BYTES_PER_SAMPLE } from './pcm';

export const WAV_HEADER_BYTES = 44;

const PCM = 1;
const EXTENSIBLE = 0xfffe;
const MIN_RATE_HZ = 8_000;
const MAX_RATE_HZ = 192_000;
/** iOS pads its header to 4 KB; no recorder puts its audio this far in. */
const MAX_HEADER_BYTES = 65_536;
const SEARCH_SAMPLES = 32_768;

export interface ByteSource {
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface WavLayout {
  rateHz: number;
  /** Byte position of the first sample. */
  dataOffset: number;
  sampleCount: number;
}

export class WavError extends Error {}
/** A valid header, for audio in a format that the journal doesn't read. */
export class UnsupportedWavError extends WavError {}

const tagAt = (bytes: Uint8Array, at: number): string => String.fromCharCode(...bytes.subarray(at, at + 4));

function readRate(view: DataView, at: number, size: number): number {
  if (size < 16 || at + size > view.byteLength) throw new WavError('The WAV header is cut short.');
  const tag = view.getUint16(at, true);
  const encoding = tag === EXTENSIBLE && size >= 26 ? view.getUint16(at + 24, true) : tag;
  const channels = view.getUint16(at + 2, true);
  const rateHz = view.getUint32(at + 4, true);
  const bits = view.getUint16(at + 14, true);
  if (encoding !== PCM || bits !== 16) throw new UnsupportedWavError('The audio is not 16-bit PCM.');
  if (channels !== 1) throw new UnsupportedWavError(`The audio has ${channels} channels, not 1.`);
  if (rateHz < MIN_RATE_HZ || rateHz > MAX_RATE_HZ) {
    throw new UnsupportedWavError(
      `The sample rate of ${rateHz} Hz is outside ${MIN_RATE_HZ}–${MAX_RATE_HZ} Hz.`,
    );
  }
  return rateHz;
}

/** Finds the audio in a file, or throws a WavError. With a data size of 0, it runs to the end of the file. */
export async function readWavLayout(source: ByteSource): Promise<WavLayout> {
  const head = await source.read(0, Math.min(source.size, MAX_HEADER_BYTES));
  if (tagAt(head, 0) !== 'RIFF' || tagAt(head, 8) !== 'WAVE') throw new WavError('This is not a WAV file.');
  const view = new DataView(head.buffer, head.byteOffset, head.byteLength);

  let rateHz: number | undefined;
  for (let at = 12; at + 8 <= head.length;) {
    const tag = tagAt(head, at);
    const size = view.getUint32(at + 4, true);
    at += 8;
    if (tag === 'fmt ') rateHz = readRate(view, at, size);
    if (tag === 'data' && rateHz) {
      const present = source.size - at;
      const dataBytes = size === 0 ? present : Math.min(size, present);
      return { rateHz, dataOffset: at, sampleCount: Math.floor(dataBytes / BYTES_PER_SAMPLE) };
    }
    at += size + (size % 2);
  }
  throw new WavError('The WAV header does not lead to any audio.');
}

/** Reads up to `count` samples, starting at sample `first`. */
export async function readSamples(
  source: ByteSource,
  { dataOffset, sampleCount }: WavLayout,
  first: number,
  count: number,
): Promise<Int16Array> {
  const length = Math.min(count, sampleCount - first) * BYTES_PER_SAMPLE;
  const bytes = await source.read(dataOffset + first * BYTES_PER_SAMPLE, length);
  if (bytes.length < length) throw new WavError('The audio ends early.');
  return new Int16Array(bytes.buffer, bytes.byteOffset, length / BYTES_PER_SAMPLE);
}

/** The sample after the last one that is not zero, looking back no further than sample `earliest`. */
export async function endOfSignal(source: ByteSource, layout: WavLayout, earliest = 0): Promise<number> {
  for (let end = layout.sampleCount; end > earliest; end -= SEARCH_SAMPLES) {
    const first = Math.max(earliest, end - SEARCH_SAMPLES);
    const samples = await readSamples(source, layout, first, end - first);
    for (let i = samples.length; i > 0; i--) if (samples[i - 1] !== 0) return first + i;
  }
  return earliest;
}

/** For a file whose data size a kill may have left stale: any sound beyond that size is audio too. */
export async function readUnfinishedLayout(source: ByteSource): Promise<WavLayout> {
  const stated = await readWavLayout(source);
  const whole = { ...stated, sampleCount: Math.floor((source.size - stated.dataOffset) / BYTES_PER_SAMPLE) };
  return { ...stated, sampleCount: await endOfSignal(source, whole, stated.sampleCount) };
}

export const bytesOf = (values: ArrayBufferView): Uint8Array =>
  new Uint8Array(values.buffer, values.byteOffset, values.byteLength);

export const durationMsOf = ({ sampleCount, rateHz }: Omit<WavLayout, 'dataOffset'>): number =>
  Math.round((1000 * sampleCount) / rateHz);

/** The two header fields that give a file's length, each with the position it belongs at. */
function sizeFields({ dataOffset, sampleCount }: WavLayout): { offset: number; bytes: Uint8Array }[] {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  return [
    { offset: 4, bytes: bytesOf(Uint32Array.of(dataOffset - 8 + dataBytes)) },
    { offset: dataOffset - 4, bytes: bytesOf(Uint32Array.of(dataBytes)) },
  ];
}

export async function writeSizes(
  file: { write(offset: number, bytes: Uint8Array): Promise<void> },
  layout: WavLayout,
): Promise<void> {
  for (const { offset, bytes } of sizeFields(layout)) await file.write(offset, bytes);
}

export function wavHeader(rateHz: number, sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const text = new TextEncoder();
  header.set(text.encode('RIFF'), 0);
  header.set(text.encode('WAVEfmt '), 8);
  header.set(bytesOf(Uint32Array.of(16)), 16);
  header.set(bytesOf(Uint16Array.of(PCM, 1)), 20);
  header.set(bytesOf(Uint32Array.of(rateHz, rateHz * BYTES_PER_SAMPLE)), 24);
  header.set(bytesOf(Uint16Array.of(BYTES_PER_SAMPLE, 16)), 32);
  header.set(text.encode('data'), 36);
  for (const { offset, bytes } of sizeFields({ rateHz, dataOffset: WAV_HEADER_BYTES, sampleCount })) {
    header.set(bytes, offset);
  }
  return header;
}

export function encodeWav(samples: Int16Array, rateHz: number): Uint8Array {
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  file.set(wavHeader(rateHz, samples.length));
  file.set(bytesOf(samples), WAV_HEADER_BYTES);
  return file;
}
