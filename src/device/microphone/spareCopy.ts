import type { File } from 'expo-file-system';

import { audioFile, scratchFile } from '@/device/files/files';

import { warnAndCarryOn } from '@/utils/errors';

const COPY_EVERY_MS = 2_000;

/**
 * When iOS restarts its media services, expo-audio empties the file being recorded before the app can act.
 * So the file is copied as it grows, which on APFS is a clone that takes no space. A launch clears the copies.
 * Returns the function to call once the recorder has let go of the file. It puts lost audio back.
 */
export function keepSpareCopy(name: string): () => Promise<void> {
  let spare: File | undefined;
  let copies = 0;
  let copying = Promise.resolve();

  async function copy(): Promise<void> {
    const latest = scratchFile(`${name}.${copies++}`);
    await audioFile(name).copy(latest);
    // The file may have been emptied a moment ago.
    if (spare && latest.size < spare.size) return latest.delete();
    const older = spare;
    spare = latest;
    older?.delete();
  }

  const timer = setInterval(
    () => (copying = copying.then(copy).catch(warnAndCarryOn('copying the segment'))),
    COPY_EVERY_MS,
  );

  return async () => {
    clearInterval(timer);
    await copying;
    if (!spare) return;
    const file = audioFile(name);
    // By half, so that a recorder which trims its file on closing is never overruled.
    if (file.size < spare.size / 2) await spare.move(file, { overwrite: true });
    else spare.delete();
  };
}
