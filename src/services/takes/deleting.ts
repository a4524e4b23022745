import type { Sql } from '@/db/database';
import { deleteTakes, filesOfTakes } from '@/db/deletions';
import { deleteSong } from '@/db/songs';
import { takeIdsOfSong, unlabelTakes } from '@/db/takes';
import type { ServiceDeps } from '@/services/deps';
import type { Habit } from '@/services/habit';
import { isDiskFull, warnAndCarryOn } from '@/utils/errors';
import { emptyTrash, writeDeletion } from './trash';

/** A take goes with its audio, marks and analysis, and its song too unless that has other takes or lyrics. */
export interface Deleting {
  deleteTake(id: string): Promise<void>;
  deleteTakes(ids: string[]): Promise<void>;
  deleteSong(id: string, itsTakes: 'delete' | 'keep'): Promise<void>;
}

export function createDeleting(deps: ServiceDeps, habit: Habit): Deleting {
  const { db } = deps;

  async function remove(takeIds: string[], alongside?: (sql: Sql) => Promise<void>): Promise<void> {
    // A take may be the only record of its practice day until the habit has caught up. Making room comes first.
    await habit.catchUp().catch((error) => (isDiskFull(error) ? undefined : Promise.reject(error)));
    await writeDeletion(deps, await db.read((sql) => filesOfTakes(sql, takeIds)), async (sql) => {
      await deleteTakes(sql, takeIds);
      await alongside?.(sql);
    });
    await emptyTrash(deps).catch(warnAndCarryOn('removing deleted files'));
  }

  return {
    deleteTake: (id) => remove([id]),
    deleteTakes: (ids) => remove(ids),
    async deleteSong(id, itsTakes) {
      const doomed = itsTakes === 'delete' ? await db.read((sql) => takeIdsOfSong(sql, id)) : [];
      await remove(doomed, async (sql) => {
        await unlabelTakes(sql, id);
        await deleteSong(sql, id);
      });
    },
  };
}
