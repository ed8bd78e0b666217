import { defineConfig } from 'vitest/config';

/** The tests of the real Link core. run.sh starts them, one file at a time on one network. */
export default defineConfig({
  test: {
    include: ['test/link/real/*.link.ts'],
    fileParallelism: false,
    testTimeout: 60_000,
    hookTimeout: 30_000,
    // Link looks for a lost peer again only every few seconds.
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
