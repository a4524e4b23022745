import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/device/sqlite/types';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type Sql = SqliteRemoteDatabase;

/** There is one connection, so work takes turns: a read never sees half of a transaction. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs `work` as one transaction. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Called after every commit, whichever tables it touched. */
  onChange(listener: () => void): () => void;
}

/** Drizzle wraps what went wrong in the text of its query, which is no message for a singer. */
function throwCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrate(connection);
  const sql = drizzle(async (text, params, method) => {
    const rows = await connection.query(text, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  const turns = new Mutex();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => turns.runExclusive(work).catch(throwCause);
  const listeners = new Set<() => void>();

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work) {
      const result = await inTurn(() => inTransaction(connection, () => work(sql)));
      listeners.forEach((listener) => listener());
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
