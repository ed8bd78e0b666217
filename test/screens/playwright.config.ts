import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

/** Opens every screen, sheet and error in both languages. It is too slow for `npm test`. */
export default defineConfig({
  ...testConfig,
  retries: 0,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  use: { ...testConfig.use, actionTimeout: 10_000 },
  globalTeardown: './writeContactSheets.ts',
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'pt', use: { locale: 'pt-BR' } },
  ],
});
