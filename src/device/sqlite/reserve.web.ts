/**
 * Chromium sets aside at least 1 MB of quota for each open file that grows, so with little left not even a deletion
 * could be written. SQLite is therefore kept to one journal file, and some quota is held back for it.
 */
import { MIN_FREE_BYTES } from '@/constants/limits';
import { files, opfsFolder } from '@/device/files/files.web';
import { isDiskFull, warnAndCarryOn } from '@/utils/errors';
import type { SqlConnection } from './types';

const ONE_JOURNAL_FILE = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;';
const RESERVE = 'reserve';
const RESERVE_BYTES = 3 * 2 ** 20;

const folder = opfsFolder('reserve');

async function fillReserve(): Promise<void> {
  if ((await folder.sizeOf(RESERVE)) || (await files.freeBytes()) < MIN_FREE_BYTES) return;
  await folder.put(RESERVE, new Uint8Array(RESERVE_BYTES));
}

async function releaseIfFull(error: unknown): Promise<never> {
  if (isDiskFull(error)) await folder.remove(RESERVE);
  throw error;
}

export async function withReserve({ query, script }: SqlConnection): Promise<SqlConnection> {
  await script(ONE_JOURNAL_FILE);
  fillReserve().catch(warnAndCarryOn('holding back some storage'));
  return {
    query: (sql, params) => query(sql, params).catch(releaseIfFull),
    script: (sql) => script(sql).catch(releaseIfFull),
  };
}
