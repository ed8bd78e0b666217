import { expect, test, vi } from 'vitest';
import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { SOUND_SETS } from '../../src/library/sounds/soundSets';
import {
  closeDocument,
  deleteDocument,
  editCopy,
  editNewRhythm,
  editRhythm,
  restoreLatestDraft,
  saveDocument,
} from '../../src/state/editor/documentCommands';
import { tapStep, undoEdit } from '../../src/state/editor/editCommands';
import {
  selectHasUnsavedChanges,
  selectNeverSavedDrafts,
} from '../../src/state/editor/editorSelectors';
import { toggleFavourite } from '../../src/state/rhythms/rhythmCommands';
import { encodeRecord } from '../../src/state/storage/recordFormat';
import { reloadRecord } from '../../src/state/storage/storageCommands';
import { createRhythm, formatSteps } from '../support/builders';
import { createTestApp, MemoryStorage } from '../support/testApp';
import { openEditor } from './editorSupport';

function restartAndRestore(storage: MemoryStorage) {
  const { store } = createTestApp(storage);
  store.dispatch(restoreLatestDraft());
  return store.getState();
}

test('a new rhythm has the rows of the sound set', () => {
  const [soundSet] = SOUND_SETS;
  const { dispatch, getDocument } = openEditor(undefined, { 'settings/soundSetId': soundSet.id });
  dispatch(editNewRhythm('Untitled'));
  expect(getDocument().rhythm.tracks.map(({ soundId }) => soundId)).toEqual(soundSet.soundIds);
});

test('editing a built-in rhythm changes only a copy in the User bank', () => {
  const { store } = createTestApp();
  const expectedPreset = structuredClone(findBuiltInRhythm('batucada'));
  store.dispatch(editRhythm(findBuiltInRhythm('batucada')!));
  store.dispatch(tapStep(0, 1));
  expect(Object.values(store.getState().records.rhythms)).toMatchObject([
    { name: 'Batucada (2)', bankId: 'user', builtIn: false },
  ]);
  expect(findBuiltInRhythm('batucada')).toEqual(expectedPreset);
});

test('copies of a 40-character name are numbered within 40 characters', () => {
  const rhythm = createRhythm({ name: 'x'.repeat(40) });
  const { dispatch, getDocument } = openEditor(rhythm);
  dispatch(editCopy(rhythm));
  dispatch(editCopy(rhythm));
  expect(getDocument().rhythm.name).toBe(`${'x'.repeat(36)} (3)`);
});

test('an edit and a save each write one record', () => {
  const { dispatch, storage } = openEditor(undefined, { 'rhythms/b': createRhythm({ id: 'b' }) });
  const set = vi.spyOn(storage, 'set');
  dispatch(tapStep(0, 1));
  dispatch(saveDocument('Rhythm A'));
  expect(set.mock.calls.map(([key]) => key)).toEqual(['drafts/rhythm-a', 'rhythms/rhythm-a']);
});

test('an unsaved edit is restored as unsaved after a restart', () => {
  const { dispatch, storage } = openEditor();
  dispatch(tapStep(0, 1));
  const state = restartAndRestore(storage);
  expect(formatSteps(state.editor.draft!.tracks[0])).toBe('32..3...3...3...');
  expect(selectHasUnsavedChanges(state)).toBe(true);
});

test.each([
  ['saving', saveDocument('Rhythm A')],
  ['discarding', closeDocument()],
  ['deleting', deleteDocument()],
])('%s leaves no draft to restore', (_, command) => {
  const { dispatch, storage } = openEditor();
  dispatch(tapStep(0, 1));
  dispatch(command);
  expect(restartAndRestore(storage).editor.draft).toBeNull();
});

test('the draft outlives a save that failed', () => {
  const { dispatch, storage } = openEditor();
  dispatch(tapStep(0, 1));
  storage.isFull = true;
  dispatch(saveDocument('Rhythm A'));
  expect(formatSteps(restartAndRestore(storage).editor.draft!.tracks[0])).toBe('32..3...3...3...');
});

test('the latest of several drafts opens, and the others are listed', () => {
  const state = restartAndRestore(
    new MemoryStorage({
      'drafts/older': createRhythm({ id: 'older', updatedAt: '2027-01-01T00:00:00.000Z' }),
      'drafts/newer': createRhythm({ id: 'newer', updatedAt: '2027-01-02T00:00:00.000Z' }),
    }),
  );
  expect(state.editor.draft!.id).toBe('newer');
  expect(selectNeverSavedDrafts(state)).toMatchObject([{ id: 'older' }]);
});

test('saving keeps a star given while the rhythm was open', () => {
  const { dispatch, getState } = openEditor();
  dispatch(toggleFavourite(createRhythm()));
  dispatch(tapStep(0, 1));
  dispatch(saveDocument('Rhythm A'));
  expect(getState().records.rhythms['rhythm-a'].favourite).toBe(true);
});

test('undo keeps the name given on the first save', () => {
  const { dispatch, getDocument } = openEditor();
  for (const command of [
    editNewRhythm('Untitled'),
    tapStep(0, 0),
    saveDocument('Test'),
    undoEdit(),
  ])
    dispatch(command);
  expect(getDocument().rhythm.name).toBe('Test');
});

test('an unchanged open rhythm follows a save in another browser tab', () => {
  const { dispatch, getDocument } = openEditor();
  dispatch(reloadRecord('rhythms/rhythm-a', encodeRecord(createRhythm({ name: 'Renamed' }))));
  expect(getDocument().rhythm.name).toBe('Renamed');
});

test('unsaved changes outlive a deletion in another browser tab', () => {
  const { dispatch, getDocument } = openEditor();
  dispatch(tapStep(0, 1));
  dispatch(reloadRecord('rhythms/rhythm-a', undefined));
  expect(formatSteps(getDocument().rhythm.tracks[0])).toBe('32..3...3...3...');
});
