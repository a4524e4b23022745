import { eq } from 'drizzle-orm';
import { searchKey, tidyLine } from '@/utils/text';
import type { Sql } from './database';
import { marks } from './schema';

export type Mark = Omit<typeof marks.$inferSelect, 'textSearch'>;

const textColumns = (text: string): { text: string; textSearch: string } => ({
  text: tidyLine(text),
  textSearch: searchKey(text),
});

/** In the order in which they are heard. */
export const marksOfTake = (db: Sql, takeId: string): Promise<Mark[]> =>
  db.select().from(marks).where(eq(marks.takeId, takeId)).orderBy(marks.atMs);

export async function insertMarks(db: Sql, added: Mark[]): Promise<void> {
  if (added.length === 0) return;
  await db
    .insert(marks)
    .values(added.map((mark) => ({ ...mark, atMs: Math.round(mark.atMs), ...textColumns(mark.text) })));
}

export async function setMarkText(db: Sql, id: string, text: string): Promise<void> {
  await db.update(marks).set(textColumns(text)).where(eq(marks.id, id));
}

export async function deleteMark(db: Sql, id: string): Promise<void> {
  await db.delete(marks).where(eq(marks.id, id));
}
