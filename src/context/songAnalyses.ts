import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { SongAnalyses, SongRun } from '@/services/studio/songStudio';
import { warnAndCarryOn } from '@/utils/errors';
import { useStudio } from './analysis';
import { useLive } from './liveQuery';

export const useSongAnalyses = (songId: string): UseQueryResult<SongAnalyses> =>
  useLive(['songAnalyses', songId], ({ studio }) => studio.songs.analyses(songId));

/** Brings an older engine's results up to date, one after another, while the screen is in view. */
export function useSongUpdate(songId: string, needed: boolean): void {
  const { songs } = useStudio();
  useFocusEffect(
    useCallback(() => {
      if (!needed) return;
      const controller = new AbortController();
      songs.update(songId, controller.signal).catch(warnAndCarryOn('updating a song’s analyses'));
      return () => controller.abort();
    }, [songs, songId, needed]),
  );
}

/** While the song's remaining takes are being analyzed. `share` is of them all, from 0 to 1. */
export function useSongRun(songId: string): (SongRun & { share: number }) | undefined {
  const { songs, progress } = useStudio();
  const run = useStore(songs.runs, (runs) => runs[songId]);
  const ofTake = useStore(progress, (shares) => run && shares[run.takeId]) ?? 0;
  return run && { ...run, share: (run.index + ofTake) / run.count };
}
