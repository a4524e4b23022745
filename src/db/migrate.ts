import bundle from '~drizzle/migrations';
import type { SqlConnection } from '@/device/sqlite/types';
import { fillSecondFormat } from './secondFormat';
import { inTransaction, withoutForeignKeys } from './transaction';

const MIGRATIONS: string[] = Object.values(bundle.migrations);
/** By format: the work on existing rows that follows its migration, in the same transaction. */
const FILLS: Record<number, (connection: SqlConnection) => Promise<void>> = { 2: fillSecondFormat };

/** `user_version` counts the migrations applied. One that fails changes nothing. */
export async function migrate(
  connection: SqlConnection,
  migrations = MIGRATIONS,
  fills = FILLS,
): Promise<void> {
  const [[applied]] = (await connection.query('PRAGMA user_version', [])) as number[][];
  if (applied > migrations.length) {
    throw new Error('This journal was written by a newer version of the app. Update the app to open it.');
  }
  await withoutForeignKeys(connection, async () => {
    for (let format = applied + 1; format <= migrations.length; format++) {
      await inTransaction(connection, async () => {
        await connection.script(`${migrations[format - 1]};\nPRAGMA user_version = ${format}`);
        if (applied > 0) await fills[format]?.(connection);
      });
    }
  });
}
