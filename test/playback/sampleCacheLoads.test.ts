import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { SampleCache } from '../../src/playback/sampleCache';

/** It has room for three samples. */
function createCache() {
  const loadedPaths: string[] = [];
  const cache = new SampleCache({
    maxBytes: 3 * 4000,
    async loadSample(path) {
      loadedPaths.push(path);
      return { length: 1000, numberOfChannels: 1 } as any;
    },
    onSettled: () => {},
    onError: () => {},
  });
  return { cache, loadedPaths };
}

test('a sample that did not fit is not loaded again for the same request', async () => {
  const { cache, loadedPaths } = createCache();
  cache.requestSamples([], [...'abcdefgh']);
  await flushPromises();
  loadedPaths.length = 0;
  cache.requestSamples([], [...'abcdefgh']);
  await flushPromises();
  expect(loadedPaths).toEqual([]);
});

test('urgent samples start to load at once, and the others wait for them', () => {
  const { cache, loadedPaths } = createCache();
  cache.requestSamples([...'abcdefgh'], [], 6);
  expect(loadedPaths.join('')).toBe('abcdef');
});
