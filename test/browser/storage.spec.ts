import { expect } from '@playwright/test';
import {
  getCell,
  getListedRhythm,
  openInEditor,
  readStoredText,
  saveAs,
} from './support/editorPage';
import { createRhythm } from '../support/builders';
import { fillStorage, getButton, openApp, openTab, STORAGE_PREFIX, test } from './support/app';

/** Opens the app in two browser tabs, then writes a different new rhythm in each. */
async function editInTwoTabs(page) {
  const pages = [page, await page.context().newPage()];
  for (const tab of pages) await openApp(tab);
  for (const [index, tab] of pages.entries()) {
    await tab.bringToFront();
    await openTab(tab, 'Editor');
    await getButton(tab, 'New').click();
    await getCell(tab, 'Caixa', index + 1).click();
  }
  return pages;
}

async function reloadEditor(page) {
  await page.bringToFront();
  await page.reload();
  await openTab(page, 'Editor');
}

test('full storage keeps the old record and the edit, and Retry saves it', async ({ page }) => {
  await openInEditor(page);
  const oldText = await readStoredText(page, 'rhythms/rhythm-a');
  const freeStorage = await fillStorage(page);
  // A stroke makes the record longer, so that it cannot replace the old one.
  await page.getByRole('radio', { name: 'Buzz' }).click();
  await getCell(page, 'Caixa', 2).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Could not save');
  await expect(getButton(page, 'Caixa, step 2: normal, Buzz')).toBeVisible();
  expect(await readStoredText(page, 'rhythms/rhythm-a')).toBe(oldText);

  await freeStorage();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await readStoredText(page, 'rhythms/rhythm-a')).toContain('buzz');
  expect(await readStoredText(page, 'drafts/rhythm-a')).toBeNull();
});

test('a truncated rhythm is reported and kept, and the others load', async ({ page }) => {
  const records = ['a', 'b', 'c'].map((id) => [
    `rhythms/${id}`,
    createRhythm({ id, name: `Rhythm ${id}` }),
  ]);
  await openApp(page, Object.fromEntries(records));
  const damagedText = (await readStoredText(page, 'rhythms/b'))!.slice(0, 100);
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`${STORAGE_PREFIX}rhythms/b`, damagedText],
  );
  await reloadEditor(page);

  await expect(page.getByRole('alert')).toContainText('1 saved item is damaged');
  await expect(getButton(page, /^Rhythm [ac]/)).toHaveCount(2);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(damagedText);
});

test('rhythms saved in two browser tabs both survive', async ({ page }) => {
  const pages = await editInTwoTabs(page);
  for (const [index, tab] of pages.entries()) {
    await tab.bringToFront();
    await saveAs(tab, `From tab ${index + 1}`);
  }
  await reloadEditor(page);
  await expect(getButton(page, /^From tab/)).toHaveText([/From tab 2/, /From tab 1/]);
});

test('unsaved rhythms from two browser tabs both survive', async ({ page }) => {
  const [, otherPage] = await editInTwoTabs(page);
  await otherPage.close();
  await reloadEditor(page);
  await expect(getButton(page, 'Caixa, step 2: normal')).toBeVisible();
  await saveAs(page, 'From tab 2');
  await getButton(page, 'Back').click();
  await getListedRhythm(page, 'Untitled').click();
  await expect(getButton(page, 'Caixa, step 1: normal')).toBeVisible();
});

test('an unsaved edit is restored after a reload', async ({ page }) => {
  await openInEditor(page);
  await getCell(page, 'Caixa', 2).click();
  await reloadEditor(page);
  await expect(page.getByText('Your unsaved changes were restored.')).toBeVisible();
  await expect(getButton(page, 'Caixa, step 2: normal')).toBeVisible();
});

test('blocked storage is reported, and a rhythm lasts while the page is open', async ({ page }) => {
  // This is what a browser does when site data is blocked.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied for this document.', 'SecurityError');
      },
    });
  });
  await openApp(page);
  await openTab(page, 'Editor');
  await getButton(page, 'New').click();
  await saveAs(page, 'Test');
  await getButton(page, 'Back').click();
  await expect(getListedRhythm(page, 'Test')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('This browser blocks storage');
});
