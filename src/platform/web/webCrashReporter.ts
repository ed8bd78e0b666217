import type { CrashReporter } from '../../ports/crashReporter';
import type { BrowserSentry } from './browserSentry';

/** Without an error, the SDK loads this long after the start, to send an earlier visit's reports. */
const LOAD_DELAY_MS = 10_000;
const MAX_PENDING_CALL_COUNT = 200;

type SentryCall = (sentry: BrowserSentry) => void;

export function createWebCrashReporter(): CrashReporter | null {
  // Vite inlines the variable, so a build without it has no chunk for the SDK.
  if (!import.meta.env.VITE_SENTRY_DSN) return null;
  return createDeferredReporter(window, async () => {
    const { startBrowserSentry } = await import('./browserSentry');
    return startBrowserSentry(import.meta.env.VITE_SENTRY_DSN);
  });
}

/** Listens for errors on `page` from now on, and buffers all calls until `loadSentry` succeeds. */
export function createDeferredReporter(
  page: Pick<Window, 'addEventListener'>,
  loadSentry: () => Promise<BrowserSentry>,
): CrashReporter {
  const pendingCalls: SentryCall[] = [];
  let sentry: BrowserSentry | null = null;
  let isLoading = false;

  async function startLoading(): Promise<void> {
    if (sentry || isLoading) return;
    isLoading = true;
    try {
      sentry = await loadSentry();
      for (const call of pendingCalls.splice(0)) call(sentry);
    } catch {
      // The calls stay pending until the next error or `online` event.
    } finally {
      isLoading = false;
    }
  }

  function callWhenLoaded(call: SentryCall): void {
    if (sentry) call(sentry);
    else if (pendingCalls.length < MAX_PENDING_CALL_COUNT) pendingCalls.push(call);
  }

  function loadAndCall(call: SentryCall): void {
    callWhenLoaded(call);
    void startLoading();
  }

  page.addEventListener('error', ({ error }) => {
    // The browser gives no error object for a foreign script or a `ResizeObserver` warning.
    if (error) loadAndCall((sdk) => sdk.reportUncaughtError(error));
  });
  page.addEventListener('unhandledrejection', ({ reason }) =>
    loadAndCall((sdk) => sdk.reportUncaughtError(reason)),
  );
  page.addEventListener('online', () => loadAndCall((sdk) => sdk.sendQueuedReports()));
  setTimeout(startLoading, LOAD_DELAY_MS);

  return {
    reportError: (error, tags) => loadAndCall((sdk) => sdk.reportError(error, tags)),
    addBreadcrumb: (breadcrumb) => callWhenLoaded((sdk) => sdk.addBreadcrumb(breadcrumb)),
  };
}
