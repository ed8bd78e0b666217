import { copyResponse } from 'workbox-core';
import type { PrecacheController } from 'workbox-precaching';
import { openDownloadChannel, type DownloadReport } from '../../src/platform/web/downloadChannel';

/** Hides the round trips, and keeps few bytes ahead of a sample that the player requests. */
const CONCURRENT_REQUEST_COUNT = 8;
const REQUEST_TIMEOUT_MS = 60_000;

/** Replaces `PrecacheController.install`, which fetches one file at a time and reports no progress. */
export async function downloadMissingFiles(precache: PrecacheController): Promise<void> {
  const cache = await caches.open(precache.strategy.cacheName);
  const storedKeys = new Set((await cache.keys()).map(({ url }) => url));
  const files = [...precache.getURLsToCacheKeys()];
  const queue = files.filter(([, cacheKey]) => !storedKeys.has(cacheKey));
  const channel = openDownloadChannel();
  let storedCount = files.length - queue.length;
  let percent = -1;

  function reportProgress(): void {
    const currentPercent = Math.floor((100 * storedCount) / files.length);
    if (currentPercent === percent) return;
    percent = currentPercent;
    channel.postMessage({ percent, isStorageFull: false } satisfies DownloadReport);
  }

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const [url, cacheKey] = queue.shift()!;
      await cache.put(cacheKey, await fetchFile(url, precache.getIntegrityForCacheKey(cacheKey)));
      storedCount++;
      reportProgress();
    }
  }

  reportProgress();
  try {
    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
  } catch (error) {
    queue.length = 0;
    const isStorageFull = (error as Error).name === 'QuotaExceededError';
    channel.postMessage({ percent, isStorageFull } satisfies DownloadReport);
    throw error;
  }
}

async function fetchFile(url: string, integrity: string | undefined): Promise<Response> {
  const response = await fetch(url, {
    integrity,
    // The HTTP cache may hold another version's file, and would store each sample a second time.
    cache: 'no-store',
    priority: 'low',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  // Some hosts redirect index.html, and a browser rejects a redirected response to a navigation.
  return response.redirected ? copyResponse(response) : response;
}
