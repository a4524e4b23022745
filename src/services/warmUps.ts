import { EXERCISES } from '@/constants/exercises';
import type { KeyValueStore } from '@/device/types';
import { fitWarmUp, type WarmUpChoice } from '@/rules/warmUp';
import { loadStored } from './storedValue';

/** The start note, top note and tempo that the singer last chose for each exercise. */
export interface WarmUps {
  /** Null for an unknown exercise. */
  choiceFor(exerciseId: string | undefined): WarmUpChoice | null;
  remember(choice: WarmUpChoice): Promise<void>;
  reset(): Promise<void>;
}

export async function loadWarmUps(keyValue: KeyValueStore): Promise<WarmUps> {
  const { state, update, reset } = await loadStored(keyValue, 'warmUps');
  return {
    choiceFor(exerciseId) {
      const exercise = EXERCISES.find(({ id }) => id === exerciseId);
      return exercise ? fitWarmUp({ exercise, ...state.getState()[exercise.id] }) : null;
    },
    remember: ({ exercise, ...settings }) => update((all) => ({ ...all, [exercise.id]: settings })),
    reset,
  };
}
