import { expect, test } from 'vitest';
import type { SharedMusic } from '../../src/formats/sharedMusic';
import { createShareLink } from '../../src/state/sharing/outgoingCommands';
import {
  createPreview,
  playSharedMusic,
  saveSharedMusic,
} from '../../src/state/sharing/sharedMusicCommands';
import { createRhythm, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import {
  createApp,
  EDITED_RHYTHM,
  LIBRARY,
  readFile,
  readFixture,
  readLink,
  RHYTHM,
  SONG,
} from './sharingSupport';

const SHARED_SONG: SharedMusic = { kind: 'song', song: SONG, rhythms: [RHYTHM] };

async function listPreviewSoundIds(app: ReturnType<typeof createApp>, music: SharedMusic) {
  app.dispatch(playSharedMusic(createPreview(music)));
  await flushPromises();
  app.output.advanceBy(1.9);
  return [...new Set(app.output.listPlayedHits().map(({ soundId }) => soundId))];
}

test.each(['rhythm-v1.json', 'song-v1.json'])('the version 1 file %s opens whole', async (name) => {
  const {
    format: _format,
    version: _version,
    ...expected
  } = JSON.parse(readFixture(name).toString());
  expect(await readFile(readFixture(name))).toEqual(expected);
});

test('the link of a song holds the user rhythms of its parts and no others', async () => {
  const { dispatch } = createApp({ ...LIBRARY, 'rhythms/other': createRhythm({ id: 'other' }) });
  const link = dispatch(createShareLink({ type: 'song', song: SONG }, 'https://example.com/'));
  expect(await readLink(link)).toEqual(SHARED_SONG);
});

test('a preview plays the shared rhythm, not a stored one with the same id', async () => {
  const bell = createRhythm({
    tracks: [createTrack('3... 3... 3... 3...', { soundId: 'agogo-low' })],
  });
  const app = createApp({ 'rhythms/rhythm-a': bell, 'songs/song-a': SONG });
  expect(await listPreviewSoundIds(app, SHARED_SONG)).toEqual(['caixa-hit']);
});

test('a row with an unknown sound is silent while the others play', async () => {
  const tracks = [createTrack('3333 3333 3333 3333', { soundId: 'theremin' }), ...RHYTHM.tracks];
  const music: SharedMusic = { kind: 'rhythm', rhythm: createRhythm({ tracks }) };
  expect(await listPreviewSoundIds(createApp(), music)).toEqual(['caixa-hit']);
});

test('saving keeps a stored rhythm with the same id, and the song plays the copy', () => {
  const app = createApp({ 'rhythms/rhythm-a': EDITED_RHYTHM });
  app.dispatch(saveSharedMusic(SHARED_SONG));
  const { rhythms, songs } = app.loadRecords();
  expect(rhythms['rhythm-a']).toEqual(EDITED_RHYTHM);
  expect(rhythms[songs['song-a'].parts[0].rhythmId].tracks).toEqual(RHYTHM.tracks);
});

test('saving again reports that the music is present', () => {
  const { dispatch } = createApp({ 'rhythms/rhythm-a': EDITED_RHYTHM });
  dispatch(saveSharedMusic(SHARED_SONG));
  expect(dispatch(saveSharedMusic(SHARED_SONG))).toEqual({ status: 'present', name: SONG.name });
});

test('a saved rhythm becomes the current one', () => {
  const { dispatch, store } = createApp();
  dispatch(saveSharedMusic({ kind: 'rhythm', rhythm: RHYTHM }));
  expect(store.getState().records.settings).toMatchObject({ bankId: 'user', rhythmId: RHYTHM.id });
});

test('saving to full storage reports it and adds nothing', () => {
  const { dispatch, store, storage } = createApp();
  storage.isFull = true;
  expect(dispatch(saveSharedMusic(SHARED_SONG))).toEqual({ status: 'storageFull' });
  expect(store.getState().records).toEqual(createApp().loadRecords());
});
