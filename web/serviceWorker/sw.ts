/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { downloadMissingFiles } from './downloadMissingFiles';

declare const self: ServiceWorkerGlobalScope;

// All versions share one cache, keyed by URL and content hash. Each serves only its own keys.
const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);
registerRoute(new PrecacheRoute(precache, { ignoreURLParametersMatching: [/.*/] }));
// Without this, the page of the first visit would need a reload to work offline.
clientsClaim();

self.addEventListener('install', (event) => event.waitUntil(downloadMissingFiles(precache)));

self.addEventListener('activate', (event) => {
  // This deletes the files of all other versions, which a newer one may be downloading.
  if (!self.registration.installing) void precache.activate(event);
});

self.addEventListener('message', (event) => {
  if (event.data === 'activate') event.waitUntil(activateForSoleWindow(event.ports[0]!));
});

/** Activation replaces the files of every open window, and another window may be playing. */
async function activateForSoleWindow(replyPort: MessagePort): Promise<void> {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const appWindows = windows.filter(({ url }) => url.startsWith(self.registration.scope));
  if (appWindows.length > 1) replyPort.postMessage('refused');
  else void self.skipWaiting();
}
