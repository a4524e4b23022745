import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/device/sqlite/types';
import { migrate } from './migrate';
import { deletesText, loadScrubber } from './scrub';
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
  const turns = new Mutex();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => turns.runExclusive(work).catch(throwCause);
  const scrubber = await loadScrubber(connection, inTurn);
  const sql = drizzle(async (text, params, method) => {
    const rows = await connection.query(text, params);
    if (deletesText(text)) await scrubber.markDue();
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const listeners = new Set<() => void>();

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work) {
      const result = await inTurn(() => inTransaction(connection, () => work(sql)));
      listeners.forEach((listener) => listener());
      await scrubber.afterCommit();
      return result;
    },
    vacuum: () => inTurn(() => connection.script('VACUUM')),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
