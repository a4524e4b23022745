import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import type { WarmUpPlan } from '@/rules/warmUp';
import type { Playback } from '@/services/playback/playback';
import { createDraftPlayback, createTakePlayback, type PlayableTake } from '@/services/playback/takePlayback';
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

export function useDraftPlayback(filePath: string): Playback {
  const journal = useJournal();
  return useOpened(useMemo(() => createDraftPlayback(journal, filePath), [journal, filePath]));
}

/** `plan` and `onEnded` must be stable: a new one renders the tones again. */
export function useWarmUpPlayback(plan: WarmUpPlan, onEnded?: () => void): Playback {
  const journal = useJournal();
  return useOpened(useMemo(() => createWarmUpPlayback(journal, plan, onEnded), [journal, plan, onEnded]));
}
