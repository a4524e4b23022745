import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Sql } from './database';
import { deletions, drafts, feedback, milestones, songs, takes, tallies, unreadableFiles } from './schema';

export async function markFiles(db: Sql, names: string[]): Promise<void> {
  await db.run(sql`insert or ignore into ${deletions} select value from json_each(${JSON.stringify(names)})`);
}

export async function markedFiles(db: Sql, limit: number): Promise<string[]> {
  const rows = await db.select().from(deletions).limit(limit);
  return rows.map(({ filePath }) => filePath);
}

export async function unmarkFiles(db: Sql, names: string[]): Promise<void> {
  await db.delete(deletions).where(inArray(deletions.filePath, names));
}

/** Deletes takes with their analyses, and marks their files. */
export async function deleteTakes(db: Sql, which: SQL): Promise<void> {
  const gone = await db.delete(takes).where(which).returning({ filePath: takes.filePath });
  await markFiles(
    db,
    gone.map(({ filePath }) => filePath),
  );
}

/** Empties every table but the marks themselves. */
export async function deleteAllRows(db: Sql): Promise<void> {
  await deleteTakes(db, sql`1`);
  for (const table of [songs, drafts, milestones, feedback, tallies, unreadableFiles]) await db.delete(table);
}
