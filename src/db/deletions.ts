import { inArray, sql } from 'drizzle-orm';
import type { Sql } from './database';
import { listOf } from './list';
import { deletions, drafts, feedback, milestones, songs, takes, tallies, unreadableFiles } from './schema';
import { dropIfEmpty } from './songs';

export async function trashFiles(db: Sql, names: string[]): Promise<void> {
  await db.run(sql`insert or ignore into ${deletions} select * from ${listOf(names)}`);
}

const pathsOf = (rows: { filePath: string }[]): string[] => rows.map(({ filePath }) => filePath);

export const filesInTrash = (db: Sql): Promise<string[]> => db.select().from(deletions).then(pathsOf);

export async function forgetFiles(db: Sql, names: string[]): Promise<void> {
  await db.delete(deletions).where(inArray(deletions.filePath, listOf(names)));
}

export const filesOfTakes = (db: Sql, ids: string[]): Promise<string[]> =>
  db
    .select({ filePath: takes.filePath })
    .from(takes)
    .where(inArray(takes.id, listOf(ids)))
    .then(pathsOf);

/** Deletes takes with their analyses, their marks and any song left empty, and puts their files in the trash. */
export async function deleteTakes(db: Sql, ids: string[]): Promise<void> {
  await trashFiles(db, await filesOfTakes(db, ids));
  const gone = await db
    .delete(takes)
    .where(inArray(takes.id, listOf(ids)))
    .returning({ songId: takes.songId });
  await dropIfEmpty(
    db,
    gone.map(({ songId }) => songId),
  );
}

/** Empties every table but the trash. */
export async function deleteAllRows(db: Sql): Promise<void> {
  for (const table of [takes, songs, drafts, milestones, feedback, tallies, unreadableFiles])
    await db.delete(table);
}
