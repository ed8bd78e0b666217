import type { PlaybackSession } from '../../ports/playbackSession';

/** Returns null where the browser has no wake lock, as on a page served over plain HTTP. */
export function createWebPlaybackSession(): PlaybackSession | null {
  if (!('wakeLock' in navigator)) return null;
  let isScreenAwake = false;
  let lockRequest: Promise<WakeLockSentinel | null> | null = null;

  function updateLock(): void {
    void lockRequest?.then((lock) => lock?.release());
    // The browser refuses the lock to a hidden page and in battery saver mode.
    lockRequest = isScreenAwake ? navigator.wakeLock.request('screen').catch(() => null) : null;
  }

  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', updateLock);
  return {
    setScreenAwake(isAwake) {
      isScreenAwake = isAwake;
      updateLock();
    },
  };
}
