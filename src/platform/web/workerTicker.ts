import type { Ticker } from '../../ports/ticker';

/** Ticks come from a worker, because browsers slow the timers of a hidden page. */
export function createWorkerTicker(): Ticker {
  const worker = new Worker(new URL('./tickWorker.ts', import.meta.url), { type: 'module' });
  return {
    getHostTimeMs: () => performance.now(),
    startTicking(callback, intervalMs) {
      worker.addEventListener('message', callback);
      worker.postMessage(intervalMs);
      return () => {
        worker.removeEventListener('message', callback);
        worker.postMessage(null);
      };
    },
  };
}
