import { expect } from '@playwright/test';
import { getButton, openApp, openBank, openTab, test } from './support/app';

test('the focus enters a dialog over a sheet, and retraces its steps on Escape', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'About this rhythm').press('Enter');
  await getButton(page, 'Share').press('Enter');
  await expect(getButton(page.getByRole('dialog', { name: /^Share/ }), 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Share')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'About this rhythm')).toBeFocused();
});

test('a name field has the focus when its sheet opens, and again after a dialog', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Songs');
  await getButton(page, 'New song').press('Enter');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('A');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('the controls of hidden tabs cannot take the focus', async ({ page }) => {
  await openApp(page);
  // Grooves has been shown, while Settings has only been mounted in the background.
  await openTab(page, 'Live Pads');
  for (const label of ['Search', 'Tempo lock']) {
    const control = page.locator(`[aria-label="${label}"]`);
    await control.focus();
    await expect(control).not.toBeFocused();
  }
});

test('a closed search field leaves no caret in the page', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Search').click();
  await page.keyboard.type('xote');
  await getButton(page, 'Close search').click();
  await openBank(page, 'Forró');
  expect(await page.evaluate(() => getSelection()!.type)).toBe('None');
});
