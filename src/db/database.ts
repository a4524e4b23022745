import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/device/sqlite/types';
import { warnAndCarryOn } from '@/utils/errors';
import { migrate } from './migrate';
import { askForPurge, dropsText, purgeIfDue, purgeIfQuick } from './purge';
import { inTransaction } from './transaction';

export type Sql = SqliteRemoteDatabase;

/** There is one connection, so work takes turns: a read never sees half of a transaction. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs `work` as one transaction. If that drops typed text, a small journal is purged at once. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Wipes the last copies of dropped text from the file. A big journal makes other work wait for this. */
  purge(): Promise<void>;
  /** Writes the whole file afresh, with only what is in use. Slow for a big journal. */
  vacuum(): Promise<void>;
  /** Called after every commit, whichever tables it touched. */
  onChange(listener: () => void): () => void;
}

/** Drizzle wraps what went wrong in the text of its query, which is no message for a singer. */
function throwCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrate(connection);
  const turns = new Mutex();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => turns.runExclusive(work).catch(throwCause);
  // An earlier launch may have been killed before its purge.
  let mayNeedPurge = true;
  const sql = drizzle(async (text, params, method) => {
    const rows = await connection.query(text, params);
    if (dropsText(text)) {
      mayNeedPurge = true;
      await askForPurge(connection);
    }
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const listeners = new Set<() => void>();

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work) {
      const result = await inTurn(() => inTransaction(connection, () => work(sql)));
      listeners.forEach((listener) => listener());
      if (mayNeedPurge) {
        mayNeedPurge = false;
        await inTurn(() => purgeIfQuick(connection)).catch(warnAndCarryOn('purging deleted text'));
      }
      return result;
    },
    purge: () => inTurn(() => purgeIfDue(connection)),
    vacuum: () => inTurn(() => connection.script('VACUUM')),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
