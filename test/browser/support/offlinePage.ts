import { expect, type Page } from '@playwright/test';
import { openTab, test as base } from './app';
import { StaticHost } from './staticHost';

/** Allows service workers, and points `baseURL` at `host`. */
export const test = base.extend<{ host: StaticHost }>({
  serviceWorkers: 'allow',
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async host({}, runTest, { project }) {
    const host = new StaticHost(project.use.baseURL!);
    await runTest(host);
    host.close();
  },
  baseURL: async ({ host }, runTest) => runTest(await host.listen()),
});

export async function openSettings(page: Page) {
  await page.goto('./');
  await openTab(page, 'Settings');
}

export function waitForOfflineText(page: Page, text: string) {
  const section = page.getByRole('group', { name: 'Offline use' });
  // The test's own timeout applies.
  return expect(section).toContainText(text, { timeout: 0 });
}
