import type { AudioOutput } from './audioOutput';
import type { AudioRouting } from './audioRouting';
import type { CrashReporter } from './crashReporter';
import type { FileAccess } from './files';
import type { Keyboard } from './keyboard';
import type { LinkSession } from './linkSession';
import type { MidiPort } from './midiPort';
import type { OfflineCache } from './offlineCache';
import type { PlaybackSession } from './playbackSession';
import type { RenderSupport } from './renderSupport';
import type { ShareLinks } from './shareLinks';
import type { KeyValueStorage } from './storage';
import type { Ticker } from './ticker';

/** Everything that an entry point hands to the app. Null is an ability that the platform lacks. */
export interface Services {
  audio: AudioOutput;
  ticker: Ticker;
  storage: KeyValueStorage;
  midi: MidiPort;
  files: FileAccess;
  shareLinks: ShareLinks;
  renderSupport: RenderSupport;
  /** The device's languages as BCP 47 tags, most preferred first. */
  languageTags: string[];
  playbackSession: PlaybackSession | null;
  audioRouting: AudioRouting | null;
  link: LinkSession | null;
  keyboard: Keyboard | null;
  offlineCache: OfflineCache | null;
  /** Null unless the build has a Sentry DSN. */
  crashReporter: CrashReporter | null;
}
