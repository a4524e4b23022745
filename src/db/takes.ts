import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { searchKey, tidyParagraphs } from '@/utils/text';
import type { Sql } from './database';
import { songs, takes } from './schema';
import { matching } from './search';

type StoredTake = typeof takes.$inferSelect;
export type Take = StoredTake & { title: string | null };
export type StoredLabel = Pick<StoredTake, 'songId' | 'kind' | 'note'>;
type NewTake = StoredLabel & Pick<StoredTake, 'id' | 'filePath' | 'durationMs' | 'recordedAt' | 'localDay'>;

export interface TakeFilter {
  query?: string;
  /** Null selects the unlabeled takes. */
  songId?: string | null;
}

const selectTakes = (db: Sql) =>
  db
    .select({ ...getTableColumns(takes), title: songs.title })
    .from(takes)
    .leftJoin(songs, eq(takes.songId, songs.id));

const labelColumns = ({ songId, kind, note }: StoredLabel) => ({
  songId,
  kind,
  note: tidyParagraphs(note),
  noteSearch: searchKey(note),
});

export const withId = (id: string): SQL => eq(takes.id, id);
export const ofSong = (songId: string | null): SQL =>
  songId === null ? isNull(takes.songId) : eq(takes.songId, songId);

export const findTake = (db: Sql, id: string): Promise<Take | undefined> =>
  selectTakes(db).where(withId(id)).get();

/** Newest first, starting after the last take of the page before. */
export const pageOfTakes = (db: Sql, filter: TakeFilter, limit: number, after?: Take): Promise<Take[]> =>
  selectTakes(db)
    .where(
      and(
        filter.songId === undefined ? undefined : ofSong(filter.songId),
        matching(filter.query ?? '', songs.titleSearch, takes.noteSearch),
        after &&
          sql`(${takes.localDay}, ${takes.recordedAtMs}, ${takes.id}) < (${after.localDay}, ${after.recordedAtMs}, ${after.id})`,
      ),
    )
    .orderBy(desc(takes.localDay), desc(takes.recordedAtMs), desc(takes.id))
    .limit(limit);

export async function daysWithTakes(db: Sql): Promise<string[]> {
  const rows = await db.selectDistinct({ day: takes.localDay }).from(takes);
  return rows.map(({ day }) => day);
}

export async function takesWithoutWaveform(db: Sql): Promise<string[]> {
  const rows = await db.select({ id: takes.id }).from(takes).where(isNull(takes.peaks));
  return rows.map(({ id }) => id);
}

export async function insertTake(db: Sql, take: NewTake): Promise<void> {
  await db
    .insert(takes)
    .values({ ...take, ...labelColumns(take), recordedAtMs: Date.parse(take.recordedAt) });
}

export async function updateTake(db: Sql, id: string, change: Partial<StoredTake>): Promise<void> {
  await db.update(takes).set(change).where(withId(id));
}

export const relabelTake = (db: Sql, id: string, label: StoredLabel): Promise<void> =>
  updateTake(db, id, labelColumns(label));

export async function countListen(db: Sql, id: string): Promise<void> {
  await db
    .update(takes)
    .set({ listenCount: sql`${takes.listenCount} + 1` })
    .where(withId(id));
}
