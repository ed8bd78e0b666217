import { expect } from '@playwright/test';
import { getButton, getSlider, getTransport, openApp, openBank, test } from './support/app';
import { performGesture, POINTER_TYPES } from './support/gestures';

test.beforeEach(({ page }) => openApp(page));

test('on a fresh install the built-in banks list rhythms, and the other two say why they are empty', async ({
  page,
}) => {
  for (const bank of ['Samba', 'Bossa Nova', 'Forró', 'Afro', 'Marcha', 'Folclore', 'Drumset']) {
    await openBank(page, bank);
    await expect(page.getByRole('checkbox').nth(1)).toBeVisible();
  }
  await openBank(page, 'User');
  await expect(page.getByText('No rhythms yet — create one in the Editor')).toBeVisible();
  await openBank(page, 'Favourites');
  await expect(page.getByText('Star a rhythm to add it here')).toBeVisible();
});

test('a star survives a reload', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Favourite Batucada', exact: true }).tap();
  await page.reload();
  await openBank(page, 'Favourites');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Favourite Batucada');
});

test('a setting survives an immediate reload', async ({ page }) => {
  await getSlider(page, 'Swing').press('PageUp');
  await page.reload();
  await expect(getSlider(page, 'Swing')).toHaveAttribute('aria-valuenow', '10');
});

test('search finds a rhythm in another bank, ignoring accents and case', async ({ page }) => {
  await getButton(page, 'Search').click();
  await page.keyboard.type('BAIAO pe de');
  await expect(getButton(page, /^Baião pé de serra/)).toBeVisible();
});

for (const pointerType of POINTER_TYPES) {
  test(`a slider follows a ${pointerType} drag past its end`, async ({ page }) => {
    await performGesture(getSlider(page, 'Jamming'), pointerType, { deltaX: 150 });
    await expect(getSlider(page, 'Jamming')).toHaveAttribute('aria-valuenow', '100');
  });

  test(`the tempo rises with an upward ${pointerType} drag`, async ({ page }) => {
    await performGesture(getSlider(page, 'Tempo'), pointerType, { deltaY: -90 });
    await expect(getSlider(page, 'Tempo')).toHaveAttribute('aria-valuenow', '150');
  });
}

test('the tempo buttons stop at the limit', async ({ page }) => {
  await getSlider(page, 'Tempo').press('End');
  await getButton(page, 'Faster').tap();
  await getButton(page, 'Slower').tap();
  await expect(getSlider(page, 'Tempo')).toHaveAttribute('aria-valuenow', '239');
});

test("one tap takes the rhythm's own tempo", async ({ page }) => {
  await getButton(page, 'Use 132 BPM').tap();
  await expect(getSlider(page, 'Tempo')).toHaveAttribute('aria-valuenow', '132');
});

test.describe('the tempo sheet', () => {
  test.beforeEach(({ page }) => getSlider(page, 'Tempo').tap());

  test('sets a typed tempo', async ({ page }) => {
    await page.getByRole('textbox').fill('97');
    await page.keyboard.press('Enter');
    await expect(getSlider(page, 'Tempo')).toHaveAttribute('aria-valuenow', '97');
  });

  test('rejects a tempo outside the range', async ({ page }) => {
    await page.getByRole('textbox').fill('300');
    await getButton(page, 'Set').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a number from 40 to 240');
  });

  test('sets a tapped tempo', async ({ page }) => {
    for (const timeMs of [1000, 1750, 2500]) {
      await page.clock.setFixedTime(timeMs);
      await getButton(page, 'Tap tempo').tap();
    }
    await expect(page.getByRole('textbox')).toHaveValue('80');
  });
});

test('Play acts on touch-down, and its release does not stop playback', async ({ page }) => {
  await getButton(page, 'Play').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await page.mouse.up();
  await expect(getTransport(page)).toContainText('Bar 2');
});
