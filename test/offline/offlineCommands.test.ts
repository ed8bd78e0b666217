import { describe, expect, test, vi } from 'vitest';
import type { OfflineStatus } from '../../src/ports/offlineCache';
import { applyUpdate } from '../../src/state/offline/offlineCommands';
import { recordsChanged } from '../../src/state/storage/recordsSlice';
import { togglePlayback } from '../../src/state/transport/transportCommands';
import { createRhythm } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp } from '../support/testApp';

function createApp() {
  const offlineCache = {
    start: vi.fn(),
    resumeDownload: vi.fn(),
    requestPersistence: vi.fn(),
    activateUpdate: vi.fn(async () => true),
    restartApp: vi.fn(),
  };
  const { store, storage } = createTestApp(undefined, { offlineCache });
  const report: (change: Partial<OfflineStatus>) => void = offlineCache.start.mock.calls[0][0];
  return {
    store,
    storage,
    offlineCache,
    report,
    finishDownload() {
      report({ state: 'downloading' });
      report({ state: 'ready' });
    },
    saveRhythm() {
      const value = createRhythm();
      store.dispatch(recordsChanged([{ collection: 'rhythms', id: value.id, value }]));
    },
    async togglePlayback() {
      store.dispatch(togglePlayback());
      await flushPromises();
    },
  };
}

describe('persistent storage', () => {
  test('is not requested by a launch alone', () => {
    const app = createApp();
    app.report({ state: 'ready' });
    expect(app.offlineCache.requestPersistence).not.toHaveBeenCalled();
  });

  test('is requested when the download finishes', () => {
    const app = createApp();
    app.finishDownload();
    expect(app.offlineCache.requestPersistence).toHaveBeenCalledOnce();
  });

  test('is requested once however many rhythms are saved', () => {
    const app = createApp();
    app.saveRhythm();
    app.saveRhythm();
    expect(app.offlineCache.requestPersistence).toHaveBeenCalledOnce();
  });

  test('is not requested until the music stops', async () => {
    const app = createApp();
    await app.togglePlayback();
    app.finishDownload();
    expect(app.offlineCache.requestPersistence).not.toHaveBeenCalled();
    await app.togglePlayback();
    expect(app.offlineCache.requestPersistence).toHaveBeenCalledOnce();
  });

  test.each<Partial<OfflineStatus>>([{ isPersistent: true }, { state: 'unavailable' }])(
    'is not requested with the status %j',
    (status) => {
      const app = createApp();
      app.report(status);
      app.saveRhythm();
      expect(app.offlineCache.requestPersistence).not.toHaveBeenCalled();
    },
  );
});

describe('an update', () => {
  test('is refused during playback', async () => {
    const app = createApp();
    await app.togglePlayback();
    await app.store.dispatch(applyUpdate());
    expect(app.offlineCache.activateUpdate).not.toHaveBeenCalled();
  });

  test('is refused while a change cannot be saved', async () => {
    const app = createApp();
    app.storage.isFull = true;
    app.saveRhythm();
    await app.store.dispatch(applyUpdate());
    expect(app.offlineCache.activateUpdate).not.toHaveBeenCalled();
  });

  test('does not restart the app when another window is open', async () => {
    const app = createApp();
    app.offlineCache.activateUpdate.mockResolvedValue(false);
    await app.store.dispatch(applyUpdate());
    expect(app.offlineCache.restartApp).not.toHaveBeenCalled();
  });

  test('delays the restart if playback starts during the activation', async () => {
    const app = createApp();
    const activation = app.store.dispatch(applyUpdate());
    await app.togglePlayback();
    await activation;
    expect(app.offlineCache.restartApp).not.toHaveBeenCalled();
    await app.togglePlayback();
    expect(app.offlineCache.restartApp).toHaveBeenCalledOnce();
  });
});
