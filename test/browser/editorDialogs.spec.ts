import { expect } from '@playwright/test';
import {
  answerDialog,
  chooseMenuAction,
  getCell,
  getListedRhythm,
  openInEditor,
  readStoredText,
  saveAs,
} from './support/editorPage';
import { createRhythm, createSong } from '../support/builders';
import { getButton, openApp, openTab, test } from './support/app';

const EXITS = [
  {
    name: 'the back button',
    width: 390,
    heading: 'Editor',
    exit: (page) => getButton(page, 'Back').click(),
  },
  {
    name: 'another tab',
    width: 390,
    heading: 'Live Pads',
    exit: (page) => openTab(page, 'Live Pads'),
  },
  {
    name: 'another rhythm',
    width: 1180,
    heading: 'Rhythm B',
    exit: (page) => getListedRhythm(page, 'Rhythm B').click(),
  },
];

for (const { name, width, heading, exit } of EXITS) {
  test(`leaving by ${name} asks "Discard changes?", and both answers work`, async ({ page }) => {
    await page.setViewportSize({ width, height: 820 });
    await openInEditor(page, createRhythm(), {
      'rhythms/b': createRhythm({ id: 'b', name: 'Rhythm B' }),
    });
    await getCell(page, 'Caixa', 2).click();

    await exit(page);
    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    await answerDialog(page, 'Cancel');
    await expect(getButton(page, 'Caixa, step 2: normal')).toBeVisible();

    await exit(page);
    await answerDialog(page, 'Discard');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await openTab(page, 'Editor');
    await getListedRhythm(page, 'Rhythm A').click();
    await expect(getButton(page, 'Caixa, step 2: rest')).toBeVisible();
  });
}

test('a new rhythm is not saved without a name', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Editor');
  await getButton(page, 'New').click();
  await saveAs(page, '  ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name of 1 to 40 characters');
});

test('deleting a playing rhythm names its songs and pads, and both answers work', async ({
  page,
}) => {
  await openInEditor(page, createRhythm(), {
    'songs/song-a': createSong([{}]),
    'pads/0': 'rhythm-a',
    'pads/2': 'rhythm-a',
  });
  await getButton(page, 'Play').click();

  await chooseMenuAction(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(
    'It is in the song “Song A”. It is on pads 1, 3.',
  );
  await answerDialog(page, 'Cancel');
  await expect(getButton(page, 'Stop')).toBeVisible();
  expect(await readStoredText(page, 'rhythms/rhythm-a')).not.toBeNull();

  await chooseMenuAction(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await readStoredText(page, 'rhythms/rhythm-a')).toBeNull();
  await openTab(page, 'Live Pads');
  await expect(getButton(page, 'Pad 3: Missing rhythm')).toBeVisible();
});
