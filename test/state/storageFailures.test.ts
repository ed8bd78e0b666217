import { describe, expect, test, vi } from 'vitest';
import {
  deleteDocument,
  editCopy,
  editRhythm,
  saveDocument,
} from '../../src/state/editor/documentCommands';
import { assignPad } from '../../src/state/pads/padCommands';
import type { AppStore, RootState } from '../../src/state/rootReducer';
import { restoreBackup } from '../../src/state/sharing/restoreCommands';
import { addPart } from '../../src/state/songs/partCommands';
import { deleteSong, moveSong } from '../../src/state/songs/songCommands';
import { selectOrderedSongIds } from '../../src/state/songs/songSelectors';
import { loadRecords, type LoadResult } from '../../src/state/storage/loadRecords';
import { flushRecords } from '../../src/state/storage/storageCommands';
import { createBackup, EDITED_RHYTHM, LIBRARY, RHYTHM, SONG } from '../sharing/sharingSupport';
import { createSong } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';

/** `kill` fails every later write too, which leaves storage as a killed app does. */
const FAILURE_MODES = ['once', 'kill'] as const;
type FailureMode = (typeof FAILURE_MODES)[number];

type StoredValues = Record<string, unknown>;
type Operation = (store: AppStore) => unknown;

function loadEntries(entries: Map<string, string>) {
  const storage = new MemoryStorage();
  for (const [key, text] of entries) storage.set(key, text);
  return loadRecords(storage);
}

/** Returns the app, and what a launch would load after each attempted write. */
function runWithFailure(
  records: StoredValues,
  operation: Operation,
  failingIndex: number,
  mode: FailureMode,
) {
  const app = createTestApp(new MemoryStorage(records));
  const { entries } = app.storage;
  const snapshots: Map<string, string>[] = [];
  function attemptWrite(write: () => unknown) {
    const index = snapshots.length;
    const isFailing = mode === 'kill' ? index >= failingIndex : index === failingIndex;
    if (!isFailing) write();
    snapshots.push(new Map(entries));
    if (isFailing) throw new Error(`Write ${index} failed`);
  }
  const spies = [
    vi
      .spyOn(app.storage, 'set')
      .mockImplementation((key, text) => attemptWrite(() => entries.set(key, text))),
    vi
      .spyOn(app.storage, 'remove')
      .mockImplementation((key) => attemptWrite(() => entries.delete(key))),
  ];
  const result = operation(app.store);
  for (const spy of spies) spy.mockRestore();
  return { ...app, result, launches: snapshots.map(loadEntries) };
}

function runWithEachFailure(records: StoredValues, operation: Operation, mode: FailureMode) {
  const { launches } = runWithFailure(records, operation, Infinity, mode);
  expect(launches).not.toEqual([]);
  return launches.map((_, index) => runWithFailure(records, operation, index, mode));
}

function listLaunches(records: StoredValues, operation: Operation, mode: FailureMode) {
  return runWithEachFailure(records, operation, mode).flatMap(({ launches }) => launches);
}

function listDanglingRhythmIds({ records: { songs, pads, rhythms } }: LoadResult) {
  const partRhythmIds = Object.values(songs).flatMap(({ parts }) =>
    parts.map((part) => part.rhythmId),
  );
  return [...partRhythmIds, ...Object.values(pads)].filter(
    (id) => id !== 'batucada' && !rhythms[id],
  );
}

const DRAFT_RECORDS = { ...LIBRARY, 'drafts/rhythm-a': EDITED_RHYTHM };

const saveRhythm: Operation = ({ dispatch }) => {
  dispatch(editRhythm(RHYTHM));
  dispatch(saveDocument('Saved'));
};

const deleteRhythmAndSong: Operation = ({ dispatch }) => {
  dispatch(editRhythm(RHYTHM));
  dispatch(deleteDocument());
  dispatch(deleteSong(SONG.id));
};

const useNewRhythm: Operation = ({ dispatch, getState }) => {
  dispatch(editCopy(RHYTHM));
  const rhythmId = getState().editor.draft!.id;
  dispatch(addPart(SONG.id, { rhythmId, bars: 4, jamLevel: 0, fillEvery: 0 }));
  dispatch(assignPad(1, rhythmId));
};

