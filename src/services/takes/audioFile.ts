import type { Folder, OpenFile } from '@/device/types';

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
