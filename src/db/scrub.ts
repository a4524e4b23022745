import type { SqlConnection } from '@/device/sqlite/types';
import { inTransaction, withoutForeignKeys } from './transaction';

/** By the table deleted from: those that lose what the singer typed, and are big enough to move rows. */
const LOSES_TEXT: Record<string, string[]> = {
  songs: ['songs'],
  takes: ['takes', 'marks'],
  marks: ['marks'],
};

export const tablesToScrub = (statement: string): string[] =>
  LOSES_TEXT[/^delete from "(\w+)"/.exec(statement)?.[1] ?? ''] ?? [];

const rewrite = (table: string): string => `
  CREATE TEMP TABLE kept AS SELECT * FROM ${table};
  DELETE FROM ${table};
  INSERT INTO ${table} SELECT * FROM kept;
  DROP TABLE kept;`;

/**
 * `secure_delete` zeroes a deleted row, but not a copy left behind when the row once moved to another page, as
 * about one in 200 has. Writing the table afresh zeroes every page it had, in a fraction of a VACUUM's time.
 */
export const scrub = (connection: SqlConnection, tables: string[]): Promise<void> =>
  withoutForeignKeys(connection, () =>
    inTransaction(connection, () => connection.script(tables.map(rewrite).join(''))),
  );
