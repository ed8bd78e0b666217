import type { KeyValueStorage } from '../../ports/storage';
import { createMmkvStorage, STORAGE_ID } from '../mmkvStorage';

/** In a browser, MMKV stores each key in `localStorage` with this prefix. */
const KEY_PREFIX = `${STORAGE_ID}\\`;

export function createWebStorage(): KeyValueStorage {
  return {
    ...createMmkvStorage(),
    isPersistent: canAccessLocalStorage(),
    addExternalChangeListener(listener) {
      window.addEventListener('storage', ({ key }) => {
        if (key?.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
      });
    },
  };
}

/** Where site data is blocked the getter throws, and MMKV silently falls back to memory. */
function canAccessLocalStorage(): boolean {
  try {
    return window.localStorage !== null;
  } catch {
    return false;
  }
}
