import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { openApp, openTab, test } from './support/app';

test('no tab has an accessibility violation', async ({ page }) => {
  await openApp(page, { 'pads/0': 'batucada' });
  for (const tab of ['Grooves', 'Songs', 'Live Pads', 'Editor', 'Settings']) {
    await openTab(page, tab);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect.soft(violations.map(({ id, nodes }) => `${tab}: ${id}: ${nodes[0].html}`)).toEqual([]);
  }
});
