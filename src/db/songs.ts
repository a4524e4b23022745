import { and, count, desc, eq, inArray, isNull, max, ne, notExists, or, sql } from 'drizzle-orm';
import type { TakeKind } from '@/constants/vocabulary';
import { sameTextKey, searchKey, tidyLine, tidyParagraphs } from '@/utils/text';
import type { Sql } from './database';
import { listOf } from './list';
import { songs, takes } from './schema';
import { takeMatches, type TakeSearch, titleMatches } from './search';

export interface SongTitle {
  id: string;
  title: string;
}

export interface SongSuggestion extends SongTitle {
  /** The kind of its latest take. */
  lastKind: TakeKind | null;
}

export interface Song extends SongSuggestion {
  takeCount: number;
  lyrics: string;
}

export interface SongCount {
  /** Both null for the takes without a song. */
  id: string | null;
  title: string | null;
  /** Its takes that match the search, and all of them. */
  takeCount: number;
  totalCount: number;
}

const TITLE = { id: songs.id, title: songs.title };
// Tables are named in full: Drizzle leaves them out in a query without a join.
const lastKind = sql<TakeKind | null>`(
  select kind from takes latest where latest.songId = songs.id
  order by latest.localDay desc, latest.recordedAtMs desc limit 1)`;
const totalCount = sql<number>`(select count(*) from takes every where every.songId is songs.id)`;
const SONG = { ...TITLE, lastKind, takeCount: totalCount, lyrics: songs.lyrics };

const titleColumns = (title: string) => ({
  title: tidyLine(title),
  titleKey: sameTextKey(title),
  titleSearch: searchKey(title),
});

export const findSong = (db: Sql, id: string): Promise<Song | undefined> =>
  db.select(SONG).from(songs).where(eq(songs.id, id)).get();

/** The very same spelling comes first, because an older journal may hold two songs that now count as one. */
export function findSongByTitle(db: Sql, title: string): Promise<Song | undefined> {
  const exact = eq(songs.title, tidyLine(title));
  return db
    .select(SONG)
    .from(songs)
    .where(or(exact, eq(songs.titleKey, sameTextKey(title))))
    .orderBy(desc(exact))
    .get();
}

export async function insertSong(db: Sql, { id, title }: SongTitle): Promise<void> {
  await db.insert(songs).values({ id, ...titleColumns(title), createdAt: new Date().toISOString() });
}

export async function retitleSong(db: Sql, { id, title }: SongTitle): Promise<void> {
  await db
    .update(songs)
    .set(titleColumns(title))
    .where(and(eq(songs.id, id), ne(songs.title, tidyLine(title))));
}

export async function setLyrics(db: Sql, id: string, lyrics: string): Promise<void> {
  await db
    .update(songs)
    .set({ lyrics: tidyParagraphs(lyrics) })
    .where(eq(songs.id, id));
}

export async function deleteSong(db: Sql, id: string): Promise<void> {
  await db.delete(songs).where(eq(songs.id, id));
}

/** Deletes those of the songs that are left with neither takes nor lyrics. */
export async function dropIfEmpty(db: Sql, ids: (string | null)[]): Promise<void> {
  const unsung = notExists(db.select({ id: takes.id }).from(takes).where(eq(takes.songId, songs.id)));
  await db.delete(songs).where(and(inArray(songs.id, listOf(ids)), unsung, eq(songs.lyrics, '')));
}

/** The songs whose title or takes match, then the unlabeled takes if any do. */
export async function countTakesBySong(db: Sql, search: TakeSearch): Promise<SongCount[]> {
  const counts = { ...TITLE, takeCount: count(takes.id), totalCount };
  const labeled = await db
    .select(counts)
    .from(songs)
    .leftJoin(takes, eq(takes.songId, songs.id))
    .where(takeMatches(search))
    .groupBy(songs.id);
  const unlabeled = await db
    .select(counts)
    .from(takes)
    .leftJoin(songs, eq(takes.songId, songs.id))
    .where(and(isNull(takes.songId), takeMatches(search)))
    .groupBy(takes.songId);
  return [...labeled, ...unlabeled];
}

/** The most recently sung first. */
export const suggestSongs = (db: Sql, typed: string, limit: number): Promise<SongSuggestion[]> =>
  db
    .select({ ...TITLE, lastKind })
    .from(songs)
    .leftJoin(takes, eq(takes.songId, songs.id))
    .where(titleMatches(typed))
    .groupBy(songs.id)
    .orderBy(desc(eq(songs.titleKey, sameTextKey(typed))), desc(max(takes.recordedAtMs)))
    .limit(limit);
