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
