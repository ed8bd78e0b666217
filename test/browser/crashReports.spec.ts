import { expect } from '@playwright/test';
import { getButton, getTransport, openApp, test } from './support/app';

test('a sheet that fails to load leaves the music playing', async ({ page, pageErrors }) => {
  await page.route('**/ExportSheet-*.js', (route) => route.abort());
  await openApp(page);
  await getButton(getTransport(page), 'Play').click();
  await getButton(page, /^About/).click();
  await getButton(page, 'Export').click();

  await expect(page.getByRole('heading', { name: 'Could not open this' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').click();
  await expect(getButton(getTransport(page), 'Stop')).toBeVisible();
  // The browser logs the aborted request, and React logs the error that it caught.
  pageErrors.length = 0;
});
