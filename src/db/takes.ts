import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { numberAmong } from '@/rules/takeNumber';
import { searchKey, tidyParagraphs } from '@/utils/text';
import type { Sql } from './database';
import { songs, takes } from './schema';
import { firstMarkWith, takeMatches, type TakeSearch } from './search';

type StoredTake = typeof takes.$inferSelect;
export type Take = StoredTake & {
  title: string | null;
  /** In search results: the text of its first mark that holds a word of the query. */
  foundMark?: string | null;
  /** In search results: the part of its note or of that mark that matches. */
  excerpt?: string;
};
export type StoredLabel = Pick<StoredTake, 'songId' | 'kind' | 'note'> & { starred?: boolean };
type NewTake = StoredLabel &
  Pick<typeof takes.$inferInsert, 'id' | 'filePath' | 'durationMs' | 'recordedAt' | 'localDay' | 'savedDay'>;

/** The ids of the takes of the same song that were sung just before and just after one. */
export interface Neighbours {
  before: string | null;
  after: string | null;
}

export interface TakeFilter extends TakeSearch {
  /** Null selects the unlabeled takes. */
  songId?: string | null;
}

const selectTakes = (db: Sql, query = '') =>
  db
    .select({
      ...getTableColumns(takes),
      title: songs.title,
      ...(query && { foundMark: firstMarkWith(query) }),
    })
    .from(takes)
    .leftJoin(songs, eq(takes.songId, songs.id));

const labelColumns = ({ songId, kind, note, starred }: StoredLabel) => ({
  songId,
  kind,
  starred,
  note: tidyParagraphs(note),
  noteSearch: searchKey(note),
});

const withId = (id: string): SQL => eq(takes.id, id);
export const ofSong = (songId: string | null): SQL =>
  songId === null ? isNull(takes.songId) : eq(takes.songId, songId);

const IN_TIME = [takes.localDay, takes.recordedAtMs, takes.id];

const sung = (relation: '<' | '>', take: Take): SQL =>
  sql`${IN_TIME} ${sql.raw(relation)} ${[take.localDay, take.recordedAtMs, take.id]}`;

export const findTake = (db: Sql, id: string): Promise<Take | undefined> =>
  selectTakes(db).where(withId(id)).get();

/** Newest first, starting after the last take of the page before. */
export function pageOfTakes(db: Sql, filter: TakeFilter, limit: number, after?: Take): Promise<Take[]> {
  const inSong = filter.songId === undefined ? undefined : ofSong(filter.songId);
  return selectTakes(db, filter.query)
    .where(and(inSong, takeMatches(filter), after && sung('<', after)))
    .orderBy(...IN_TIME.map(desc))
    .limit(limit);
}

export async function takeIdsOfSong(db: Sql, songId: string): Promise<string[]> {
  const rows = await db.select({ id: takes.id }).from(takes).where(ofSong(songId));
  return rows.map(({ id }) => id);
}

export async function findNeighbours(db: Sql, take: Take): Promise<Neighbours> {
  const [before] = await pageOfTakes(db, { songId: take.songId }, 1, take);
  const [after] = await selectTakes(db)
    .where(and(ofSong(take.songId), sung('>', take)))
    .orderBy(...IN_TIME)
    .limit(1);
  return { before: before?.id ?? null, after: after?.id ?? null };
}

/** The days when a take was begun, or saved. */
export async function daysWithTakes(db: Sql): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select distinct localDay from ${takes} union select distinct savedDay from ${takes} where savedDay is not null`);
  return rows.flat();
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

/** Moves a song's takes to the unlabeled ones. Each day's follow those already there, in their old order. */
export async function unlabelTakes(db: Sql, songId: string): Promise<void> {
  await db.run(sql`
    with used as materialized (
      select localDay, max(number) as last from ${takes} where songId is null group by localDay)
    update ${takes}
    set songId = null, number = number + coalesce((select last from used where localDay = ${takes.localDay}), 0)
    where songId = ${songId}`);
}

export async function countListen(db: Sql, id: string): Promise<void> {
  await db
    .update(takes)
    .set({ listenCount: sql`${takes.listenCount} + 1` })
    .where(withId(id));
}
