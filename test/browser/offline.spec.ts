import { expect, type Page } from '@playwright/test';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { getButton, openBank } from './support/app';
import { measurePeakDb, readOutput, recordOutput, waitForRecorder } from './support/audio';
import { openSettings, test, waitForOfflineText } from './support/offlinePage';

const SAMPLE_PATHS = SOUNDS.flatMap(({ samples }) => samples.map((path) => `samples/${path}`));
/** The default rhythm has no afoxé, so only the worker requests these samples. */
const AFOXE_PREFIX = 'samples/afoxe-';
const AFOXE_PATHS = SAMPLE_PATHS.filter((path) => path.startsWith(AFOXE_PREFIX));

/** Shortens the worker's file list, for tests that need no full download. */
function removeOtherSamples(workerScript: Buffer) {
  return workerScript.toString().replace(/\{[^{}]*"samples\/(?!afoxe-)[^{}]*\},/g, '');
}

/** Gives the file at `path` a new content hash in the worker's file list. */
function changeRevision(workerScript: string, path: string) {
  return workerScript.replace(`","url":"${path}"`, `2","url":"${path}"`);
}

function listStoredUrls(page: Page) {
  return page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => url.split('?')[0]);
  });
}

test('after one visit, a new rhythm plays with the server gone', async ({
  page,
  host,
  baseURL,
}) => {
  test.slow();
  await openSettings(page);
  await waitForOfflineText(page, 'Ready to play offline');
  const storedUrls = new Set(await listStoredUrls(page));
  expect(SAMPLE_PATHS.filter((path) => !storedUrls.has(baseURL + path))).toEqual([]);

  host.close();
  await page.context().setOffline(true);
  await recordOutput(page);
  await page.reload();
  await waitForRecorder(page);
  await openBank(page, 'Forró');
  await getButton(page, /^Baião pé de serra/).click();
  expect(measurePeakDb((await readOutput(page, 1)).samples)).toBeGreaterThan(-20);
});

test('a download that was cut off resumes', async ({ page, host, pageErrors }) => {
  host.rewrites.set('sw.js', removeOtherSamples);
  const listServedSamples = () => host.servedPaths.filter((path) => path.startsWith(AFOXE_PREFIX));
  host.isReachable = () => listServedSamples().length < 24;
  await openSettings(page);
  await waitForOfflineText(page, 'The download stopped');
  const storedCount = (await listStoredUrls(page)).filter((url) =>
    url.includes(AFOXE_PREFIX),
  ).length;

  host.servedPaths.length = 0;
  host.isReachable = () => true;
  await getButton(page, 'Continue the download').click();
  await waitForOfflineText(page, 'Ready to play offline');
  expect(storedCount).toBeGreaterThan(0);
  expect(listServedSamples()).toHaveLength(AFOXE_PATHS.length - storedCount);
  // Chromium logs the requests that failed during the cut.
  pageErrors.length = 0;
});

test('an update fetches only changed files, and waits for the music to stop', async ({
  page,
  host,
}) => {
  host.rewrites.set('sw.js', removeOtherSamples);
  await openSettings(page);
  await waitForOfflineText(page, 'Ready to play offline');
  await getButton(page, 'Play').click();

  host.servedPaths.length = 0;
  host.rewrites.set('index.html', (html) => html.toString().replace('<title>', '<title>New '));
  host.rewrites.set('sw.js', (script) =>
    ['index.html', AFOXE_PATHS[0]].reduce(changeRevision, removeOtherSamples(script)),
  );
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await waitForOfflineText(page, 'Stop playing to update');
  expect(host.servedPaths.filter((path) => path.startsWith(AFOXE_PREFIX))).toEqual([
    AFOXE_PATHS[0],
  ]);
  expect(await page.evaluate("fetch('./').then((response) => response.text())")).not.toContain(
    'New ',
  );

  await getButton(page, 'Stop').click();
  await getButton(page, 'Restart and update').click();
  await expect(page).toHaveTitle(/^New /, { timeout: 20_000 });
});
