import { Mutex } from 'async-mutex';
import { parse } from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/types';
import { logFailure } from '@/utils/errors';
import { FRESH, SHAPES, type Stored, type StoredKey } from './storedSchema';

export interface StoredValue<T> {
  state: StoreApi<T>;
  /** Changes take turns, and each shows in `state` only once it is stored. */
  update(change: (value: T) => T | Promise<T>): Promise<void>;
  reset(): Promise<void>;
}

function decode<Key extends StoredKey>(key: Key, json: string | null): Stored<Key> {
  try {
    return json === null ? FRESH[key] : parse(SHAPES[key], JSON.parse(json));
  } catch (error) {
    logFailure(`reading the stored value “${key}”`, error);
    return FRESH[key];
  }
}

/** A small JSON value under one key. One that is damaged starts afresh. */
export async function loadStored<Key extends StoredKey>(
  keyValue: KeyValueStore,
  key: Key,
): Promise<StoredValue<Stored<Key>>> {
  const json = await keyValue.getItem(key);
  const state = createStore(() => decode(key, json));
  const turns = new Mutex();

  return {
    state,
    update: (change) =>
      turns.runExclusive(async () => {
        const value = await change(state.getState());
        if (value === state.getState()) return;
        await (value === FRESH[key]
          ? keyValue.removeItem(key)
          : keyValue.setItem(key, JSON.stringify(value)));
        state.setState(value, true);
      }),
    reset: () =>
      turns.runExclusive(async () => {
        await keyValue.removeItem(key);
        state.setState(FRESH[key], true);
      }),
  };
}
