import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/device/sqlite/types';
import { warnAndCarryOn } from '@/utils/errors';
import { migrate } from './migrate';
import { scrub, tablesToScrub } from './scrub';
import { inTransaction } from './transaction';

export type Sql = SqliteRemoteDatabase;

/** There is one connection, so work takes turns: a read never sees half of a transaction. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs `work` as one transaction. Text that it deletes is also wiped from the file. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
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
  const unscrubbed = new Set<string>();
  const sql = drizzle(async (text, params, method) => {
    for (const table of tablesToScrub(text)) unscrubbed.add(table);
    const rows = await connection.query(text, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const turns = new Mutex();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => turns.runExclusive(work).catch(throwCause);
  const listeners = new Set<() => void>();

  async function scrubDeleted(): Promise<void> {
    const tables = [...unscrubbed];
    unscrubbed.clear();
    if (tables.length > 0) await scrub(connection, tables);
  }

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work) {
      const result = await inTurn(() => inTransaction(connection, () => work(sql)));
      listeners.forEach((listener) => listener());
      if (unscrubbed.size > 0) await inTurn(scrubDeleted).catch(warnAndCarryOn('wiping deleted text'));
      return result;
    },
    vacuum: () => inTurn(() => connection.script('VACUUM')),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
