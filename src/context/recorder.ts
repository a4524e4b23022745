import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { TakeKind } from '@/constants/vocabulary';
import type { Recorder } from '@/services/recording/recorder';
import type { RecorderState } from '@/services/recording/recorderState';
import type { TakeLabel } from '@/services/takes/label';
import { warnAndCarryOn } from '@/utils/errors';
import { useJournal } from './journal';
import { useStack } from './routes';

export const useRecorder = (): Recorder => useJournal().recorder;

/** One field, so that the meter's ten updates a second render only what shows them. */
export const useRecorderState = <Field extends keyof RecorderState>(field: Field): RecorderState[Field] =>
  useStore(useRecorder().state, (state) => state[field]);

/** Keeps checking what would block a take while the screen exists, and then saves an unfinished one under `label`. */
export function useRecorderVisit(label: TakeLabel): void {
  const { recorder, device } = useJournal();
  useEffect(() => {
    const check = (): void =>
      void recorder.check().catch(warnAndCarryOn('checking the microphone and free space'));
    check();
    const unwatch = device.system.onForeground(check);
    return () => {
      unwatch();
      void recorder.leave(label);
    };
  }, [recorder, device, label]);
}

/** The tap starts the take, and nothing in the route does, so a reload or Forward leaves the microphone off. */
export function useRecordAgain(): (songId: string | null, kind?: TakeKind) => Promise<void> {
  const { recorder } = useJournal();
  const stack = useStack();
  return (songId, kind) => {
    stack.navigate('Recorder', { songId: songId ?? undefined, kind });
    return recorder.record({ withTones: false });
  };
}

/** Null where the app can't open them, as in a browser. */
export const useOpenMicrophoneSettings = (): (() => Promise<void>) | null =>
  useJournal().device.microphone.openSettings;
