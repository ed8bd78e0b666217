import type { Ticker } from '../../ports/ticker';
import type { Spec as BackgroundPlaybackModule } from './specs/NativeBackgroundPlayback';

export function createPhoneTicker(backgroundModule: BackgroundPlaybackModule | null): Ticker {
  return {
    getHostTimeMs: () => performance.now(),
    startTicking: backgroundModule ? createNativeInterval(backgroundModule) : startInterval,
  };
}

function startInterval(callback: () => void, intervalMs: number): () => void {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/**
 * Android runs JavaScript timers on display frames, which some vendors stop in the background even
 * during a headless task.
 */
function createNativeInterval(backgroundModule: BackgroundPlaybackModule): Ticker['startTicking'] {
  const callbacksByTickerId = new Map<number, () => void>();
  let nextTickerId = 0;
  backgroundModule.onTick((tickerId) => callbacksByTickerId.get(tickerId)?.());

  return (callback, intervalMs) => {
    const tickerId = nextTickerId++;
    callbacksByTickerId.set(tickerId, callback);
    backgroundModule.startTicker(tickerId, intervalMs);
    return () => {
      callbacksByTickerId.delete(tickerId);
      backgroundModule.stopTicker(tickerId);
    };
  };
}
