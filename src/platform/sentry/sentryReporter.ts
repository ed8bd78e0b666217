import { addBreadcrumb, captureException, type ClientOptions } from '@sentry/core';
import type { CrashReporter } from '../../ports/crashReporter';
import { QueuedTransport } from './queuedTransport';
import type { ReportStore } from './reportQueue';
import { BREADCRUMB_CATEGORY } from './reportSchema';

type SharedOptions = Pick<
  ClientOptions,
  'dsn' | 'transport' | 'maxBreadcrumbs' | 'beforeBreadcrumb' | 'sendClientReports'
>;

/** The options of both the browser SDK and the React Native SDK. */
export function createSentryOptions(dsn: string, store: ReportStore): SharedOptions {
  return {
    dsn,
    transport: ({ url }) => new QueuedTransport(url, store),
    maxBreadcrumbs: 30,
    // Scrubbing removes other breadcrumbs too, but by then they have displaced the transport's.
    beforeBreadcrumb: (breadcrumb) =>
      breadcrumb.category === BREADCRUMB_CATEGORY ? breadcrumb : null,
    sendClientReports: false,
  };
}

/** Reports through whichever SDK has been initialized. */
export const sentryReporter: CrashReporter = {
  reportError(error, tags) {
    captureException(error, { tags: { ...tags } });
  },
  addBreadcrumb({ timeMs, ...data }) {
    addBreadcrumb({ category: BREADCRUMB_CATEGORY, timestamp: timeMs / 1000, data });
  },
};
