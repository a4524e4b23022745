import bundle from '~drizzle/migrations';
import type { SqlConnection } from '@/device/sqlite/types';
import { inTransaction } from './transaction';

const MIGRATIONS: string[] = Object.values(bundle.migrations);

/** `user_version` counts the migrations applied. One that fails changes nothing. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [[applied]] = (await connection.query('PRAGMA user_version', [])) as number[][];
  if (applied > migrations.length) {
    throw new Error('This journal was written by a newer version of the app. Update the app to open it.');
  }
  // Rebuilding a table drops it, which would cascade; and the pragma is ignored inside a transaction.
  await connection.script('PRAGMA foreign_keys = OFF');
  for (let next = applied; next < migrations.length; next++) {
    await inTransaction(connection, () =>
      connection.script(`${migrations[next]};\nPRAGMA user_version = ${next + 1}`),
    );
  }
  await connection.script('PRAGMA foreign_keys = ON');
}
