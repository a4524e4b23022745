/**
 * localStorage reaches the disk seconds late, so killing the browser can bring a removed value back. Each removal
 * therefore leaves an empty file, and a value counts only if it was set after the last of those.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { opfsFolder } from '@/device/files/files.web';
import type { KeyValueStore } from '@/device/types';

const removals = opfsFolder('removals');

const timesRemoved = async (key: string): Promise<number> =>
  (await removals.names()).filter((name) => name.startsWith(`${key}.`)).length;

const stampOf = (key: string): string => `${key}.removals`;

export const keyValue: KeyValueStore = {
  async getItem(key) {
    const stale = Number(await AsyncStorage.getItem(stampOf(key))) < (await timesRemoved(key));
    if (stale) await AsyncStorage.removeItem(key);
    return AsyncStorage.getItem(key);
  },
  async setItem(key, value) {
    const count = await timesRemoved(key);
    await AsyncStorage.setItem(key, value);
    if (count > 0) await AsyncStorage.setItem(stampOf(key), String(count));
  },
  async removeItem(key) {
    await removals.put(`${key}.${await timesRemoved(key)}`, new Uint8Array());
    await AsyncStorage.multiRemove([key, stampOf(key)]);
  },
};
