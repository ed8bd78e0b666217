import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../ports/storage';

/** Part of the stored format. */
export const STORAGE_ID = 'brazilian-drum-machine';

export function createMmkvStorage(id: string = STORAGE_ID): KeyValueStorage {
  const mmkv = createMMKV({ id });
  return {
    isPersistent: true,
    getAllKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
  };
}
