import {
  BrowserClient,
  captureException,
  dedupeIntegration,
  defaultStackParser,
  flush,
  httpContextIntegration,
  linkedErrorsIntegration,
  setCurrentClient,
} from '@sentry/browser';
import { createStore, del, entries, set } from 'idb-keyval';
import type { CrashReporter } from '../../ports/crashReporter';
import type { ReportStore } from '../sentry/reportQueue';
import { createSentryOptions, sentryReporter } from '../sentry/sentryReporter';

export interface BrowserSentry extends CrashReporter {
  reportUncaughtError(error: unknown): void;
  sendQueuedReports(): void;
}

/** Builds the client directly, because `init` would bundle every default integration. */
export function startBrowserSentry(
  dsn: string,
  store: ReportStore = createIndexedDbStore(),
): BrowserSentry {
  const client = new BrowserClient({
    ...createSentryOptions(dsn, store),
    stackParser: defaultStackParser,
    integrations: [dedupeIntegration(), linkedErrorsIntegration(), httpContextIntegration()],
  });
  setCurrentClient(client);
  client.init();
  return {
    ...sentryReporter,
    reportUncaughtError: (error) =>
      captureException(error, { mechanism: { type: 'onerror', handled: false } }),
    sendQueuedReports: () => void flush(),
  };
}

/** In a browser every MMKV instance shares the quota of `localStorage`. IndexedDB has its own. */
function createIndexedDbStore(): ReportStore {
  const store = createStore('brazilian-drum-machine-crash-reports', 'reports');
  // `async` turns the synchronous error of a browser that blocks site data into a rejection.
  return {
    listEntries: async () => entries<string, string>(store),
    set: async (id, json) => set(id, json, store),
    remove: async (id) => del(id, store),
  };
}
