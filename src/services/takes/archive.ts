import { measurePeaks } from '@/audio/waveform';
import type { Sql } from '@/db/database';
import * as songs from '@/db/songs';
import * as takes from '@/db/takes';
import { deleteTakes } from '@/db/deletions';
import { lyricsProblem, refuse, titleProblem } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';
import type { Habit } from '@/services/habit';
import { warnAndCarryOn } from '@/utils/errors';
import { withTakeAudio } from './audioFile';
import { storedLabel, type TakeLabel } from './label';
import { emptyTrash } from './trash';

const SUGGESTIONS = 8;

/** The saved takes and their songs. */
export interface Archive {
  take(id: string): Promise<takes.Take | null>;
  takes(filter: takes.TakeFilter, limit: number, after?: takes.Take): Promise<takes.Take[]>;
  neighbours(take: takes.Take): Promise<takes.Neighbours>;
  song(id: string): Promise<songs.Song | null>;
  songByTitle(title: string): Promise<songs.Song | null>;
  /** A to Z in the user's locale, then the unlabeled takes. */
  songs(query: string): Promise<songs.SongCount[]>;
  suggestSongs(typed: string): Promise<songs.SongSuggestion[]>;
  relabel(takeId: string, label: TakeLabel): Promise<void>;
  starTake(takeId: string, starred: boolean): Promise<void>;
  renameSong(song: songs.SongTitle): Promise<void>;
  setLyrics(songId: string, lyrics: string): Promise<void>;
  markOpened(takeId: string): Promise<void>;
  countListen(takeId: string): Promise<void>;
  /** Measures and stores the take's waveform, unless it has one. */
  ensureWaveform(takeId: string): Promise<void>;
  deleteTake(id: string): Promise<void>;
  deleteSong(id: string, itsTakes: 'delete' | 'keep'): Promise<void>;
}

export function createArchive(deps: ServiceDeps, habit: Habit): Archive {
  const { db, device } = deps;
  const drawing = new Set<string>();
  const take: Archive['take'] = async (id) => (await db.read((sql) => takes.findTake(sql, id))) ?? null;

  async function remove(work: (sql: Sql) => Promise<void>): Promise<void> {
    // A take may be the only record of its practice day until the habit has caught up.
    await habit.catchUp();
    await db.write(work);
    await emptyTrash(deps).catch(warnAndCarryOn('removing deleted files'));
  }

  return {
    take,
    takes: (filter, limit, after) => db.read((sql) => takes.pageOfTakes(sql, filter, limit, after)),
    neighbours: (of) => db.read((sql) => takes.findNeighbours(sql, of)),
    song: async (id) => (await db.read((sql) => songs.findSong(sql, id))) ?? null,
    songByTitle: async (title) => (await db.read((sql) => songs.findSongByTitle(sql, title))) ?? null,
    async songs(query) {
      const found = await db.read((sql) => songs.countTakesBySong(sql, query));
      const { compare } = new Intl.Collator(undefined, { numeric: true });
      return found.sort((a, b) => (a.title === null ? 1 : b.title === null ? -1 : compare(a.title, b.title)));
    },
    suggestSongs: (typed) => db.read((sql) => songs.suggestSongs(sql, typed, SUGGESTIONS)),

    relabel: (takeId, label) =>
      db.write(async (sql) => {
        const found = await takes.findTake(sql, takeId);
        if (found) await takes.relabelTake(sql, found, await storedLabel(sql, label, device.system.newId));
      }),
    starTake: (id, starred) => db.write((sql) => takes.updateTake(sql, id, { starred })),
    async setLyrics(id, lyrics) {
      refuse(lyricsProblem(lyrics));
      await db.write((sql) => songs.setLyrics(sql, id, lyrics));
    },
    renameSong: (song) =>
      db.write(async (sql) => {
        refuse(titleProblem(song.title));
        const other = await songs.findSongByTitle(sql, song.title);
        if (other && other.id !== song.id)
          throw new Error(`You already have a song called “${other.title}”.`);
        await songs.retitleSong(sql, song);
      }),

    markOpened: (id) =>
      db.write((sql) => takes.updateTake(sql, id, { lastListenedAt: new Date().toISOString() })),
    async countListen(id) {
      await db.write((sql) => takes.countListen(sql, id));
      await habit.awardMilestones({ listens: 1 });
    },
    async ensureWaveform(id) {
      const found = await take(id);
      if (!found || found.peaks || drawing.has(id)) return;
      drawing.add(id);
      try {
        const peaks = await withTakeAudio(device.files.audio, found.filePath, measurePeaks);
        await db.write((sql) => takes.updateTake(sql, id, { peaks }));
      } finally {
        drawing.delete(id);
      }
    },

    deleteTake: (id) => remove((sql) => deleteTakes(sql, takes.withId(id))),
    deleteSong: (id, itsTakes) =>
      remove(async (sql) => {
        if (itsTakes === 'delete') await deleteTakes(sql, takes.ofSong(id));
        await songs.deleteSong(sql, id);
      }),
  };
}
