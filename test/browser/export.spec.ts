import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { WaveFile } from 'wavefile';
import { createRhythm, createSong } from '../support/builders';
import { getButton, test } from './support/app';
import { chooseMenuAction, openInEditor } from './support/editorPage';
import {
  chooseExportOption,
  downloadExport,
  getExportSheet,
  openSongExport,
} from './support/exportPage';

test('a rhythm downloads as a loop of the chosen length and rate', async ({ page }) => {
  const rhythm = createRhythm({ name: 'My "A/B" <b>groove' });
  await openInEditor(page, rhythm);
  await chooseMenuAction(page, 'Export');
  await getButton(page, 'Decrease: Length').click({ clickCount: 2 });
  await chooseExportOption(page, '44.1 kHz');
  const download = await downloadExport(page);

  const wav: any = new WaveFile(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('My -A-B- -b-groove.wav');
  expect(wav.getSamples()[0]).toHaveLength(176_400);
  await expect(getExportSheet(page)).toContainText(rhythm.name);
});

test('a song names what it leaves out, shows progress and can be cancelled', async ({ page }) => {
  const parts = [{ rhythmId: 'deleted' }, ...Array(4).fill({ rhythmId: 'baiao', bars: 64 })];
  const strips = { zabumba: { levelDb: 0, pan: null, isMuted: true } };
  await openSongExport(page, createSong(parts), { 'settings/mixStrips': strips });
  const sheet = getExportSheet(page);
  await expect(sheet).toContainText('Left out by the mixer: Zabumba');
  await expect(sheet).toContainText('1 part is skipped');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await getButton(sheet, 'Export').click();
  await expect(sheet.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await getButton(sheet, 'Cancel').click();
  await chooseExportOption(page, 'MIDI file');
  expect((await downloadExport(page)).suggestedFilename()).toBe('Song A.mid');
});
