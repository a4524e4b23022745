import type { UseQueryResult } from '@tanstack/react-query';
import type { TakeSearch } from '@/db/search';
import type { Song, SongCount, SongSuggestion } from '@/db/songs';
import { useLive } from './liveQuery';

/** Null once the song is gone. */
export const useSong = (id: string): UseQueryResult<Song | null> =>
  useLive(['song', id], ({ archive }) => archive.song(id));

export const useSongs = ({ query = '', starredOnly }: TakeSearch): UseQueryResult<SongCount[]> =>
  useLive(['songs', query, starredOnly], ({ archive }) => archive.songs(query, starredOnly));

export const useSongSuggestions = (typed: string): UseQueryResult<SongSuggestion[]> =>
  useLive(['suggestions', typed], ({ archive }) => archive.suggestSongs(typed));
