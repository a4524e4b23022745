/** AsyncStorage. */
import { lasting, native, storageStep } from './process';

export const keyValue = lasting(() => ({ items: new Map<string, string>() }));

export default {
  getItem: (key: string) => native(() => keyValue.items.get(key) ?? null),
  setItem: (key: string, value: string) =>
    native(() => {
      if (typeof value !== 'string') throw new Error(`The value for ${key} is not a string`);
      if (storageStep(`set ${key}`)) keyValue.items.set(key, value);
    }),
  removeItem: (key: string) =>
    native(() => void (storageStep(`remove ${key}`) && keyValue.items.delete(key))),
};
