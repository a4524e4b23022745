import { Mutex } from 'async-mutex';
import { deleteAllRows, trashFiles } from '@/db/deletions';
import { clearTally, raiseTally, readTally, type Tally } from '@/db/tallies';
import { warnAndCarryOn } from '@/utils/errors';
import { countOf } from '@/utils/format';
import type { ServiceDeps } from './deps';
import { emptyTrash, writeDeletion } from './takes/trash';

export interface Wipe {
  deleteAll(): Promise<void>;
  /** Completes the deletions that were cut short. */
  finish(): Promise<void>;
  /** Makes Delete all wait for `work`, which would otherwise bring back what it had read before. */
  holdOff(work: () => Promise<void>): Promise<void>;
}

/**
 * One transaction empties the tables and trashes the files that exist at that moment, so finishing the
 * job later can't touch a take recorded since. `stores` are the parts kept outside the database.
 */
export function createWipe(deps: ServiceDeps, stores: { reset(): Promise<void> }[]): Wipe {
  const { db, device, notices } = deps;
  const turns = new Mutex();
  // Nobody is waiting for the database then.
  device.system.onBackground(() => void db.purge().catch(warnAndCarryOn('purging deleted text')));

  async function ifDue(tally: Tally, step: () => Promise<void>): Promise<void> {
    if (!(await db.read((sql) => readTally(sql, tally)))) return;
    await step();
    await db.write((sql) => clearTally(sql, tally));
  }

  async function resetStores(): Promise<void> {
    for (const store of stores) await store.reset();
  }

  async function finish(): Promise<void> {
    const filesLeft = await emptyTrash(deps);
    await ifDue('unfinishedWipes', resetStores);
    await ifDue('vacuumsDue', db.vacuum);
    if (filesLeft > 0) {
      throw new Error(
        `${countOf(filesLeft, 'audio file')} could not be removed. The rest is gone, and each launch will try again.`,
      );
    }
  }

  async function deleteAll(): Promise<void> {
    const names = await device.files.audio.names();
    await writeDeletion(deps, names, async (sql) => {
      await deleteAllRows(sql);
      await trashFiles(sql, names);
      await raiseTally(sql, 'unfinishedWipes');
      await raiseTally(sql, 'vacuumsDue');
    });
    // They tell of takes and milestones that are gone.
    notices.queue.getState().forEach(notices.dismiss);
    await finish();
  }

  return {
    finish,
    deleteAll: () => turns.runExclusive(deleteAll),
    holdOff: (work) => turns.runExclusive(work),
  };
}
