import { openApp } from '../browser/support/app';
import { test } from './appDriver';
import { LIBRARY, PRACTICE_SETTINGS, SONG_NAME } from './records';

test('song list', async ({ page, app }) => {
  await openApp(page, LIBRARY);
  await app.openTab('songs');
  await app.inspectState('songs');
  await app.tapButton('songs.songMenu', { name: SONG_NAME });
  await app.inspectState('songs-menu');
  await app.tapButton('common.delete');
  await app.inspectState('songs-delete');
  await app.closeSheet();
  await app.tapButton('songs.newSong');
  await app.tapButton('songs.create');
  await app.inspectState('songs-name-error');
  await page.getByRole('textbox').fill(SONG_NAME);
  await app.tapButton('songs.create');
  await page.getByText(app.t('songs.addFirstPart')).tap();
  await app.inspectState('songs-no-parts');
});

test('song parts', async ({ page, app }) => {
  await openApp(page, { ...LIBRARY, ...PRACTICE_SETTINGS });
  await app.openTab('songs');
  await app.tapButton('songs.songMenu', { name: SONG_NAME });
  await app.tapButton('songs.actions.open');
  await app.tapButton('songs.settings.title');
  await app.inspectState('song-settings');
  await app.closeSheet();
  await app.tapButton('songs.part.menu', { number: 1 });
  await app.inspectState('song-part-menu');
  await app.tapButton('songs.actions.edit');
  await app.inspectState('song-part');
  await app.tapOption('songs.partSheet.labels.solo');
  await app.closeSheet();
  await app.inspectState('song-part-discard');
  await app.tapButton('common.discard.confirm');
  await app.tapButton('songs.preview');
  await app.inspectState('song-playing');
});
