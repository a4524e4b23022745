import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { Stretch } from '@/audio/waveform';
import type { Take } from '@/db/takes';
import type { WarmUpPlan } from '@/rules/warmUp';
import type { Playback } from '@/services/playback/playback';
import {
  createDraftPlayback,
  createTakePlayback,
  type PlayableTake,
  readStretchPeaks,
} from '@/services/playback/takePlayback';
import { createWarmUpPlayback } from '@/services/playback/warmUpPlayback';
import { useJournal } from './journal';

/** Keeps the sound loaded while the screen exists, and silent while it is out of sight. */
function useOpened(playback: Playback): Playback {
  useEffect(() => playback.open(), [playback]);
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  return playback;
}

export function useTakePlayback({ id, filePath }: PlayableTake): Playback {
  const journal = useJournal();
  return useOpened(
    useMemo(() => createTakePlayback(journal, journal.archive, { id, filePath }), [journal, id, filePath]),
  );
}

/** The outline of a stretch of a take: the stored one for all of it, else read from the file. Null meanwhile. */
export function usePeaks(
  { filePath, peaks, durationMs }: Pick<Take, 'filePath' | 'peaks' | 'durationMs'>,
  stretch: Stretch,
): string | null {
  const journal = useJournal();
  const whole = stretch.spanMs >= durationMs;
  const { data } = useQuery({
    queryKey: ['peaks', filePath, stretch],
    queryFn: ({ signal }) => readStretchPeaks(journal, filePath, stretch, signal),
    enabled: !whole,
  });
  return whole ? peaks : (data ?? null);
}

/** `findFile` must be stable. It resolves to the name of the unsaved take's file, once that is whole. */
export function useDraftPlayback(findFile: () => Promise<string>): Playback {
  const journal = useJournal();
  return useOpened(useMemo(() => createDraftPlayback(journal, findFile), [journal, findFile]));
}

/** `plan` and `onEnded` must be stable: a new one renders the tones again. */
export function useWarmUpPlayback(plan: WarmUpPlan, onEnded?: () => void): Playback {
  const journal = useJournal();
  return useOpened(useMemo(() => createWarmUpPlayback(journal, plan, onEnded), [journal, plan, onEnded]));
}
