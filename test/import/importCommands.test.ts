import { expect, test, vi } from 'vitest';
import { MAX_MIDI_FILE_BYTES } from '../../src/formats/midiImport/importFailure';
import type { PickedFile } from '../../src/ports/files';
import {
  createImportPreview,
  getImportName,
  playImportPreview,
  saveImportedGroove,
  selectIsImportPlaying,
  updateImportPreview,
} from '../../src/state/import/importCommands';
import { pickMidiFile } from '../../src/state/import/pickMidiFile';
import { selectUserRhythms } from '../../src/state/rhythms/rhythmSelectors';
import { selectIsPlaying } from '../../src/state/transport/transportSelectors';
import { createTestApp } from '../support/testApp';
import { importEvents } from './importSupport';
import { createRockBeat, createTempo } from './midiBuilder';

const { groove } = importEvents([createTempo(97), ...createRockBeat()]);

function pickFile(file: PickedFile | null) {
  const { store, files } = createTestApp();
  vi.spyOn(files, 'pickFile').mockResolvedValue(file);
  return store.dispatch(pickMidiFile());
}

test('a cancelled picker gives no file', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('an oversized file is refused without being read', async () => {
  const readBytes = vi.fn();
  const file = await pickFile({ name: 'a.mid', byteCount: MAX_MIDI_FILE_BYTES + 1, readBytes });
  expect(file?.content).toEqual({ success: false, failure: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a read error is reported', async () => {
  const readBytes = () => Promise.reject(new Error('No access'));
  const file = await pickFile({ name: 'a.mid', byteCount: 1, readBytes });
  expect(file?.content).toEqual({ success: false, failure: 'unreadable' });
});

test.each([
  ['Baião v1.2.MID', 'Baião v1.2'],
  [' .mid', 'Untitled'],
  [`${'a'.repeat(39)}🥁.mid`, 'a'.repeat(39)],
])('the file name %j gives the name %j', (fileName, expected) => {
  expect(getImportName(fileName, 'Untitled')).toBe(expected);
});

test('a saved import opens in the editor', () => {
  const { store } = createTestApp();
  store.dispatch(saveImportedGroove(groove, 'Rock'));
  expect(store.getState().editor.draft).toMatchObject({ ...groove, name: 'Rock' });
});

test('two imports of one file survive a restart under different names', () => {
  const { store, storage } = createTestApp();
  store.dispatch(saveImportedGroove(groove, 'Rock'));
  store.dispatch(saveImportedGroove(groove, 'Rock'));
  const rhythms = selectUserRhythms(createTestApp(storage).store.getState());
  expect(rhythms.map(({ name }) => name).sort()).toEqual(['Rock', 'Rock (2)']);
});

test("the preview plays at the file's tempo and stores no rhythm", () => {
  const { store } = createTestApp();
  store.dispatch(playImportPreview(createImportPreview(groove, 'Rock')));
  const state = store.getState();
  expect([selectIsImportPlaying(state), state.records.settings.bpm]).toEqual([true, 97]);
  expect(state.records.rhythms).toEqual({});
});

test('a changed choice leaves the tempo alone while the preview is stopped', () => {
  const { store } = createTestApp();
  store.dispatch(updateImportPreview(createImportPreview(groove, 'Rock')));
  expect(store.getState().records.settings.bpm).toBe(120);
});

test('saving stops the preview', () => {
  const { store } = createTestApp();
  store.dispatch(playImportPreview(createImportPreview(groove, 'Rock')));
  store.dispatch(saveImportedGroove(groove, 'Rock'));
  expect(selectIsPlaying(store.getState())).toBe(false);
});
