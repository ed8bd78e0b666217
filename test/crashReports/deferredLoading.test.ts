import { expect, vi } from 'vitest';
import {
  createDeferredReporter,
  createWebCrashReporter,
} from '../../src/platform/web/webCrashReporter';
import { sendReports, test } from './sentrySupport';

function dispatchPageEvent(page: EventTarget, type: string, fields = {}) {
  page.dispatchEvent(Object.assign(new Event(type), fields));
}

test('a build without a DSN has no reporter', () => {
  expect(createWebCrashReporter()).toBeNull();
});

test('playback alone does not load the SDK at once', ({ startSentry }) => {
  const loadSentry = vi.fn(async () => startSentry());
  createDeferredReporter(new EventTarget(), loadSentry).addBreadcrumb({
    timeMs: Date.now(),
    state: 'playing',
    bpm: 120,
    isSong: false,
    isFollowing: false,
  });
  expect(loadSentry).not.toHaveBeenCalled();
  vi.advanceTimersToNextTimer();
  expect(loadSentry).toHaveBeenCalledOnce();
});

test('errors raised before the SDK has loaded are sent', async ({ server, startSentry }) => {
  const page = new EventTarget();
  const reporter = createDeferredReporter(page, async () => startSentry());
  dispatchPageEvent(page, 'error', { error: new TypeError() });
  dispatchPageEvent(page, 'unhandledrejection', { reason: new RangeError() });
  reporter.reportError(new SyntaxError(), { source: 'screen' });
  await sendReports();
  expect(server.listAcceptedTypes().sort()).toEqual(['RangeError', 'SyntaxError', 'TypeError']);
});

test('an SDK that failed to load is loaded when back online', async ({ server, startSentry }) => {
  const page = new EventTarget();
  const loadSentry = vi.fn(async () => startSentry()).mockRejectedValueOnce(new Error('Offline'));
  createDeferredReporter(page, loadSentry).reportError(new TypeError(), { source: 'screen' });
  await sendReports();

  dispatchPageEvent(page, 'online');
  await sendReports();
  expect(server.listAcceptedTypes()).toEqual(['TypeError']);
});
