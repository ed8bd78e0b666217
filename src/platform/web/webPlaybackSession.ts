// PLACEHOLDER
import type { PlaybackSession } from '../../ports/playbackSession';

export function createWebPlaybackSession(): PlaybackSession | null {
  return null;
}
