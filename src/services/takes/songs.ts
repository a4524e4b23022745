import * as songs from '@/db/songs';
import { lyricsProblem, refuse, titleProblem } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';

const SUGGESTIONS = 8;

export interface Songs {
  song(id: string): Promise<songs.Song | null>;
  songByTitle(title: string): Promise<songs.Song | null>;
  /** A to Z in the user's locale, then the unlabeled takes. */
  songs(query: string, starredOnly?: boolean): Promise<songs.SongCount[]>;
  suggestSongs(typed: string): Promise<songs.SongSuggestion[]>;
  renameSong(song: songs.SongTitle): Promise<void>;
  setLyrics(songId: string, lyrics: string): Promise<void>;
}

export function createSongs({ db }: ServiceDeps): Songs {
  return {
    song: async (id) => (await db.read((sql) => songs.findSong(sql, id))) ?? null,
    songByTitle: async (title) => (await db.read((sql) => songs.findSongByTitle(sql, title))) ?? null,
    async songs(query, starredOnly) {
      const found = await db.read((sql) => songs.countTakesBySong(sql, { query, starredOnly }));
      const { compare } = new Intl.Collator(undefined, { numeric: true });
      return found.sort((a, b) => (a.title === null ? 1 : b.title === null ? -1 : compare(a.title, b.title)));
    },
    suggestSongs: (typed) => db.read((sql) => songs.suggestSongs(sql, typed, SUGGESTIONS)),
    renameSong: (song) =>
      db.write(async (sql) => {
        refuse(titleProblem(song.title));
        const other = await songs.findSongByTitle(sql, song.title);
        if (other && other.id !== song.id)
          throw new Error(`You already have a song called “${other.title}”.`);
        await songs.retitleSong(sql, song);
      }),
    setLyrics: (id, lyrics) =>
      db.write(async (sql) => {
        refuse(lyricsProblem(lyrics));
        await songs.setLyrics(sql, id, lyrics);
        await songs.dropIfEmpty(sql, [id]);
      }),
  };
}
