import type { Sql } from '@/db/database';
import { filesInTrash, forgetFiles } from '@/db/deletions';
import type { Folder } from '@/device/files/types';
import type { ServiceDeps } from '@/services/deps';
import { isDiskFull, warnAndCarryOn } from '@/utils/errors';
import { createPacer } from '@/utils/pacer';

/** Returns the names that are gone. A file that can't be removed doesn't hold up the others. */
async function removeFiles(folder: Folder, names: string[]): Promise<string[]> {
  const gone: string[] = [];
  const pace = createPacer();
  for (const name of names) {
    await pace();
    await folder.remove(name).then(() => gone.push(name), warnAndCarryOn(`removing ${name}`));
  }
  return gone;
}

/**
 * Removes the files in the trash, and returns how many would not go. Each entry outlives its file,
 * so a kill or a failure only delays this.
 */
export async function emptyTrash({ db, device }: ServiceDeps): Promise<number> {
  const names = await db.read(filesInTrash);
  const gone = await removeFiles(device.files.audio, names);
  if (gone.length > 0) await db.write((sql) => forgetFiles(sql, gone));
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
