import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { TakeKind } from '@/constants/vocabulary';
import type { Song } from '@/db/songs';
import { readStretchPeaks } from '@/services/playback/takePlayback';
import { labelForSong } from '@/services/recording/labels';
import type { RecorderState } from '@/services/recording/recorderState';
import type { Recorder } from '@/services/recording/types';
import { warnAndCarryOn } from '@/utils/errors';
import { useJournal } from './journal';
import { useLive } from './liveQuery';
import { useStack } from './routes';

/** A screen with Record again readies the microphone once its own drawing and its player are done. */
const READY_AFTER_MS = 200;

const getReady = (recorder: Recorder): void =>
  void recorder.check().catch(warnAndCarryOn('checking the microphone and free space'));

export const useRecorder = (): Recorder => useJournal().recorder;

/** One field, so that the meter's ten updates a second render only what shows them. */
export const useRecorderState = <Field extends keyof RecorderState>(field: Field): RecorderState[Field] =>
  useStore(useRecorder().state, (state) => state[field]);

/** Keeps checking what would block a take while the screen exists. */
export function useRecorderVisit(): void {
  const { recorder, device } = useJournal();
  useEffect(() => {
    getReady(recorder);
    const unwatch = device.system.onForeground(() => getReady(recorder));
    return () => {
      unwatch();
      // A take under way outlasts the screen, which Android mounts again when a setting changes.
      if (recorder.state.getState().phase === 'idle') void recorder.leave();
    };
  }, [recorder, device]);
}

/** The song that the Recorder was opened for: by its id, or by the name of a warm-up. */
export const useSongToSing = (id?: string, title?: string): Song | null | undefined =>
  useLive(['song to sing', id, title], async ({ archive }) => {
    if (id) return archive.song(id);
    return title ? archive.songByTitle(title) : null;
  }).data;

/** The tap starts the take, and nothing in the route does, so a reload or Forward leaves the microphone off. */
export function useRecordAgain(): (songId: string | null, kind?: TakeKind) => Promise<void> {
  const { archive, recorder } = useJournal();
  const stack = useStack();
  useEffect(() => {
    const timer = setTimeout(() => getReady(recorder), READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [recorder]);
  return async (songId, kind) => {
    const song = songId ? await archive.song(songId) : null;
    // Before the screen, whose drawing would hold up the microphone.
    await recorder.record({ withTones: false, label: labelForSong(song, kind) });
    stack.navigate('Recorder', song ? { songId: song.id } : kind && { kind });
  };
}

/** The stopped take's outline. Null until it has been read. */
export function useDraftPeaks(): string | null {
  const journal = useJournal();
  const whole = { startMs: 0, spanMs: useRecorderState('elapsedMs') };
  const { data } = useQuery({
    queryKey: ['draft peaks'],
    queryFn: async ({ signal }) =>
      readStretchPeaks(journal, await journal.recorder.joinedFile(), whole, signal),
  });
  return data ?? null;
}

/** Leaves the Recorder, for the saved take if one is given. */
export function useRecorderExit(): (takeId?: string) => void {
  const stack = useStack();
  const idle = useRecorderState('phase') === 'idle';
  const [exit, setExit] = useState<{ takeId?: string }>();
  // In an effect, so that the sheet has stopped holding the screen.
  useEffect(() => {
    if (!exit || !idle) return;
    const { takeId } = exit;
    if (!takeId) return stack.goBack();
    const { key, routes } = stack.getState();
    const below = routes.at(-2);
    if (below?.name !== 'Take') return stack.replace('Take', { takeId });
    // Each round replaces the take that it began on, so one Back leaves them all.
    stack.dispatch({ ...StackActions.replace('Take', { takeId }), source: below.key, target: key });
    stack.goBack();
  }, [exit, idle, stack]);
  return (takeId) => setExit({ takeId });
}

/** Null where the app can't open them, as in a browser. */
export const useOpenMicrophoneSettings = (): (() => Promise<void>) | null =>
  useJournal().device.microphone.openSettings;
