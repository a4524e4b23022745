/**
 * `secure_delete` zeroes a deleted row, but not a copy left behind when the row once moved to another page. Writing
 * its table afresh zeroes every page that the table had. Unlike a VACUUM, that leaves the big analyses alone.
 */
import type { SqlConnection } from '@/device/sqlite/types';
import { warnAndCarryOn } from '@/utils/errors';
import { inTransaction, withoutForeignKeys } from './transaction';

/** They hold what the singer typed, and grow past one page. */
const TABLES = ['songs', 'takes', 'marks'];
/** With more takes than this a scrub would be felt, so it waits until the screen has caught up. */
const FEW_TAKES = 200;
const DELAY_MS = 2_000;

const rewrite = (table: string): string => `
  CREATE TEMP TABLE kept AS SELECT * FROM ${table};
  DELETE FROM ${table};
  INSERT INTO ${table} SELECT * FROM kept;
  DROP TABLE kept;`;

const SCRUB = `${TABLES.map(rewrite).join('')} DELETE FROM tallies WHERE name = 'scrubsDue'`;

/** Takes a statement as Drizzle writes it. */
export const deletesText = (statement: string): boolean =>
  TABLES.some((table) => statement.startsWith(`delete from "${table}"`));

export interface Scrubber {
  /** Call inside the transaction that deletes, so that the need for a scrub survives a kill. */
  markDue(): Promise<void>;
  /** Starts a scrub that is due, from this launch or an earlier one. Never rejects. */
  afterCommit(): Promise<void>;
}

export async function loadScrubber(
  connection: SqlConnection,
  inTurn: (work: () => Promise<void>) => Promise<void>,
): Promise<Scrubber> {
  const exists = async (rows: string): Promise<boolean> =>
    (await connection.query(`SELECT 1 FROM ${rows}`, [])).length > 0;
  const attempt = (work: () => Promise<void>): Promise<void> =>
    inTurn(work).catch(warnAndCarryOn('wiping deleted text'));
  const scrub = (): Promise<void> =>
    withoutForeignKeys(connection, () => inTransaction(connection, () => connection.script(SCRUB)));
  let due = await exists("tallies WHERE name = 'scrubsDue'");
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function scrubSoon(): Promise<void> {
    due = false;
    clearTimeout(timer);
    if (await exists(`takes LIMIT 1 OFFSET ${FEW_TAKES}`)) timer = setTimeout(() => attempt(scrub), DELAY_MS);
    else await scrub();
  }

  return {
    async markDue() {
      due = true;
      await connection.script("INSERT OR IGNORE INTO tallies VALUES ('scrubsDue', 1)");
    },
    async afterCommit() {
      if (due) await attempt(scrubSoon);
    },
  };
}
