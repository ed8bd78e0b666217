import { is } from 'valibot';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { rhythmSchema } from '../../src/formats/rhythmSchema';
import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { toggleFavourite } from '../../src/state/rhythms/rhythmCommands';
import { changeSetting } from '../../src/state/settings/settingsCommands';
import { recordsChanged } from '../../src/state/storage/recordsSlice';
import { flushRecords } from '../../src/state/storage/storageCommands';
import storageVersion1 from '../fixtures/storage-v1.json';
import { createRhythm, createTrack } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function loadState(storage: MemoryStorage) {
  return createTestApp(storage).store.getState();
}

test.each(Object.entries(storageVersion1))('the version 1 record %s opens whole', (key, text) => {
  const storage = new MemoryStorage();
  storage.set(key, text);
  expect(loadState(storage).records).toHaveProperty(key.split('/'), JSON.parse(text).value);
});

test('every built-in rhythm is valid as a stored rhythm', () => {
  expect(BUILT_IN_RHYTHMS.filter((rhythm) => !is(rhythmSchema, rhythm))).toEqual([]);
});

test('a star survives a restart', () => {
  const { store, storage } = createTestApp();
  store.dispatch(toggleFavourite(BUILT_IN_RHYTHMS[0]));
  expect(loadState(storage).records.stars).toEqual({ [BUILT_IN_RHYTHMS[0].id]: true });
});

test('a moving slider is written once, with its last value', () => {
  const { store, storage } = createTestApp();
  const set = vi.spyOn(storage, 'set');
  for (let swing = 1; swing <= 60; swing++) store.dispatch(changeSetting('swing', swing));
  vi.runAllTimers();
  expect(set).toHaveBeenCalledOnce();
  expect(loadState(storage).records.settings.swing).toBe(60);
});

describe.each([
  ['truncated', '{"version":1,"value":{"id":"second","na'],
  ['empty', ''],
  [
    'inconsistent',
    JSON.stringify({
      version: 1,
      value: createRhythm({ stepsPerBar: 16, tracks: [createTrack('3...')] }),
    }),
  ],
])('with one %s rhythm among three', (_, damagedText) => {
  function createDamagedStorage() {
    const storage = new MemoryStorage({
      'rhythms/first': createRhythm({ id: 'first' }),
      'rhythms/third': createRhythm({ id: 'third' }),
    });
    storage.set('rhythms/second', damagedText);
    return storage;
  }

  test('the others load', () => {
    expect(Object.keys(loadState(createDamagedStorage()).records.rhythms)).toEqual([
      'first',
      'third',
    ]);
  });

  test('the user is told once', () => {
    const storage = createDamagedStorage();
    expect(loadState(storage).notices).toEqual([{ type: 'damagedRecords', count: 1 }]);
    expect(loadState(storage).notices).toEqual([]);
  });

  test('the damaged bytes are kept', () => {
    const storage = createDamagedStorage();
    loadState(storage);
    expect([...storage.entries.values()]).toContain(damagedText);
  });
});

test('a record from a newer release is reported and left in place', () => {
  const storage = new MemoryStorage();
  storage.set('songs/new', '{"version":999,"value":{}}');
  expect(loadState(storage).notices).toEqual([{ type: 'newerRecords', count: 1 }]);
  expect(storage.getAllKeys()).toEqual(['songs/new']);
});

describe('when storage is full', () => {
  const edited = createRhythm({ name: 'Edited' });

  function saveToFullStorage() {
    const app = createTestApp(
      new MemoryStorage({ 'rhythms/rhythm-a': createRhythm(), 'drafts/rhythm-a': edited }),
    );
    app.storage.isFull = true;
    app.store.dispatch(
      recordsChanged([
        { collection: 'rhythms', id: edited.id, value: edited },
        { collection: 'drafts', id: edited.id, value: null },
      ]),
    );
    return app;
  }

  test('the failure is reported and the edit stays in memory', () => {
    const state = saveToFullStorage().store.getState();
    expect(state).toMatchObject({
      notices: [{ type: 'saveFailed' }],
      records: { rhythms: { 'rhythm-a': edited } },
    });
  });

  test('a restart finds the old record and the draft', () => {
    const { records } = loadState(saveToFullStorage().storage);
    expect(records).toMatchObject({
      rhythms: { 'rhythm-a': createRhythm() },
      drafts: { 'rhythm-a': edited },
    });
  });

  test('a retry saves the edit once there is room', () => {
    const { store, storage } = saveToFullStorage();
    storage.isFull = false;
    store.dispatch(flushRecords());
    expect(store.getState().notices).toEqual([]);
    expect(loadState(storage).records.rhythms['rhythm-a']).toEqual(edited);
  });
});
