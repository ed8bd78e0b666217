import { expect } from '@playwright/test';
import {
  answerDialog,
  chooseMenuAction,
  getCell,
  getListedRhythm,
  getRadio,
  listHitNames,
  openInEditor,
  saveAs,
} from './support/editorPage';
import {
  getButton,
  getSlider,
  getTransport,
  openApp,
  openBank,
  openTab,
  test,
} from './support/app';
import { LONG_PRESS_MS, performGesture, POINTER_TYPES } from './support/gestures';

for (const pointerType of POINTER_TYPES) {
  test(`hits added by ${pointerType} are in the User bank after a save and a restart`, async ({
    page,
  }) => {
    const press = (locator) => (pointerType === 'touch' ? locator.tap() : locator.click());
    await openApp(page);
    await openTab(page, 'Editor');
    await press(getButton(page, 'New'));
    await press(getCell(page, 'Surdo de primeira', 5));
    await press(getCell(page, 'Surdo de primeira', 5));
    await press(getRadio(page, 'Steps 9 to 16'));
    await press(getRadio(page, 'Muted'));
    await press(getCell(page, 'Surdo de primeira', 16));
    await saveAs(page, 'Test');

    await page.reload();
    await openBank(page, 'User');
    await expect(getListedRhythm(page, 'Test')).toBeVisible();
    await openTab(page, 'Editor');
    await getListedRhythm(page, 'Test').click();
    await expect.poll(() => listHitNames(page)).toEqual(['Surdo de primeira, step 5: accent']);
    await getRadio(page, 'Steps 9 to 16').click();
    await expect
      .poll(() => listHitNames(page))
      .toEqual(['Surdo de primeira, step 16: normal, Muted']);
  });
}

test('a long press clears a step', async ({ page }) => {
  await openInEditor(page);
  await getCell(page, 'Caixa', 1).hover();
  await performGesture(getCell(page, 'Caixa', 1), 'touch', { holdMs: LONG_PRESS_MS });
  await expect(getButton(page, 'Caixa, step 1: rest')).toBeVisible();
});

test('a swipe that starts on a cell scrolls the grid and edits nothing', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Editor');
  await getButton(page, 'New').click();
  await performGesture(getCell(page, 'Repinique', 2), 'touch', { deltaY: -200 });
  await expect(getCell(page, 'Chocalho', 2)).toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the keyboard moves across pages, edits steps and undoes', async ({ page }) => {
  await openInEditor(page);
  await getCell(page, 'Caixa', 1).focus();
  for (const [key, expectedName] of [
    ['ArrowRight', 'Caixa, step 2: rest'],
    ['Enter', 'Caixa, step 2: normal'],
    ['Space', 'Caixa, step 2: accent'],
    ['Delete', 'Caixa, step 2: rest'],
    ['Control+z', 'Caixa, step 2: accent'],
    ['End', 'Caixa, step 16: rest'],
    ['ArrowLeft', 'Caixa, step 15: rest'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.locator(':focus')).toHaveAccessibleName(expectedName);
  }
});

test('each drag of a slider is one undo step', async ({ page }) => {
  await openInEditor(page);
  await getButton(page, 'Row options').click();
  const slider = getSlider(page, 'Jam probability');
  await performGesture(slider, 'mouse', { deltaX: 190 });
  await performGesture(slider, 'mouse', { deltaX: -100 });
  await answerDialog(page, 'Close');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Row options').click();
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test('trying several sounds for a new row adds one row', async ({ page }) => {
  await openInEditor(page);
  await getButton(page, 'Add row').click();
  await getRadio(page, 'Metal').click();
  for (const name of [/^Gonguê/, /^Triângulo/, 'Done']) await answerDialog(page, name);
  await expect(getButton(page, /^Row \d/)).toHaveText(['Caixa', 'Triângulo']);
});

test('a duplicated preset can be randomized', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Editor');
  await getButton(page, 'Duplicate preset into User').click();
  await answerDialog(page, /^Batucada ?Samba/);
  await expect(page.getByRole('heading', { name: 'Batucada (2)' })).toBeVisible();
  const presetHits = await listHitNames(page);
  await getButton(page, 'Randomize pattern').click();
  await expect.poll(() => listHitNames(page)).not.toEqual(presetHits);
  await getButton(page, 'Randomize sounds').click();
  await expect(getButton(page, /^Row 1/)).not.toHaveText('Surdo de primeira');
});

test('a fill can have two bars of triplets', async ({ page }) => {
  await openInEditor(page);
  await getButton(page, 'Editing: Groove').click();
  await answerDialog(page, 'Add fill');
  await getButton(page, 'Editing: Fill 1').click();
  await answerDialog(page, 'Length and grid of Fill 1');
  for (const name of ['2 bars', '24 steps (triplets)']) await getRadio(page, name).click();
  await answerDialog(page, 'Close');
  for (const name of ['Bar 2', 'Steps 19 to 24']) await getRadio(page, name).click();
  await getButton(page, 'Caixa, step 20: rest').click();
  await expect(getButton(page, 'Caixa, step 20: normal')).toBeVisible();
  await getRadio(page, 'Bar 1').click();
  await expect(getButton(page, 'Caixa, step 20: rest')).toBeVisible();
});

test('a wide window shows all 24 steps of 3/4', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openInEditor(page);
  await chooseMenuAction(page, 'Meter, tempo and feel');
  await getRadio(page, '3/4').click();
  await answerDialog(page, 'Close');
  await expect
    .poll(() => listHitNames(page))
    .toEqual([1, 9, 17].map((number) => `Caixa, step ${number}: accent`));
  await expect(getCell(page, 'Caixa', 24)).toBeInViewport({ ratio: 0.99 });
});

test('the open rhythm takes over the music only on request', async ({ page }) => {
  await openApp(page, { 'settings/bpm': 240 });
  await getButton(page, 'Play').click();
  await openTab(page, 'Editor');
  await getButton(page, 'New').click();
  await getRadio(page, 'Pattern wheels').click();
  await page.getByText('Batucada is playing.').waitFor();
  await expect(page.getByTestId('step-cursor')).toBeHidden();
  await getButton(page, 'Hear this rhythm').click();
  await page.getByTestId('step-cursor').waitFor();
  await expect(getTransport(page)).toContainText('Untitled');
});
