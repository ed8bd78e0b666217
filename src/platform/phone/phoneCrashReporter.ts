import { getClient, init } from '@sentry/react-native';
import { AppState } from 'react-native';
import sentryOptions from '../../../sentry.options.json';
import type { CrashReporter } from '../../ports/crashReporter';
import { createMmkvStorage } from '../mmkvStorage';
import type { ReportStore } from '../sentry/reportQueue';
import { createSentryOptions, sentryReporter } from '../sentry/sentryReporter';
import { importNativeCrashes } from './nativeCrashFiles';

const REPORT_STORAGE_ID = 'crash-reports';

export function createPhoneCrashReporter(dsn: string = sentryOptions.dsn): CrashReporter | null {
  if (!dsn) return null;
  init({
    ...createSentryOptions(dsn, createMmkvStore()),
    // The host projects start the native SDKs, with a callback that JavaScript cannot pass.
    autoInitializeNativeSdk: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
  sendQueuedReports();
  // The native SDK may write the last launch's crash after the first import has run.
  AppState.addEventListener('change', sendQueuedReports);
  return sentryReporter;
}

function sendQueuedReports(): void {
  // The SDK creates no transport for a malformed DSN.
  const transport = getClient()?.getTransport();
  if (transport) void Promise.allSettled([importNativeCrashes(transport), transport.flush()]);
}

function createMmkvStore(): ReportStore {
  const storage = createMmkvStorage(REPORT_STORAGE_ID);
  return {
    listEntries: async () => storage.getAllKeys().map((id) => [id, storage.getString(id) ?? '']),
    set: async (id, json) => storage.set(id, json),
    remove: async (id) => storage.remove(id),
  };
}
