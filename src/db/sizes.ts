import { isNull, sql, sum } from 'drizzle-orm';
import type { Sql } from './database';
import { listOf } from './list';
import { deletions, drafts, takes, unreadableFiles } from './schema';

export async function measuredBytes(db: Sql): Promise<number> {
  const [{ bytes }] = await db.select({ bytes: sum(takes.sizeBytes) }).from(takes);
  return Number(bytes);
}

export async function unmeasuredFiles(db: Sql): Promise<string[]> {
  const rows = await db.select({ filePath: takes.filePath }).from(takes).where(isNull(takes.sizeBytes));
  return rows.map(({ filePath }) => filePath);
}

export async function storeSizes(db: Sql, bytesByFile: Record<string, number>): Promise<void> {
  await db.run(sql`
    update ${takes} set sizeBytes = value from json_each(${JSON.stringify(bytesByFile)}) where filePath = key`);
}

/** Whether the folder may hold audio that belongs to no saved take. */
export async function hasLooseFiles(db: Sql): Promise<boolean> {
  const rows = await db.values(sql`
    select 1 from ${drafts} union select 1 from ${deletions} union select 1 from ${unreadableFiles}`);
  return rows.length > 0;
}

export async function looseFiles(db: Sql, names: string[]): Promise<string[]> {
  const rows = await db.values<[string]>(
    sql`select * from ${listOf(names)} except select filePath from ${takes}`,
  );
  return rows.flat();
}
