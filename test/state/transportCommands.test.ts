import { describe, expect, test } from 'vitest';
import { assignPad, assignPadsFromBank, pressPad } from '../../src/state/pads/padCommands';
import { pickRhythm } from '../../src/state/rhythms/rhythmCommands';
import { recordsChanged } from '../../src/state/storage/recordsSlice';
import { playSong, togglePlayback } from '../../src/state/transport/transportCommands';
import { fillNextChangeSet, tabActivated } from '../../src/state/transport/transportSlice';
import { createRhythm, createSong, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';

const CAIXA = createRhythm();
const SLOW_BELL = createRhythm({
  id: 'bell',
  tracks: [createTrack('3... 3... 3... 3...', { soundId: 'agogo-low' })],
  tempo: 60,
  tempoRange: [50, 80],
});

function createApp(records = {}) {
  const { store, output } = createTestApp(
    new MemoryStorage({
      'rhythms/rhythm-a': CAIXA,
      'rhythms/bell': SLOW_BELL,
      'settings/rhythmId': 'rhythm-a',
      'pads/0': 'rhythm-a',
      'pads/1': 'bell',
      ...records,
    }),
  );
  return {
    output,
    getState: store.getState,
    /** Dispatches `action`, then lets `seconds` pass. */
    async runAction(action: any, seconds = 0) {
      store.dispatch(action);
      await flushPromises();
      output.advanceBy(seconds);
    },
    /** One letter for each finished hit: `c` for the caixa and `a` for the agogô. */
    getPlayedInitials: () =>
      output
        .listPlayedHits()
        .map(({ soundId }) => soundId[0])
        .join(''),
  };
}

describe('picking a rhythm while stopped', () => {
  test('auditions one bar', async () => {
    const app = createApp();
    await app.runAction(pickRhythm(SLOW_BELL), 20);
    expect(app.getPlayedInitials()).toBe('aaaa');
  });

  test('leaves the transport stopped', async () => {
    const app = createApp();
    await app.runAction(pickRhythm(SLOW_BELL), 1);
    expect(app.getState().transport.status.state).toBe('stopped');
  });

  test('cuts an earlier audition short', async () => {
    const app = createApp();
    await app.runAction(pickRhythm(CAIXA), 0.7);
    await app.runAction(pickRhythm(SLOW_BELL), 20);
    expect(app.getPlayedInitials()).toBe('ccaaaa');
  });

  test.each([
    [false, 60],
    [true, 120],
  ])('with tempo lock %s gives %i BPM', async (tempoLock, expectedBpm) => {
    const app = createApp({ 'settings/tempoLock': tempoLock });
    await app.runAction(pickRhythm(SLOW_BELL), 1);
    expect(app.getState().records.settings.bpm).toBe(expectedBpm);
  });
});

test('picking a rhythm while playing switches at the bar line, at the same tempo', async () => {
  const app = createApp();
  await app.runAction(togglePlayback(), 0.7);
  await app.runAction(pickRhythm(SLOW_BELL), 3.2);
  await app.runAction(togglePlayback(), 2);
  expect(app.getPlayedInitials()).toBe('ccccaaaa');
});

test('deleting the playing rhythm stops playback at the bar line', async () => {
  const app = createApp();
  await app.runAction(togglePlayback(), 0.7);
  await app.runAction(recordsChanged([{ collection: 'rhythms', id: 'rhythm-a', value: null }]), 10);
  expect(app.getPlayedInitials()).toBe('cccc');
  expect(app.getState().transport.status.state).toBe('stopped');
});

test("the tempo setting follows a song's parts", async () => {
  const app = createApp({ 'songs/song-a': createSong([{}, { tempo: 90 }], { tempo: 240 }) });
  await app.runAction(playSong('song-a'), 0.5);
  expect(app.getState().records.settings.bpm).toBe(240);
  app.output.advanceBy(1);
  expect(app.getState().records.settings.bpm).toBe(90);
});

describe('pads', () => {
  test('have their sounds loaded before they are pressed', async () => {
    const app = createApp();
    await flushPromises();
    expect(app.output.loadedPaths).toContainEqual(expect.stringMatching(/^agogo-low/));
  });

  test('are selected while stopped, and started by Play', async () => {
    const app = createApp();
    await app.runAction(tabActivated('pads'));
    await app.runAction(pressPad(1), 5);
    await app.runAction(togglePlayback(), 1.5);
    await app.runAction(togglePlayback(), 2);
    expect(app.getPlayedInitials()).toBe('aa');
  });

  test('can be reassigned without changing what is playing', async () => {
    const app = createApp();
    await app.runAction(tabActivated('pads'));
    await app.runAction(togglePlayback(), 0.7);
    await app.runAction(assignPad(0, 'bell'), 6);
    expect(app.getPlayedInitials()).toMatch(/^c{9,}$/);
  });

  test('are all assigned from a bank by one command', async () => {
    const app = createApp();
    await app.runAction(assignPadsFromBank('forro'));
    expect(new Set(Object.values(app.getState().records.pads)).size).toBe(8);
  });

  test.each([
    ['"Fill next change"', false, ['fillQueued', 'playing']],
    ['"Fill every change"', true, ['fillQueued', 'fillQueued']],
  ])(
    'play fills on two successive changes according to %s',
    async (_, fillEveryChange, expectedStates) => {
      const app = createApp({ 'settings/fillEveryChange': fillEveryChange });
      await app.runAction(fillNextChangeSet(!fillEveryChange));
      await app.runAction(togglePlayback(), 0.5);
      const states = [];
      for (const padIndex of [1, 0]) {
        await app.runAction(pressPad(padIndex));
        states.push(app.getState().transport.status.state);
        app.output.advanceBy(2);
      }
      expect(states).toEqual(expectedStates);
    },
  );
});