/** Consecutive orders leave no room, so a move renumbers several songs. */
const SONG_IDS = ['a', 'b', 'c', 'd', 'e'];
const CROWDED_SONGS = Object.fromEntries(
  SONG_IDS.map((id, order) => [`songs/${id}`, createSong([], { id, order })]),
);

const BACKUP = await createBackup(LIBRARY);
const RESTORE_RECORDS = {
  'rhythms/rhythm-a': EDITED_RHYTHM,
  'songs/song-a': SONG,
  'pads/0': 'batucada',
};

const restore: Operation = ({ dispatch }) =>
  dispatch(
    restoreBackup(BACKUP, { policy: 'keepBoth', replacesPads: true, replacesSettings: true }),
  );

describe.each(FAILURE_MODES)('with a failure (%s) at each write', (mode) => {
  test('a save leaves the old rhythm with its draft, or the new rhythm alone', () => {
    for (const { records } of listLaunches(DRAFT_RECORDS, saveRhythm, mode)) {
      expect([records.rhythms[RHYTHM.id], records.drafts[RHYTHM.id]]).toBeOneOf([
        [RHYTHM, EDITED_RHYTHM],
        [{ ...EDITED_RHYTHM, name: 'Saved', updatedAt: expect.any(String) }, undefined],
      ]);
    }
  });

  test('a deletion leaves each record whole or absent', () => {
    const expected = loadRecords(new MemoryStorage(DRAFT_RECORDS)).records;
    for (const { records, damagedCount } of listLaunches(
      DRAFT_RECORDS,
      deleteRhythmAndSong,
      mode,
    )) {
      expect(expected).toMatchObject(records);
      expect(damagedCount).toBe(0);
    }
  });

  test.each([
    ['e', 1],
    ['a', 2],
    ['b', 3],
  ])('moving song %s to index %i keeps every song, and the order of the others', (id, index) => {
    const move: Operation = ({ dispatch }) => dispatch(moveSong(id, index));
    for (const { records } of listLaunches(CROWDED_SONGS, move, mode)) {
      const songIds = selectOrderedSongIds({ records } as RootState);
      expect(songIds).toContain(id);
      expect(songIds.filter((other) => other !== id)).toEqual(
        SONG_IDS.filter((other) => other !== id),
      );
    }
  });

  test.each([
    ['a save', DRAFT_RECORDS, saveRhythm],
    ['a deletion', DRAFT_RECORDS, deleteRhythmAndSong],
    ['a reorder', CROWDED_SONGS, ({ dispatch }: AppStore) => dispatch(moveSong('e', 1))],
  ])('a retry completes %s', (_, records, operation) => {
    for (const { store, storage } of runWithEachFailure(records, operation, mode)) {
      store.dispatch(flushRecords());
      expect(loadEntries(storage.entries).records).toEqual(store.getState().records);
    }
  });

  test.each([
    ['using a new rhythm', LIBRARY, useNewRhythm],
    ['a restore', RESTORE_RECORDS, restore],
  ])('%s stores no song or pad before its rhythm', (_, records, operation) => {
    expect(listLaunches(records, operation, mode).flatMap(listDanglingRhythmIds)).toEqual([]);
  });

  test('a restore leaves the stored rhythm and song whole', () => {
    for (const { records } of listLaunches(RESTORE_RECORDS, restore, mode))
      expect(records).toMatchObject({
        rhythms: { 'rhythm-a': EDITED_RHYTHM },
        songs: { 'song-a': SONG },
      });
  });

  test('after a restore the state equals what is stored', () => {
    for (const { store, storage } of runWithEachFailure(RESTORE_RECORDS, restore, mode))
      expect(store.getState().records).toEqual(loadEntries(storage.entries).records);
  });

  test('restoring again after a restart completes it without duplicates', () => {
    for (const { storage } of runWithEachFailure(RESTORE_RECORDS, restore, mode)) {
      restore(createTestApp(storage).store);
      const { rhythms, songs, drafts } = loadEntries(storage.entries).records;
      expect([rhythms, songs, drafts].map((items) => Object.keys(items).length)).toEqual([2, 2, 1]);
    }
  });
});

test('a restore that runs out of room is reported and reverted', () => {
  for (const { result, storage } of runWithEachFailure(RESTORE_RECORDS, restore, 'once')) {
    expect(result).toBe(false);
    expect(storage.entries).toEqual(new MemoryStorage(RESTORE_RECORDS).entries);
  }
});
