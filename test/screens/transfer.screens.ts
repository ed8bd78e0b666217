import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openApp } from '../browser/support/app';
import { createMidiFile, createNotes, createRockBeat, createTempo } from '../import/midiBuilder';
import { test } from './appDriver';
import { LIBRARY, PRACTICE_SETTINGS, RHYTHM, RHYTHM_NAME, SONG_NAME } from './records';

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

test('export and share', async ({ page, app }) => {
  await openApp(page, { ...LIBRARY, ...PRACTICE_SETTINGS, 'settings/rhythmId': RHYTHM.id });
  await app.tapButton('grooves.about');
  await app.tapButton('common.export');
  await app.tapOption('exporting.formats.stems');
  await app.inspectState('export-rhythm');
  await app.closeSheet();
  await app.tapButton('common.share');
  await page.getByRole('textbox').waitFor();
  await app.inspectState('share');
  await app.closeSheet();
  await app.closeSheet();
  await app.openTab('songs');
  await app.tapButton('songs.songMenu', { name: SONG_NAME });
  await app.tapButton('common.export');
  // Samples that never arrive keep the export running.
  await page.route('**/samples/**', () => {});
  await app.tapOption('exporting.formats.mix');
  await app.tapButton('common.export');
  await app.inspectState('export-progress');
  await app.tapButton('common.cancel');
  await app.tapOption('exporting.formats.midi');
  await app.tapButton('common.export');
  await page.getByRole('alert').waitFor();
  await app.inspectState('export-done');
});

test('MIDI import', async ({ page, app }) => {
  const offGridNotes = createNotes(20, [0.1, 4.1]);
  const bytes = createMidiFile([
    [createTempo(300), ...createRockBeat(2), ...offGridNotes, ...createRockBeat(1, 0, 3)],
  ]);
  await openApp(page);
  await app.openTab('editor');
  await app.chooseFile('importing.title', `${RHYTHM_NAME}.mid`, bytes.subarray(0, 40));
  await app.inspectState('import-error');
  await app.chooseFile('importing.failures.retry', `${RHYTHM_NAME}.mid`, bytes);
  await app.inspectState('import');
  await app.tapByName(/ 36 /);
  await app.inspectState('import-sound');
});

test('restore and shared music', async ({ page, app }) => {
  const conflictingRhythm = { ...RHYTHM, id: 'r-meu-samba' };
  await openApp(page, { ...LIBRARY, 'rhythms/r-meu-samba': conflictingRhythm });
  await app.openTab('settings');
  await app.chooseFile('sharing.section.restore', 'backup.json', readFixture('backup-v1.json'));
  await app.inspectState('restore');
  await app.closeSheet();
  await app.chooseFile('sharing.section.openFile', 'cut.json', '{"format":');
  await app.inspectState('restore-error');
  await app.closeSheet();
  await app.chooseFile('sharing.section.openFile', 'rhythm.json', readFixture('rhythm-v1.json'));
  await app.inspectState('shared-rhythm');
  await app.closeSheet();
  await app.tapButton('sharing.section.openLink');
  await page.getByRole('textbox').fill(readFixture('link-v1.txt').trim());
  await app.inspectState('shared-link-prompt');
  await app.tapButton('sharing.paste.open');
  await app.inspectState('shared-song');
  await app.tapButton('common.save');
  await app.inspectState('shared-saved');
});
