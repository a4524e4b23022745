import type { SqlConnection } from '@/device/sqlite/types';

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and its complaint about that would hide the cause.
    await connection.script('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** For rebuilding a table, which would otherwise cascade. The pragma is ignored inside a transaction. */
export async function withoutForeignKeys(
  connection: SqlConnection,
  work: () => Promise<void>,
): Promise<void> {
  await connection.script('PRAGMA foreign_keys = OFF');
  await work().finally(() => connection.script('PRAGMA foreign_keys = ON'));
}
