/**
 * Chromium sets aside 1 MB of quota for each of the six files that expo-sqlite keeps open, the spare ones first, so
 * with little left not even a deletion could be written. Some quota is held back, and let go when a write fails.
 */
import { MIN_FREE_BYTES } from '@/constants/limits';
import { files, opfsFolder } from '@/device/files/files.web';
import { isDiskFull, warnAndCarryOn } from '@/utils/errors';
import type { SqlConnection } from './types';

/** Otherwise each transaction would take another of the spare files, and its quota. */
const ONE_JOURNAL_FILE = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;';
const RESERVE = 'reserve';
const RESERVE_BYTES = 8 * 2 ** 20;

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
