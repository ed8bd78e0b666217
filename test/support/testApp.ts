import { ScriptedMidi } from '../../dev/midi/scriptedMidi';
import type { Services } from '../../src/ports/services';
import type { ShareLinks } from '../../src/ports/shareLinks';
import type { KeyValueStorage } from '../../src/ports/storage';
import { encodeRecord } from '../../src/state/storage/recordFormat';
import { createAppStore } from '../../src/state/store';
import { MemoryFiles } from './memoryFiles';
import { SimulatedOutput } from './simulatedOutput';

export const INERT_SHARE_LINKS: ShareLinks = {
  baseUrl: 'https://example.com/',
  sendLink: null,
  copyLink: async () => {},
  addLinkListener: () => () => {},
  dismissLink: () => {},
};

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
export function createTestApp(storage = new MemoryStorage(), services: Partial<Services> = {}) {
  const output = (services.audio as SimulatedOutput | undefined) ?? new SimulatedOutput();
  const midi = new ScriptedMidi();
  const files = new MemoryFiles();
  const { store, playhead } = createAppStore({
    audio: output,
    ticker: output,
    storage,
    midi,
    files,
    shareLinks: INERT_SHARE_LINKS,
    renderSupport: {
      loadSample: (path) => output.loadSample(path),
      yieldToEventLoop: async () => {},
    },
    languageTags: ['en'],
    playbackSession: null,
    audioRouting: null,
    link: null,
    keyboard: null,
    offlineCache: null,
    crashReporter: null,
    ...services,
  });
  return { store, playhead, output, storage, midi, files };
}
