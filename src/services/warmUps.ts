import { EXERCISES } from '@/constants/exercises';
import type { KeyValueStore } from '@/device/types';
import type { WarmUpRequest } from '@/rules/warmUp';
import { loadStored } from './storedValue';

/** The start note, top note and tempo that the singer last chose for each exercise. */
export interface WarmUps {
  /** Null for an unknown exercise. */
  recall(exerciseId: string | undefined): WarmUpRequest | null;
  remember(request: WarmUpRequest): Promise<void>;
  reset(): Promise<void>;
}

export async function loadWarmUps(keyValue: KeyValueStore): Promise<WarmUps> {
  const { state, update, reset } = await loadStored(keyValue, 'warmUps');
  return {
    recall(exerciseId) {
      const exercise = EXERCISES.find(({ id }) => id === exerciseId);
      return exercise ? { exercise, ...state.getState()[exercise.id] } : null;
    },
    remember: ({ exercise, ...settings }) => update((all) => ({ ...all, [exercise.id]: settings })),
    reset,
  };
}
