import { expect, type Page } from '@playwright/test';
import { fillStorage, openApp } from '../browser/support/app';
import { test } from './appDriver';
import { LIBRARY, PRACTICE_SETTINGS, RHYTHM_NAME, SONG_NAME } from './records';

/** Makes every component that joins text with a middle dot throw when it next renders. */
function breakTransportBar(page: Page) {
  return page.evaluate(() => {
    const { join } = Array.prototype;
    Array.prototype.join = function (separator) {
      if (separator === ' · ') throw new Error('Simulated rendering error');
      return join.call(this, separator);
    };
  });
}

/** Makes every component that shows a duration throw when it next renders. */
function breakSongTimeline(page: Page) {
  return page.evaluate(() => {
    String.prototype.padStart = () => {
      throw new Error('Simulated rendering error');
    };
  });
}

test('notices', async ({ page, app }) => {
  await openApp(page, { ...LIBRARY, ...PRACTICE_SETTINGS, 'rhythms/damaged': 1 });
  await app.inspectState('notice');
  await fillStorage(page);
  await app.tapButton('transport.faster');
  await page.getByText(app.t('common.notices.saveFailed.title')).waitFor();
  await app.inspectState('notices-grooves');
  await app.tapByName(new RegExp(`^${app.t('common.notices.saveFailed.title')}`));
  await app.inspectState('notices-sheet');
  await app.closeSheet();
  await app.openTab('pads');
  await app.inspectState('notices-pads');
  await app.openTab('editor');
  await app.tapByName(new RegExp(`^${RHYTHM_NAME}`));
  await app.inspectState('notices-editor');
});

test('crash screens', async ({ page, app, pageErrors }) => {
  await page.route('**/ExportSheet*', (route) => route.abort());
  await openApp(page, LIBRARY);
  await app.tapButton('transport.play');
  await app.tapButton('grooves.about');
  await app.tapButton('common.export');
  await app.inspectState('crash-sheet');
  await app.closeSheet();
  await app.closeSheet();
  await app.openTab('songs');
  await app.tapButton('songs.songMenu', { name: SONG_NAME });
  await breakSongTimeline(page);
  await app.tapButton('songs.actions.open');
  await page.getByText(app.t('crash.title')).waitFor();
  await app.inspectState('crash-tab');
  await breakTransportBar(page);
  await app.tapButton('transport.faster');
  await expect(page.getByRole('tablist')).toBeHidden();
  await app.inspectState('crash-app');
  // The browser logs the aborted request, and React logs the errors that it caught.
  pageErrors.length = 0;
});
