import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './types';

const FILE_NAME = 'journal.db';
/** Deleted rows are zeroed, and none is copied to a temporary file. The cache holds all that a search reads. */
const SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -12000;`;

async function query(database: SQLiteDatabase, sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing fails only to repeat the statement's own error, in vaguer words.
    await statement.finalizeAsync().catch(() => {});
  }
}

export async function connect(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME);
  await database.execAsync(SETTINGS);
  return {
    query: (sql, params) => query(database, sql, params),
    script: (sql) => database.execAsync(sql),
  };
}
