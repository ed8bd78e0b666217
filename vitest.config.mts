import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/browser', 'test/phone'],
    testTimeout: 60_000,
  },
});
