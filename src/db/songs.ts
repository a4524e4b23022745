import { and, count, desc, eq, isNull, max, sql } from 'drizzle-orm';
import type { TakeKind } from '@/constants/vocabulary';
import { sameTextKey, searchKey, tidyLine, tidyParagraphs } from '@/utils/text';
import type { Sql } from './database';
import { songs, takes } from './schema';
import { matching } from './search';

export interface SongTitle {
  id: string;
  title: string;
}

export interface SongSuggestion extends SongTitle {
  /** The kind of its latest take. */
  lastKind: TakeKind | null;
}

export interface Song extends SongSuggestion {
  lyrics: string;
}

export interface SongCount {
  /** Both null for the takes without a song. */
  id: string | null;
  title: string | null;
  takeCount: number;
}

const TITLE = { id: songs.id, title: songs.title };
// Tables are named in full: Drizzle leaves them out in a query without a join.
const lastKind = sql<TakeKind | null>`(
  select kind from takes latest where latest.songId = songs.id
  order by latest.localDay desc, latest.recordedAtMs desc limit 1)`;
const SONG = { ...TITLE, lastKind, lyrics: songs.lyrics };

const titleColumns = (title: string) => ({
  title: tidyLine(title),
  titleKey: sameTextKey(title),
  titleSearch: searchKey(title),
});

export const findSong = (db: Sql, id: string): Promise<Song | undefined> =>
  db.select(SONG).from(songs).where(eq(songs.id, id)).get();

export const findSongByTitle = (db: Sql, title: string): Promise<Song | undefined> =>
  db
    .select(SONG)
    .from(songs)
    .where(eq(songs.titleKey, sameTextKey(title)))
    .get();

export async function insertSong(db: Sql, { id, title }: SongTitle): Promise<void> {
  await db.insert(songs).values({ id, ...titleColumns(title), createdAt: new Date().toISOString() });
}

export async function retitleSong(db: Sql, { id, title }: SongTitle): Promise<void> {
  await db.update(songs).set(titleColumns(title)).where(eq(songs.id, id));
}

export async function setLyrics(db: Sql, id: string, lyrics: string): Promise<void> {
  await db
    .update(songs)
    .set({ lyrics: tidyParagraphs(lyrics) })
    .where(eq(songs.id, id));
}

/** Its takes become unlabeled. */
export async function deleteSong(db: Sql, id: string): Promise<void> {
  await db.delete(songs).where(eq(songs.id, id));
}

/** The songs that match, each with the number of its takes that do. */
export async function countTakesBySong(db: Sql, query: string): Promise<SongCount[]> {
  const labeled = await db
    .select({ ...TITLE, takeCount: count(takes.id) })
    .from(songs)
    .leftJoin(takes, eq(takes.songId, songs.id))
    .where(matching(query, songs.titleSearch, takes.noteSearch))
    .groupBy(songs.id);
  const [{ takeCount }] = await db
    .select({ takeCount: count() })
    .from(takes)
    .where(and(isNull(takes.songId), matching(query, takes.noteSearch)));
  return takeCount ? [...labeled, { id: null, title: null, takeCount }] : labeled;
}

/** The most recently sung first. */
export const suggestSongs = (db: Sql, typed: string, limit: number): Promise<SongSuggestion[]> =>
  db
    .select({ ...TITLE, lastKind })
    .from(songs)
    .leftJoin(takes, eq(takes.songId, songs.id))
    .where(matching(typed, songs.titleSearch))
    .groupBy(songs.id)
    .orderBy(desc(eq(songs.titleKey, sameTextKey(typed))), desc(max(takes.recordedAtMs)))
    .limit(limit);
