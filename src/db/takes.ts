import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { numberAmong } from '@/rules/takeNumber';
import { searchKey, tidyParagraphs } from '@/utils/text';
import type { Sql } from './database';
import { songs, takes } from './schema';
import { matching } from './search';

type StoredTake = typeof takes.$inferSelect;
export type Take = StoredTake & { title: string | null };
export type StoredLabel = Pick<StoredTake, 'songId' | 'kind' | 'note'> & { starred?: boolean };
type NewTake = StoredLabel &
  Pick<typeof takes.$inferInsert, 'id' | 'filePath' | 'durationMs' | 'recordedAt' | 'localDay' | 'savedDay'>;

/** The ids of the takes of the same song that were sung just before and just after one. */
export interface Neighbours {
  before: string | null;
  after: string | null;
}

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

const labelColumns = ({ songId, kind, note, starred }: StoredLabel) => ({
  songId,
  kind,
  starred,
  note: tidyParagraphs(note),
  noteSearch: searchKey(note),
});

export const withId = (id: string): SQL => eq(takes.id, id);
export const ofSong = (songId: string | null): SQL =>
  songId === null ? isNull(takes.songId) : eq(takes.songId, songId);

const IN_TIME = [takes.localDay, takes.recordedAtMs, takes.id];

const sung = (relation: '<' | '>', take: Take): SQL =>
  sql`${IN_TIME} ${sql.raw(relation)} ${[take.localDay, take.recordedAtMs, take.id]}`;

export const findTake = (db: Sql, id: string): Promise<Take | undefined> =>
  selectTakes(db).where(withId(id)).get();

/** Newest first, starting after the last take of the page before. */
export const pageOfTakes = (db: Sql, filter: TakeFilter, limit: number, after?: Take): Promise<Take[]> =>
  selectTakes(db)
    .where(
      and(
        filter.songId === undefined ? undefined : ofSong(filter.songId),
        matching(filter.query ?? '', songs.titleSearch, takes.noteSearch),
        after && sung('<', after),
      ),
    )
    .orderBy(...IN_TIME.map(desc))
    .limit(limit);

export async function findNeighbours(db: Sql, take: Take): Promise<Neighbours> {
  const [before] = await pageOfTakes(db, { songId: take.songId }, 1, take);
  const [after] = await selectTakes(db)
    .where(and(ofSong(take.songId), sung('>', take)))
    .orderBy(...IN_TIME)
    .limit(1);
  return { before: before?.id ?? null, after: after?.id ?? null };
}

export async function daysWithTakes(db: Sql): Promise<string[]> {
  const rows = await db.selectDistinct({ day: takes.localDay }).from(takes);
  return rows.map(({ day }) => day);
}

export async function takesWithoutWaveform(db: Sql): Promise<string[]> {
  const rows = await db.select({ id: takes.id }).from(takes).where(isNull(takes.peaks));
  return rows.map(({ id }) => id);
}

/** The number that a take gets on joining a song. */
async function numberIn(
  db: Sql,
  songId: string | null,
  take: Pick<NewTake, 'localDay' | 'recordedAt'>,
): Promise<number> {
  const others = await db
    .select({ number: takes.number, recordedAtMs: takes.recordedAtMs })
    .from(takes)
    .where(and(ofSong(songId), eq(takes.localDay, take.localDay)));
  return numberAmong(others, Date.parse(take.recordedAt));
}

export async function insertTake(db: Sql, take: NewTake): Promise<void> {
  const number = await numberIn(db, take.songId, take);
  await db
    .insert(takes)
    .values({ ...take, ...labelColumns(take), number, recordedAtMs: Date.parse(take.recordedAt) });
}

export async function updateTake(db: Sql, id: string, change: Partial<StoredTake>): Promise<void> {
  await db.update(takes).set(change).where(withId(id));
}

export async function relabelTake(db: Sql, take: Take, label: StoredLabel): Promise<void> {
  const number = label.songId === take.songId ? take.number : await numberIn(db, label.songId, take);
  await updateTake(db, take.id, { ...labelColumns(label), number });
}

export async function countListen(db: Sql, id: string): Promise<void> {
  await db
    .update(takes)
    .set({ listenCount: sql`${takes.listenCount} + 1` })
    .where(withId(id));
}
