import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { createRhythm, createSong } from '../support/builders';
import { getButton, openApp, openTab, test } from './support/app';
import { readStoredText } from './support/editorPage';
import { chooseMenuAction, getDialog } from './support/songsPage';

const RECORDS = {
  'rhythms/rhythm-a': createRhythm(),
  'songs/song-a': createSong([{ bars: 64 }]),
};

const FIXTURE_LINK = readFileSync(join(__dirname, '../fixtures/link-v1.txt'), 'utf8').trim();

async function listViolationIds(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  return violations.map(({ id }) => id);
}

async function restartWithoutRecords(page: Page, fragment = '') {
  await page.evaluate(() => localStorage.clear());
  // A new query makes the browser load the page again.
  await page.goto(`./?restart${fragment}`);
}

test('a copied link opens on a first visit, plays and saves', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, RECORDS);
  await openTab(page, 'Songs');
  await chooseMenuAction(page, 'Song A', 'Share');
  await getButton(page, 'Copy link').click();
  await expect(getButton(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await restartWithoutRecords(page, new URL(link).hash);

  const preview = getDialog(page, 'Shared song');
  await getButton(preview, 'Play').click();
  await expect(getButton(preview, 'Stop')).toBeVisible();
  expect(await readStoredText(page, 'songs/song-a')).toBeNull();
  await getButton(preview, 'Save').click();
  await expect(getDialog(page, 'Saved')).toContainText('“Song A” is on the Songs tab.');
  expect(await readStoredText(page, 'rhythms/rhythm-a')).toContain('Rhythm A');
});

test('an open tab explains a truncated link, and opens the whole one', async ({ page }) => {
  const { hash } = new URL(FIXTURE_LINK);
  await openApp(page);
  await page.goto(`./${hash.slice(0, 100)}`);
  await expect(page.getByRole('alert')).toContainText('The link is cut short');
  await getButton(page, 'Close').click();
  await expect(page).not.toHaveURL(/#/);
  await page.goto(`./${hash}`);
  await expect(getDialog(page, 'Shared song')).toContainText('Festa no Cais');
});

test('a downloaded backup restores on an empty device', async ({ page }) => {
  await openApp(page, RECORDS);
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, 'Back up').click();
  const path = await (await download).path();
  await restartWithoutRecords(page);

  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore').click();
  await (await fileChooser).setFiles(path);
  const sheet = getDialog(page, 'Restore backup');
  await expect(sheet.getByRole('listitem')).toHaveText(['Rhythms1 to add', 'Songs1 to add']);
  expect(await listViolationIds(page)).toEqual([]);
  await getButton(sheet, 'Restore').click();
  await getButton(getDialog(page, 'Backup restored'), 'Close').click();
  await openTab(page, 'Songs');
  await expect(getButton(page, 'Options for Song A')).toBeVisible();
});
