import { deleteAllRows, markFiles } from '@/db/deletions';
import { clearTally, raiseTally, readTally } from '@/db/tallies';
import type { ServiceDeps } from './deps';
import { emptyTrash } from './takes/trash';

export interface Wipe {
  deleteAll(): Promise<void>;
  /** Completes a Delete all that was cut short. */
  finish(): Promise<void>;
}

/**
 * One transaction empties the tables and marks the files that exist at that moment, so finishing the
 * job later can't touch a take recorded since. `stores` are the parts kept outside the database.
 */
export function createWipe(deps: ServiceDeps, stores: { reset(): Promise<void> }[]): Wipe {
  const { db, device } = deps;

  async function finish(): Promise<void> {
    if (await db.read((sql) => readTally(sql, 'unfinishedWipes'))) {
      for (const store of stores) await store.reset();
      await db.write((sql) => clearTally(sql, 'unfinishedWipes'));
    }
    await emptyTrash(deps);
  }

  return {
    finish,
    async deleteAll() {
      const names = await device.files.audio.names();
      await db.write(async (sql) => {
        await deleteAllRows(sql);
        await markFiles(sql, names);
        await raiseTally(sql, 'unfinishedWipes');
      });
      await finish();
    },
  };
}
