import type { TransportState } from '../music/transport/status';

export const ERROR_SOURCES = ['screen', 'sheet', 'audio'] as const;

export interface ErrorTags {
  source: (typeof ERROR_SOURCES)[number];
  /** The id of a sound in the built-in catalog. */
  soundId?: string;
}

/** A change of the transport. It has no field that can hold a user's text. */
export interface TransportBreadcrumb {
  /** Milliseconds since the Unix epoch. */
  timeMs: number;
  state: TransportState | 'starting';
  bpm: number;
  isSong: boolean;
  isFollowing: boolean;
}

/** Both methods return at once, and neither throws. The reporter captures uncaught errors itself. */
export interface CrashReporter {
  reportError(error: unknown, tags: ErrorTags): void;
  addBreadcrumb(breadcrumb: TransportBreadcrumb): void;
}
