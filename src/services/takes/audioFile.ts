import { type AudioReader, openAudio } from '@/audio/reader';
import { WavError } from '@/audio/wav';
import type { Folder, OpenFile } from '@/device/files/types';

export async function withAudioFile<T>(
  folder: Folder,
  name: string,
  access: 'read' | 'write',
  work: (file: OpenFile) => Promise<T>,
): Promise<T> {
  const file = await folder.open(name, access);
  if (!file) throw new Error('The audio file is missing.');
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}

/** Reads a saved take's audio. A file that can't be read is reported as damaged, with the cause. */
export function withTakeAudio<T>(
  folder: Folder,
  name: string,
  work: (audio: AudioReader) => T | Promise<T>,
): Promise<T> {
  return withAudioFile(folder, name, 'read', async (file) => work(await openAudio(file))).catch((cause) => {
    throw cause instanceof WavError
      ? new Error(`The audio file is damaged. ${cause.message}`, { cause })
      : cause;
  });
}
