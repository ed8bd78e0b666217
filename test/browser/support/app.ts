import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** The prefix that MMKV gives the app's keys in `localStorage`. */
export const STORAGE_PREFIX = 'brazilian-drum-machine\\';

/** Fails any test in which the page throws or logs an error. */
export const test = base.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app with `records`, such as `{ 'settings/bpm': 90 }`. A reload does not store them again. */
export async function openApp(page: Page, records: Record<string, unknown> = {}, url = './') {
  const entries = Object.entries(records).map(([key, value]) => [
    STORAGE_PREFIX + key,
    JSON.stringify({ version: 1, value }),
  ]);
  await page.addInitScript((entries) => {
    if (entries.length === 0 || sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = true;
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, entries);
  await page.goto(url);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** A pad's button together with its status line. */
export function getPad(page: Page, name: string) {
  return getButton(page, name).locator('..');
}

export function getSlider(scope: Page | Locator, name: string) {
  return scope.getByRole('slider', { name, exact: true });
}

export function getTransport(page: Page) {
  return page.getByRole('region', { name: 'Transport' });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function openBank(scope: Page | Locator, name: string) {
  await scope.getByRole('radio', { name, exact: true }).click();
  await expect(scope.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Fills `localStorage` to its quota, and returns a function that frees the space again. */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // This size does not fit. The loop continues with half of it.
      }
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}
