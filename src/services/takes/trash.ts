import type { Sql } from '@/db/database';
import { markedFiles, unmarkFiles } from '@/db/deletions';
import type { Folder } from '@/device/files/types';
import type { ServiceDeps } from '@/services/deps';
import { isDiskFull, warnAndCarryOn } from '@/utils/errors';

/** Returns the names that are gone. A file that can't be removed doesn't hold up the others. */
async function removeFiles(folder: Folder, names: string[]): Promise<string[]> {
  const gone: string[] = [];
  for (const name of names) {
    await folder.remove(name).then(() => gone.push(name), warnAndCarryOn(`removing ${name}`));
  }
  return gone;
}

/**
 * Removes the files that are marked for deletion, and returns how many would not go. A mark outlives its file,
 * so a kill or a failure only delays this.
 */
export async function emptyTrash({ db, device }: ServiceDeps): Promise<number> {
  const names = await db.read(markedFiles);
  const gone = await removeFiles(device.files.audio, names);
  if (gone.length > 0) await db.write((sql) => unmarkFiles(sql, gone));
  return names.length - gone.length;
}

/**
 * Runs a transaction that deletes the takes whose files are `doomed`. Rows normally go before files, so that no
 * take is left without its audio. On a full disk the files go first, since the transaction needs their room.
 */
export async function writeDeletion(
  { db, device }: ServiceDeps,
  doomed: string[],
  work: (sql: Sql) => Promise<void>,
): Promise<void> {
  try {
    await db.write(work);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    await removeFiles(device.files.audio, doomed);
    await db.write(work);
  }
}
