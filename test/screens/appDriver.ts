import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page, type TestInfo } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { en } from '../../src/ui/text/en';
import { pt } from '../../src/ui/text/pt';
import { test as base } from '../browser/support/app';
import { findLayoutProblems } from './findLayoutProblems';
import { PART_LABEL, RHYTHM_NAME, SONG_NAME } from './records';

/** The last is the size at which the app is operated. */
export const WINDOW_SIZES = [
  { width: 1180, height: 820 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** The app lays out again after it has measured itself. */
const LAYOUT_DELAY_MS = 150;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app through the keys of its text, so that a scenario runs in either language. */
class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
    readonly t: TFunction,
  ) {}

  /** Taps the last match, because a sheet follows the screen in the document. */
  tapByName(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last().tap();
  }

  tapButton(textKey: string, values = {}) {
    return this.tapByName(this.t(textKey, values));
  }

  tapOption(textKey: string) {
    return this.tapByName(this.t(textKey), 'radio');
  }

  openTab(tabName: string) {
    return this.tapByName(this.t(`common.tabs.${tabName}`), 'tab');
  }

  closeSheet() {
    return this.tapButton('common.close');
  }

  async chooseFile(buttonTextKey: string, name: string, content: Uint8Array | string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonTextKey);
    await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
    await this.page.getByRole('dialog').waitFor();
  }

  /** Checks the current state at every window size, and saves a screenshot of each. */
  async inspectState(stateName: string, scrollTarget?: Locator) {
    const { page } = this;
    const { name: language, outputDir } = this.testInfo.project;
    for (const size of WINDOW_SIZES) {
      const label = `${stateName}-${language}-${size.width}x${size.height}`;
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await scrollTarget?.evaluate((element) => element.scrollIntoView());
      await page.screenshot({ path: join(outputDir, `${label}.png`) });
      const problems = await page.evaluate(findLayoutProblems, [
        RHYTHM_NAME,
        SONG_NAME,
        PART_LABEL,
      ]);
      if (!process.env.SKIP_AXE) problems.push(...(await listViolations(page)));
      expect.soft(problems.map((problem) => `${label}: ${problem}`)).toEqual([]);
    }
  }
}

async function listViolations(page: Page) {
  // The legacy mode does not open a second page for each run.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(
    ({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/class=".*?"/g, '')}`,
  );
}

export const test = base.extend<{ app: AppDriver }>({
  async app({ page, pageErrors }, runTest, testInfo) {
    page.on('console', (message) => {
      const isFromPlaywright = message.text().includes('blocked by Playwright');
      if (message.type() === 'warning' && !isFromPlaywright) pageErrors.push(message.text());
    });
    const t = await createInstance().init({
      lng: testInfo.project.name,
      resources: { en: { translation: en }, pt: { translation: pt } },
      interpolation: { escapeValue: false },
    });
    await runTest(new AppDriver(page, testInfo, t));
  },
});
