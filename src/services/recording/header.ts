import { readUnfinishedLayout, WAV_HEADER_BYTES, WavError, wavHeader, type WavLayout } from '@/audio/wav';
import { RECORDING_RATE_HZ } from '@/constants/limits';
import type { OpenFile } from '@/device/files/types';

/** iOS pads its header to this. */
const LONGEST_HEADER_BYTES = 4_096;

/** A kill leaves a header cut short, or zeros in its place. Anything else is another format's own. */
const isUnwritten = async (file: OpenFile): Promise<boolean> =>
  file.size < LONGEST_HEADER_BYTES || (await file.read(0, WAV_HEADER_BYTES)).every((byte) => byte === 0);

/**
 * Finds a segment's audio, and gives it a header if it never got one.
 * A file in any other format is left as it is, with a WavError.
 */
export async function mendedLayout(file: OpenFile): Promise<WavLayout> {
  try {
    return await readUnfinishedLayout(file);
  } catch (error) {
    if (!(error instanceof WavError && (await isUnwritten(file)))) throw error;
    await file.write(0, wavHeader(RECORDING_RATE_HZ, 0));
    return readUnfinishedLayout({ size: Math.max(file.size, WAV_HEADER_BYTES), read: file.read });
  }
}
