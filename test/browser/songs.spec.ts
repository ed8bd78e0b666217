import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import {
  chooseMenuAction,
  createNumberedSongs,
  getDialog,
  getPartRows,
  getSongRows,
  openParts,
  openSongs,
} from './support/songsPage';
import { getButton, getSlider, getTransport, test } from './support/app';

async function addPart(page: Page, barCount: number) {
  await getButton(page, 'Add part').tap();
  await page.getByRole('radio', { name: String(barCount), exact: true }).tap();
  await getButton(page, 'Add').tap();
}

/** Returns a handle to an object whose `value` is the highest bar number shown from now on. */
function trackHighestBar(page: Page) {
  return getTransport(page)
    .getByText(/^Bar \d+$/)
    .evaluateHandle((counter) => {
      const highestBar = { value: 0 };
      new MutationObserver(() => {
        highestBar.value = Math.max(highestBar.value, Number(counter.textContent.match(/\d+/)));
      }).observe(counter, { subtree: true, characterData: true, childList: true });
      return highestBar;
    });
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test('a new song with parts of 2 and 4 bars stops after 6 bars', async ({ page }) => {
  await openSongs(page, []);
  await expect(page.getByText('No songs yet')).toBeVisible();
  await getButton(page, 'New song').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Festa');
  await getButton(page, 'Create').click();
  await addPart(page, 2);
  await addPart(page, 4);
  await getButton(page, 'Song settings').click();
  await getSlider(page, 'Song tempo').press('End');
  await getButton(page, 'Close').click();
  await expect(page.getByText('240 BPM · 6 bars · 0:06')).toBeVisible();

  const highestBar = await trackHighestBar(page);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Stop').waitFor();
  await getButton(page, 'Play').waitFor();
  expect(await highestBar.jsonValue()).toEqual({ value: 6 });
});

test('a song is deleted only after confirmation', async ({ page }) => {
  const dialog = getDialog(page, 'Delete this song?');
  await openSongs(page, createNumberedSongs(2));
  await chooseMenuAction(page, 'Song 1', 'Delete');
  await getButton(dialog, 'Cancel').click();
  await chooseMenuAction(page, 'Song 2', 'Delete');
  await getButton(dialog, 'Delete').click();
  await expect(getSongRows(page)).toHaveText([/^Song 1/]);
});

test('a typed label is discarded only after confirmation', async ({ page }) => {
  const dialog = getDialog(page, 'Discard changes?');
  await openParts(page);
  await chooseMenuAction(page, 'part 1', 'Edit');
  await page.getByRole('textbox').fill('Refrão');
  await page.keyboard.press('Escape');
  await getButton(dialog, 'Cancel').click();
  await expect(page.getByRole('textbox')).toHaveValue('Refrão');

  await getButton(page, 'Close').click();
  await getButton(dialog, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPartRows(page).first()).toContainText('Verse');
});

test('the keyboard opens a song and reorders its parts', async ({ page }) => {
  await openSongs(page, createNumberedSongs(1));
  for (const name of ['Options for Song 1', 'Open', 'Options for part 1', 'Move down']) {
    await getButton(page, name).press('Enter');
  }
  await expect(getPartRows(page)).toHaveText([/^Chorus/, /^Verse/, /^Solo/]);
  await expect(getButton(page, 'Options for part 2')).toBeFocused();
});

test('End finishes a song that was started at a part and is looping it', async ({ page }) => {
  const loopSwitch = page.getByRole('switch', { name: 'Loop part' });
  await openParts(page);
  await getButton(page, 'Start at part 2').click();
  await loopSwitch.click();
  await expect(loopSwitch).toBeChecked();
  await expect(page.getByRole('group', { name: 'Song timeline' })).toHaveText(/^1:\d\d/);
  await getButton(page, 'End').click();
  await expect(getButton(page, 'Play')).toBeVisible({ timeout: 20_000 });
});

test('the list beside the parts, and the part sheet, have no axe violations', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openSongs(page, createNumberedSongs(2));
  await getSongRows(page).first().click();
  await expect(getPartRows(page)).toHaveCount(3);
  await expect(getSongRows(page)).toHaveCount(2);
  expect(await listAxeViolations(page)).toEqual([]);

  await getButton(page, 'Add part').click();
  expect(await listAxeViolations(page)).toEqual([]);
});
