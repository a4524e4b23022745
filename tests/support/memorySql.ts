import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/device/sqlite/types';

/** An empty database in real SQLite, for tests in plain Node. */
export async function memorySql(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    query: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
    script: async (sql) => void database.exec(sql),
  };
}
