import { expect, test, vi } from 'vitest';
import {
  addSong,
  changeSong,
  deleteSong,
  duplicateSong,
  moveSong,
  pickSong,
} from '../../src/state/songs/songCommands';
import { selectCurrentSong, selectOrderedSongIds } from '../../src/state/songs/songSelectors';
import { flushRecords } from '../../src/state/storage/storageCommands';
import { playSong } from '../../src/state/transport/transportCommands';
import { createSong } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createSongsApp } from './songsApp';

const SONG_A = createSong([{ rhythmId: 'batucada', bars: 8 }], { tempo: 90, playsEnding: true });
const SONG_B = { ...SONG_A, id: 'song-b', name: 'Song B', order: 1, tempo: 140 };

async function createPlayingApp() {
  const app = createSongsApp([SONG_A, SONG_B]);
  app.store.dispatch(playSong(SONG_A.id));
  await flushPromises();
  return app;
}

test('a new song is stored at the end of the list and selected', () => {
  const { store, loadSongs } = createSongsApp([SONG_A]);
  store.dispatch(addSong('Festa'));
  expect(loadSongs().map(({ name }) => name)).toEqual(['Song A', 'Festa']);
  expect(selectCurrentSong(store.getState())?.name).toBe('Festa');
});

test('a duplicate follows its original and has its settings', () => {
  const { store, loadSongs } = createSongsApp([SONG_A, SONG_B]);
  store.dispatch(duplicateSong(SONG_A.id));
  expect(loadSongs()).toMatchObject([
    { name: 'Song A' },
    {
      name: 'Song A (2)',
      tempo: 90,
      playsEnding: true,
      parts: [{ rhythmId: 'batucada', bars: 8 }],
    },
    { name: 'Song B' },
  ]);
});

test('moving one of 500 songs writes one record', () => {
  const { store, storage, loadSongs } = createSongsApp([]);
  for (let index = 0; index < 500; index++) store.dispatch(addSong(`Song ${index}`));
  const setRecord = vi.spyOn(storage, 'set');
  store.dispatch(moveSong(selectOrderedSongIds(store.getState())[499], 1));
  expect(setRecord).toHaveBeenCalledOnce();
  expect(loadSongs()[1].name).toBe('Song 499');
});

test('a change that the next launch would reject is not stored', () => {
  const { store, loadSongs } = createSongsApp([SONG_A]);
  expect(() => store.dispatch(changeSong(SONG_A.id, { tempo: 999 }))).toThrow(/999/);
  expect(loadSongs()).toEqual([SONG_A]);
});

test('an edit made while storage is full is saved once there is room', () => {
  const { store, storage, loadSongs } = createSongsApp([SONG_A]);
  storage.isFull = true;
  store.dispatch(changeSong(SONG_A.id, { name: 'Renamed' }));
  expect(loadSongs()).toEqual([SONG_A]);
  storage.isFull = false;
  store.dispatch(flushRecords());
  expect(loadSongs()[0].name).toBe('Renamed');
});

test.each([
  { tempoLock: false, expectedBpm: 90 },
  { tempoLock: true, expectedBpm: 120 },
])(
  'selecting a 90 BPM song with tempoLock $tempoLock shows $expectedBpm BPM',
  ({ tempoLock, expectedBpm }) => {
    const { store } = createSongsApp([SONG_A], { 'settings/tempoLock': tempoLock });
    store.dispatch(pickSong(SONG_A.id));
    expect(store.getState().records.settings.bpm).toBe(expectedBpm);
  },
);

test('selecting another song leaves the playing song and its tempo alone', async () => {
  const { store } = await createPlayingApp();
  store.dispatch(pickSong(SONG_B.id));
  expect(store.getState().transport.status.song?.songId).toBe(SONG_A.id);
  expect(store.getState().records.settings.bpm).toBe(90);
});

test.each([
  { songId: SONG_A.id, expectedState: 'stopped' },
  { songId: SONG_B.id, expectedState: 'playing' },
])(
  'deleting $songId while song-a plays leaves the transport $expectedState',
  async ({ songId, expectedState }) => {
    const { store } = await createPlayingApp();
    store.dispatch(deleteSong(songId));
    expect(store.getState().transport.status.state).toBe(expectedState);
  },
);
