import {
  readUnfinishedLayout,
  readWavLayout,
  UnsupportedWavError,
  WAV_HEADER_BYTES,
  WavError,
  wavHeader,
  type WavLayout,
} from '@/audio/wav';
import { RECORDING_RATE_HZ } from '@/constants/limits';
import type { OpenFile } from '@/device/files/types';

/** iOS pads its header to this. */
const LONGEST_HEADER_BYTES = 4_096;

/** A kill leaves a header cut short, or zeros in its place. */
const isUnwritten = async (file: OpenFile): Promise<boolean> =>
  file.size < LONGEST_HEADER_BYTES || (await file.read(0, WAV_HEADER_BYTES)).every((byte) => byte === 0);

/**
 * Says what is wrong with a file that is in another format than ours. Where the header makes no sense,
 * a draft vouches for the file; without one, it may be a format that we don't know.
 */
export async function formatProblem(file: OpenFile, hasDraft: boolean): Promise<string | undefined> {
  try {
    await readWavLayout(file);
  } catch (error) {
    if (!(error instanceof WavError)) throw error;
    if (error instanceof UnsupportedWavError || !(hasDraft || (await isUnwritten(file))))
      return error.message;
  }
}

/** Finds a segment's audio, and gives it a new header if its own is missing or broken. */
export async function mendedLayout(file: OpenFile): Promise<WavLayout> {
  try {
    return await readUnfinishedLayout(file);
  } catch (error) {
    if (!(error instanceof WavError) || error instanceof UnsupportedWavError) throw error;
    await file.write(0, wavHeader(RECORDING_RATE_HZ, 0));
    return readUnfinishedLayout({ size: Math.max(file.size, WAV_HEADER_BYTES), read: file.read });
  }
}
