import { expect, type Page } from '@playwright/test';
import { createMidiFile, createNotes, createRockBeat, createTempo } from '../import/midiBuilder';
import { getButton, getSlider, openApp, openTab, test } from './support/app';
import { answerDialog, getCell, getRadio } from './support/editorPage';

async function chooseFile(page: Page, buttonName: string, name: string, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: 'audio/midi', buffer: Buffer.from(bytes) });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Editor');
});

test('a MIDI file becomes a rhythm with the chosen channel, bar and sound', async ({ page }) => {
  const drums = [...createRockBeat(2, 0, 3), ...createNotes(36, [4.25], 100, 3)];
  const bytes = createMidiFile([[createTempo(97), ...createNotes(75, [0]), ...drums]]);
  await chooseFile(page, 'Import MIDI file', 'Rock.mid', bytes);

  await getRadio(page, 'Channel 3').click();
  await getSlider(page, 'Bar').press('End');
  await answerDialog(page, 'Listen');
  await expect(getButton(page.getByRole('dialog'), 'Stop')).toBeVisible();
  await answerDialog(page, /^Bumbo Note 36/);
  await answerDialog(page, /^Zabumba/);
  await answerDialog(page, 'Done');
  await answerDialog(page, 'Save to User');

  await expect(getCell(page, 'Zabumba', 2)).toHaveAccessibleName(/normal/);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('a damaged file gets its cause, and another file can be chosen', async ({ page }) => {
  const bytes = createMidiFile([[createTempo(300), ...createRockBeat()]]);
  await chooseFile(page, 'Import MIDI file', 'Cut.mid', bytes.subarray(0, 40));
  await expect(page.getByRole('alert')).toContainText('cut short');

  await chooseFile(page, 'Choose another file', 'Whole.mid', bytes);
  await expect(page.getByRole('dialog')).toContainText('300 BPM is out of range');
});
