import { afterEach, describe, expect, test, vi } from 'vitest';
import { SOUND_SETS } from '../../src/library/sounds/soundSets';
import { setDeviceEnabled } from '../../src/state/midi/midiCommands';
import { learningActionSet } from '../../src/state/midi/midiSlice';
import { selectBankRhythms } from '../../src/state/rhythms/rhythmSelectors';
import { flushRecords } from '../../src/state/storage/storageCommands';
import { tabActivated } from '../../src/state/transport/transportSlice';
import { createSong } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp } from '../support/testApp';
import { createMidiApp } from './midiApp';

const PLAY = [0xc0, 13];
const PC_MODE = { 'settings/midiMode': 'pc' };

afterEach(() => vi.useRealTimers());

describe.each([
  {
    mode: 'notes',
    pads: [60, 62, 64, 65, 67, 61, 63, 66].map((note) => [0x90, note, 127]),
    fill: [0x90, 48, 127],
    fillNextChange: [0x90, 50, 127],
    fillEveryChange: [0x90, 52, 127],
    startOrEnd: [0x90, 57, 127],
  },
  {
    mode: 'pc',
    pads: [0, 1, 2, 3, 4, 5, 6, 7].map((program) => [0xc0, program]),
    fill: [0xc0, 8],
    fillNextChange: [0xc0, 12],
    fillEveryChange: [0xc0, 10],
    startOrEnd: [0xc0, 11],
  },
])('in $mode mode', ({ mode, pads, fill, fillNextChange, fillEveryChange, startOrEnd }) => {
  const createApp = () => createMidiApp({ 'settings/midiMode': mode });

  test.each([
    ['G2', [0x90, 55, 127]],
    ['PC 13', PLAY],
  ])('%s toggles play', async (_, bytes) => {
    const app = await createApp();
    app.sendBytes(...bytes);
    expect(app.getStatus().state).toBe('playing');
    app.sendBytes(...bytes);
    expect(app.getStatus().state).toBe('stopped');
  });

  test('each pad has its trigger, even when empty', async () => {
    const app = await createApp();
    const selectedIndices = pads.map((bytes) => {
      app.sendBytes(...bytes);
      return app.getTransport().selectedPadIndex;
    });
    expect(selectedIndices).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  test('Play starts the selected pad from any tab', async () => {
    const app = await createApp();
    app.sendBytes(...pads[1], ...PLAY);
    expect(app.getStatus().playingCue).toEqual({ rhythmId: 'bell', padIndex: 1 });
  });

  test('a pad switches at the next bar line', async () => {
    const app = await createApp();
    app.sendBytes(...PLAY, ...pads[1]);
    app.output.advanceBy(1.9);
    expect(app.getStatus().playingCue?.rhythmId).toBe('rhythm-a');
    app.output.advanceBy(0.2);
    expect(app.getStatus().playingCue?.rhythmId).toBe('bell');
  });

  test('an empty pad leaves the music as it is', async () => {
    const app = await createApp();
    app.sendBytes(...PLAY, ...pads[7]);
    expect(app.getStatus()).toMatchObject({ state: 'playing', queuedCue: null });
  });

  test('fill plays a fill', async () => {
    const app = await createApp();
    app.sendBytes(...PLAY, ...fill);
    expect(app.getStatus().state).toBe('fillQueued');
  });

  test('fill next change waits for a pad', async () => {
    const app = await createApp();
    app.sendBytes(...PLAY, ...fillNextChange);
    expect(app.getStatus().state).toBe('playing');
    app.sendBytes(...pads[1]);
    expect(app.getStatus().state).toBe('fillQueued');
  });

  test('fill every change toggles', async () => {
    const app = await createApp();
    app.sendBytes(...fillEveryChange);
    expect(app.getSettings().fillEveryChange).toBe(true);
    app.sendBytes(...fillEveryChange);
    expect(app.getSettings().fillEveryChange).toBe(false);
  });

  test('fill and start or end plays the intro, and then the ending', async () => {
    const app = await createApp();
    app.sendBytes(...startOrEnd);
    expect(app.playhead.getPosition()?.bar.section).toBe('intro');
    app.output.advanceBy(2.5);
    app.sendBytes(...startOrEnd);
    expect(app.getStatus().state).toBe('ending');
  });
});

test('a release does not count as a second press', async () => {
  const app = await createMidiApp();
  app.sendBytes(0x90, 55, 127, 55, 0, 0x80, 55, 64);
  expect(app.getStatus().state).toBe('playing');
});

test('the chromatic layout has pads 1 to 8 on notes 60 to 67', async () => {
  const app = await createMidiApp({ 'settings/padLayout': 'chromatic' });
  const selectedIndices = [60, 61, 62, 63, 64, 65, 66, 67].map((note) => {
    app.sendNote(note);
    return app.getTransport().selectedPadIndex;
  });
  expect(selectedIndices).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('pad notes have no effect in Program Change mode', async () => {
  const app = await createMidiApp(PC_MODE);
  app.sendNote(62);
  expect(app.getTransport().selectedPadIndex).toBeNull();
});

describe('controllers', () => {
  test.each([
    [7, 0, 'masterVolume', 0],
    [7, 127, 'masterVolume', 127],
    [11, 64, 'swing', 50],
    [11, 127, 'swing', 100],
    [91, 0, 'reverb', 0],
    [91, 127, 'reverb', 100],
    [32, 2, 'bankId', 'forro'],
    [32, 127, 'bankId', 'favourites'],
  ])('CC %i at %i sets %s to %s', async (controller, value, name, expected) => {
    const app = await createMidiApp();
    app.sendController(controller, value);
    expect(app.getSettings()[name]).toBe(expected);
  });

  test.each([
    [1, 1],
    [127, -1],
  ])('CC 0 at %i selects the rhythm at index %i of the bank', async (value, index) => {
    const app = await createMidiApp();
    app.sendController(32, 2);
    app.sendController(0, value);
    const expected = selectBankRhythms(app.store.getState(), 'forro').at(index);
    expect(app.getSettings().rhythmId).toBe(expected.id);
  });

  test('CC 0 plays no audition', async () => {
    const app = await createMidiApp();
    app.sendController(0, 1);
    await flushPromises();
    expect(app.output.createdSourceCount).toBe(0);
  });

  test('CC 0 on an empty bank has no effect', async () => {
    const app = await createMidiApp({ 'settings/bankId': 'favourites' });
    app.sendController(0, 0);
    expect(app.getSettings().rhythmId).toBe('rhythm-a');
  });

  test('a flood ends on its last value, with few changes of state', async () => {
    const app = await createMidiApp();
    vi.useFakeTimers();
    const listener = vi.fn();
    app.store.subscribe(listener);
    for (let index = 1; index <= 3000; index++) {
      app.sendController(7, index % 128);
      if (index % 3 === 0) vi.advanceTimersByTime(1);
    }
    vi.advanceTimersByTime(50);
    expect(app.getSettings().masterVolume).toBe(3000 % 128);
    expect(listener.mock.calls.length).toBeLessThan(50);
  });

  test('a throttled rhythm choice applies before the Play that follows it', async () => {
    const app = await createMidiApp({ 'settings/bankId': 'user' });
    for (let value = 0; value < 10; value++) app.sendController(7, value);
    const bellIndex = selectBankRhythms(app.store.getState(), 'user').findIndex(
      ({ id }) => id === 'bell',
    );
    app.sendBytes(0xb0, 0, bellIndex, ...PLAY);
    expect(app.getStatus().playingCue?.rhythmId).toBe('bell');
  });
});

describe('sound sets', () => {
  test('each has its program in Notes mode', async () => {
    const app = await createMidiApp();
    for (const { id, midiProgram } of [...SOUND_SETS, { id: 'current-rhythm', midiProgram: 0 }]) {
      app.sendProgram(midiProgram);
      expect(app.getSettings().soundSetId).toBe(id);
    }
  });

  test('none is selected in Program Change mode', async () => {
    const app = await createMidiApp(PC_MODE);
    app.sendProgram(17);
    expect(app.getSettings().soundSetId).toBe('current-rhythm');
  });
});

describe('on the Songs tab', () => {
  async function createSongsApp() {
    const app = await createMidiApp({
      'songs/song-a': createSong([{}]),
      'songs/song-b': createSong([{ rhythmId: 'bell' }], { id: 'song-b', order: 1 }),
    });
    app.store.dispatch(tabActivated('songs'));
    return app;
  }

  test('D2 moves to the next song, and wraps', async () => {
    const app = await createSongsApp();
    const songIds = [1, 2, 3].map(() => {
      app.sendNote(50);
      return app.getTransport().selectedSongId;
    });
    expect(songIds).toEqual(['song-a', 'song-b', 'song-a']);
  });

  test('C2 previews the selected song', async () => {
    const app = await createSongsApp();
    app.sendBytes(0x90, 50, 127, 50, 127, 48, 127);
    expect(app.getStatus().song?.songId).toBe('song-b');
  });
});

describe('filters', () => {
  test.each([
    [0, 16, 'playing'],
    [3, 3, 'playing'],
    [3, 4, 'stopped'],
  ])('with input channel %i, PC 13 on channel %i leaves it %s', async (setting, channel, state) => {
    const app = await createMidiApp({ 'settings/midiInChannel': setting });
    app.sendBytes(0xc0 + channel - 1, 13);
    expect(app.getStatus().state).toBe(state);
  });

  test('a disabled input stays disabled after a restart', async () => {
    const { store, storage } = await createMidiApp();
    store.dispatch(setDeviceEnabled(store.getState().midi.devices[0], false));
    store.dispatch(flushRecords());
    const restarted = createTestApp(storage);
    restarted.midi.setPluggedIn(true);
    await flushPromises();
    restarted.midi.playBytes([0x90, 62, 127], 0);
    expect(restarted.store.getState().midi.devices).toHaveLength(2);
    expect(restarted.store.getState().transport.selectedPadIndex).toBeNull();
  });
});

describe('MIDI learn', () => {
  async function learnTrigger(action, bytes: number[]) {
    const app = await createMidiApp();
    app.store.dispatch(learningActionSet(action));
    app.sendBytes(...bytes);
    return app;
  }

  test('the message that is learned does not also act', async () => {
    const app = await learnTrigger('pad2', PLAY);
    expect(app.getStatus().state).toBe('stopped');
  });

  test('a learned trigger takes precedence over the built-in map', async () => {
    const app = await learnTrigger('pad2', PLAY);
    app.sendBytes(...PLAY);
    expect(app.getTransport()).toMatchObject({ selectedPadIndex: 1, status: { state: 'stopped' } });
  });

  test('a learned pedal acts once for each press', async () => {
    const app = await learnTrigger('playOrStop', [0xb0, 64, 127, 64, 0]);
    for (const value of [30, 70, 127, 90, 0]) app.sendController(64, value);
    expect(app.getStatus().state).toBe('playing');
  });

  test('Bank Select before a Program Change is not learned', async () => {
    const app = await learnTrigger('end', [0xb0, 0, 0, 32, 0, 0xc0, 40]);
    expect(app.getSettings().learnedBindings).toEqual([
      { action: 'end', trigger: { type: 'program', number: 40 } },
    ]);
  });
});
