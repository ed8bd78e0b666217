import type { KeyValueStorage } from '../../src/ports/storage';
import { encodeRecord } from '../../src/state/storage/recordFormat';
import { createAppStore } from '../../src/state/store';
import { SimulatedOutput } from './simulatedOutput';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isPersistent = true;
  isFull = false;

  /** `records` maps storage keys to values, such as `{ 'settings/bpm': 90 }`. */
  constructor(records: Record<string, unknown> = {}) {
    for (const [key, value] of Object.entries(records)) this.set(key, encodeRecord(value));
  }

  getAllKeys() {
    return [...this.entries.keys()];
  }

  getString(key: string) {
    return this.entries.get(key);
  }

  set(key: string, value: string) {
    if (this.isFull) throw new Error('Storage quota exceeded');
    this.entries.set(key, value);
  }

  remove(key: string) {
    this.entries.delete(key);
  }
}

/** The app's real store and player. Passing the same `storage` again simulates a restart. */
export function createTestApp(storage = new MemoryStorage()) {
  const output = new SimulatedOutput();
  const { store, playhead } = createAppStore({
    audio: output,
    ticker: output,
    storage,
    keyboard: null,
  });
  return { store, playhead, output, storage };
}
