import { expect, test } from 'vitest';
import { getNewPartSettings } from '../../src/music/songEdits';
import {
  addPart,
  auditionPart,
  changePart,
  deletePart,
  duplicatePart,
  movePart,
} from '../../src/state/songs/partCommands';
import { playSong } from '../../src/state/transport/transportCommands';
import { createRhythm, createSong } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createSongsApp } from './songsApp';

const SONG = createSong([{ label: 'A' }, { label: 'B', tempo: 120 }, { label: 'C' }]);
const SETTINGS = { rhythmId: 'rhythm-a', bars: 4, jamLevel: 20, fillEvery: 2 };
const RHYTHM_RECORDS = { 'rhythms/rhythm-a': createRhythm({ tempo: 68, tempoRange: [54, 100] }) };

test.each([
  ['addPart', addPart(SONG.id, { ...SETTINGS, label: 'D' }), 'ABCD'],
  ['duplicatePart', duplicatePart(SONG.id, 'part-0'), 'AABC'],
  ['movePart to the top', movePart(SONG.id, 'part-2', 0), 'CAB'],
  ['movePart down', movePart(SONG.id, 'part-0', 1), 'BAC'],
  ['deletePart', deletePart(SONG.id, 'part-1'), 'AC'],
  ['changePart of a deleted part', changePart(SONG.id, 'deleted', SETTINGS), 'ABC'],
])('%s stores the expected sequence', (_, command, expectedLabels) => {
  const { store, loadParts } = createSongsApp([SONG]);
  store.dispatch(command);
  expect(loadParts().map(({ label }) => label)).toEqual([...expectedLabels]);
});

test('settings without a label or tempo remove them from the part', () => {
  const { store, loadParts } = createSongsApp([SONG]);
  store.dispatch(changePart(SONG.id, 'part-1', SETTINGS));
  expect(loadParts()[1]).toEqual({ ...SETTINGS, id: 'part-1', order: 1 });
});

test.each([
  { bpm: 80, tempoLock: false, expectedBpm: 80 },
  { bpm: 120, tempoLock: false, expectedBpm: 68 },
  { bpm: 120, tempoLock: true, expectedBpm: 120 },
])(
  'at $bpm BPM with tempoLock $tempoLock, the first part sets $expectedBpm BPM',
  ({ bpm, tempoLock, expectedBpm }) => {
    const { store, loadSongs } = createSongsApp([createSong([])], {
      ...RHYTHM_RECORDS,
      'settings/bpm': bpm,
      'settings/tempoLock': tempoLock,
    });
    store.dispatch(addPart(SONG.id, SETTINGS));
    expect(loadSongs()[0].tempo).toBe(expectedBpm);
  },
);

test('adding a part keeps a tempo that the song already has', () => {
  const { store, loadSongs } = createSongsApp([createSong([], { tempo: 150 })], RHYTHM_RECORDS);
  store.dispatch(addPart(SONG.id, SETTINGS));
  expect(loadSongs()[0].tempo).toBe(150);
});

test('a new part continues the last one without its label', () => {
  const song = createSong([{}, { ...SETTINGS, label: 'Chorus' }]);
  expect(getNewPartSettings(song, 'batucada')).toEqual(SETTINGS);
});

test('playback follows a part that is moved while the song plays', async () => {
  const { store, output } = createSongsApp([SONG], RHYTHM_RECORDS);
  store.dispatch(playSong(SONG.id));
  await flushPromises();
  store.dispatch(movePart(SONG.id, 'part-2', 1));
  output.advanceBy(3);
  expect(store.getState().transport.status.song?.partId).toBe('part-2');
});

test("an audition plays one bar at the part's tempo", async () => {
  const { store, output } = createSongsApp([], RHYTHM_RECORDS);
  store.dispatch(auditionPart('rhythm-a', 60));
  await flushPromises();
  output.advanceBy(10);
  expect(output.listPlayedHits().map(({ time }) => Math.round(time))).toEqual([0, 1, 2, 3]);
});
