/**
 * `secure_delete` zeroes a deleted row, but not a copy left behind when the row once moved to another page. Writing
 * its table afresh zeroes every page that the table had. Unlike a VACUUM, that leaves the big analyses alone.
 */
import type { SqlConnection } from '@/device/sqlite/types';
import { inTransaction, withoutForeignKeys } from './transaction';

/** They hold what the singer typed, and grow past one page. */
const TABLES = ['songs', 'takes', 'marks'];
const TABLE = `"(${TABLES.join('|')})"`;
const DROPS_TEXT = new RegExp(`^(delete from ${TABLE}|update ${TABLE} set .*"(title|lyrics|note|text)" =)`);
/** With more takes than this, the wait for a purge would be felt. */
const FEW_TAKES = 200;
const DUE = "tallies WHERE name = 'purgesDue'";

const rewrite = (table: string): string => `
  CREATE TEMP TABLE kept AS SELECT * FROM ${table};
  DELETE FROM ${table};
  INSERT INTO ${table} SELECT * FROM kept;
  DROP TABLE kept;`;

const PURGE = `${TABLES.map(rewrite).join('')} DELETE FROM ${DUE}`;

const exists = async (connection: SqlConnection, rows: string): Promise<boolean> =>
  (await connection.query(`SELECT 1 FROM ${rows}`, [])).length > 0;

/** Whether a statement, as Drizzle writes it, deletes or replaces what the singer typed. */
export const dropsText = (statement: string): boolean => DROPS_TEXT.test(statement);

/** Call inside the transaction that drops the text, so that the need for a purge survives a kill. */
export const askForPurge = (connection: SqlConnection): Promise<void> =>
  connection.script("INSERT OR IGNORE INTO tallies VALUES ('purgesDue', 1)");

export async function purgeIfDue(connection: SqlConnection): Promise<void> {
  if (!(await exists(connection, DUE))) return;
  await withoutForeignKeys(connection, () => inTransaction(connection, () => connection.script(PURGE)));
}

export async function purgeIfQuick(connection: SqlConnection): Promise<void> {
  if (!(await exists(connection, `takes LIMIT 1 OFFSET ${FEW_TAKES}`))) await purgeIfDue(connection);
}
