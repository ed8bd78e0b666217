import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/browser', 'test/phone'],
    // The default leaves one core idle, which halves the speed on two cores.
    maxWorkers: '100%',
    testTimeout: 60_000,
  },
});
