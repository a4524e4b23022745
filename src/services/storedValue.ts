import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/types';

export interface StoredValue<T> {
  state: StoreApi<T>;
  /** Changes take turns, and each shows in `state` only once it is stored. */
  update(change: (value: T) => T | Promise<T>): Promise<void>;
  reset(): Promise<void>;
}

/** A small JSON value under one key. */
export async function loadStoredValue<T>(
  keyValue: KeyValueStore,
  key: string,
  initial: T,
): Promise<StoredValue<T>> {
  const stored = await keyValue.getItem(key);
  const state = createStore<T>(() => (stored === null ? initial : JSON.parse(stored)));
  const turns = new Mutex();

  const update: StoredValue<T>['update'] = (change) =>
    turns.runExclusive(async () => {
      const value = await change(state.getState());
      if (value === state.getState()) return;
      await (value === initial ? keyValue.removeItem(key) : keyValue.setItem(key, JSON.stringify(value)));
      state.setState(value, true);
    });

  return { state, update, reset: () => update(() => initial) };
}
