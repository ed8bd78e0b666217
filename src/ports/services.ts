import type { AudioOutput } from './audioOutput';
import type { Keyboard } from './keyboard';
import type { KeyValueStorage } from './storage';
import type { Ticker } from './ticker';

/** Everything that an entry point hands to the app. */
export interface Services {
  audio: AudioOutput;
  ticker: Ticker;
  storage: KeyValueStorage;
  /** Null on platforms without app-wide key events. */
  keyboard: Keyboard | null;
}
