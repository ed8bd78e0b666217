import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/support/chromium';

/** A sub-path, because the production build must work from one. */
const PREVIEW_URL = 'http://127.0.0.1:4183/drums/';

/** Set APP_URL to test a server that is already running. */
const { APP_URL } = process.env;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  // Real-time audio can be starved on a shared machine. A test that needs this is listed as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // The service worker downloads every sample, so only the offline tests allow it.
    serviceWorkers: 'block',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: APP_URL
    ? undefined
    : {
        command: 'npm run -s preview -- --host 127.0.0.1 --port 4183 --strictPort --base /drums/',
        url: PREVIEW_URL,
        // Lets Vite remove its lock file, which would otherwise block an immediate rerun.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
      },
});
