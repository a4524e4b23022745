import { markedFiles, unmarkFiles } from '@/db/deletions';
import type { ServiceDeps } from '@/services/deps';

const BATCH = 200;

/** Removes the files that are marked for deletion. A mark outlives its file, so a kill only delays this. */
export async function emptyTrash({ db, device }: ServiceDeps): Promise<void> {
  for (;;) {
    const names = await db.read((sql) => markedFiles(sql, BATCH));
    if (names.length === 0) return;
    for (const name of names) await device.files.audio.remove(name);
    await db.write((sql) => unmarkFiles(sql, names));
  }
}
