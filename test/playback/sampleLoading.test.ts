import { describe, expect, test } from 'vitest';
import { SampleCache } from '../../src/playback/sampleCache';
import { listSounds } from '../../src/playback/rhythmSounds';
import { createRhythm, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestPlayer, START_GROOVE } from '../support/testPlayer';

const DUO = createRhythm({
  tracks: [
    createTrack('3... 1... .... ....'),
    createTrack('.... .... 3... ....', { soundId: 'agogo-low' }),
  ],
});

test('a start waits for only one sample of each sound', async () => {
  const { player, output, stopAt } = createTestPlayer(DUO);
  await player.start(START_GROOVE);
  expect(output.loadedPaths).toHaveLength(2);
  expect(stopAt(1.9)).toHaveLength(3);
});

test('a substitute sample plays at the level of the layer that it replaces', async () => {
  const { player, stopAt } = createTestPlayer(DUO);
  await player.start(START_GROOVE);
  const [accent, ghost] = stopAt(0.9);
  expect(20 * Math.log10(ghost.voice.gain.value / accent.voice.gain.value)).toBeCloseTo(-16);
});

test('queued voices switch to their own samples once those have loaded', async () => {
  const { player, output, stopAt } = createTestPlayer(DUO);
  player.preloadSounds(listSounds([DUO]), []);
  await player.start(START_GROOVE);
  output.advanceClock(0.1);
  await flushPromises();
  expect(stopAt(0.9)[1].path).toBe('caixa-hit/v1_rr1.flac');
});

test('a stop while samples load cancels the start', async () => {
  const { player, stopAt } = createTestPlayer(DUO);
  const starting = player.start(START_GROOVE);
  player.stop();
  await starting;
  expect(stopAt(2)).toEqual([]);
});

describe('a sound that fails to load', () => {
  async function startWithFailingCaixa() {
    const testPlayer = createTestPlayer(DUO);
    testPlayer.output.failingSoundIds.add('caixa-hit');
    await testPlayer.player.start(START_GROOVE);
    return testPlayer;
  }

  test('is reported', async () => {
    const { errors } = await startWithFailingCaixa();
    expect(errors).toEqual([{ type: 'sampleLoadFailed', soundId: 'caixa-hit' }]);
  });

  test('does not stop the other sounds', async () => {
    const { stopAt } = await startWithFailingCaixa();
    expect(stopAt(1.9).map(({ soundId }) => soundId)).toEqual(['agogo-low']);
  });

  test('is loaded again at the next start', async () => {
    const { player, output, stopAt } = await startWithFailingCaixa();
    output.failingSoundIds.clear();
    await player.start(START_GROOVE);
    await flushPromises();
    expect(stopAt(1.9).map(({ soundId }) => soundId)).toContain('caixa-hit');
  });
});

describe('a cache with room for three samples', () => {
  /** Each letter of a request is a path. Those before a `!` are required. */
  async function listCachedPaths(...requests: string[]) {
    const cache = new SampleCache({
      maxBytes: 3 * 4000,
      loadSample: async () => ({ length: 1000, numberOfChannels: 1 }) as any,
      onSettled: () => {},
      onError: () => {},
    });
    for (const paths of requests) {
      const [optionalPaths, requiredPaths = ''] = paths.split('!').reverse();
      cache.requestSamples([...requiredPaths], [...optionalPaths]);
      await flushPromises();
    }
    return [...'abcdefghij'].filter((path) => cache.getBuffer(path)).join('');
  }

  test('evicts the least recently requested sample', async () => {
    expect(await listCachedPaths('a', 'b', 'c', 'a', 'd')).toBe('acd');
  });

  test('keeps required samples even past its limit', async () => {
    expect(await listCachedPaths('abcde!fg')).toBe('abcde');
  });

  test('keeps the highest priorities of a request that is too large', async () => {
    expect(await listCachedPaths('j', 'abcdefghij')).toBe('abc');
  });
});
