import { flush, getIsolationScope } from '@sentry/core';
import { test as base, vi } from 'vitest';
import type { ReportStore } from '../../src/platform/sentry/reportQueue';
import { startBrowserSentry, type BrowserSentry } from '../../src/platform/web/browserSentry';
import { SentryServer } from './sentryServer';

class MemoryReportStore implements ReportStore {
  readonly entries = new Map<string, string>();
  isFull = false;

  async listEntries() {
    return [...this.entries];
  }

  async set(id: string, json: string) {
    if (this.isFull) throw new Error('Storage quota exceeded');
    this.entries.set(id, json);
  }

  async remove(id: string) {
    this.entries.delete(id);
  }
}

interface Fixtures {
  server: SentryServer;
  store: MemoryReportStore;
  /** Starts the real SDK on `server` and `store`. Calling it again simulates a restart. */
  startSentry(): BrowserSentry;
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  server: async ({}, runTest) => {
    const server = new SentryServer();
    await runTest(server);
    server.stop();
  },
  // oxlint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  store: ({}, runTest) => runTest(new MemoryReportStore()),
  startSentry: async ({ server, store }, runTest) => {
    const dsn = await server.start();
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    await runTest(() => {
      // Clearing the last launch's timers also resets the fake clock.
      const now = Date.now();
      vi.clearAllTimers().setSystemTime(now);
      getIsolationScope().clear();
      return startBrowserSentry(dsn, store);
    });
    vi.useRealTimers();
    vi.unstubAllGlobals();
  },
});

/** Resolves when each captured error has been stored, and each stored report tried at least once. */
export async function sendReports(): Promise<void> {
  await flush();
  await flush();
}
