import { expect } from '@playwright/test';
import { getButton, openApp, openTab, test } from './support/app';

test.use({ locale: 'pt-BR' });

test('a Brazilian device sees only Portuguese until English is chosen', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('Settings')) sessionStorage.hasShownEnglish = true;
    }).observe(document, { childList: true, subtree: true });
  });
  await openApp(page);
  await openTab(page, 'Ajustes');
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt-BR');
  expect(await page.evaluate('sessionStorage.hasShownEnglish')).toBeUndefined();

  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
