import { expect } from '@playwright/test';
import { getButton, getPad, getTransport, openApp, openBank, openTab, test } from './support/app';
import { LONG_PRESS_MS, performGesture, POINTER_TYPES } from './support/gestures';

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    'pads/0': 'batucada',
    'pads/1': 'baiao',
    'pads/2': 'deleted',
    'settings/bpm': 40,
    'settings/tempoLock': true,
  });
  await openTab(page, 'Live Pads');
});

test('tapping an empty pad opens the picker', async ({ page }) => {
  await getButton(page, 'Pad 4: Empty').tap();
  await openBank(page.getByRole('dialog'), 'Forró');
  await getButton(page.getByRole('dialog'), /^Toada/).tap();
  await expect(getButton(page, 'Pad 4: Toada')).toBeVisible();
});

test('a pad whose rhythm was deleted says so', async ({ page }) => {
  await expect(getButton(page, 'Pad 3: Missing rhythm')).toBeVisible();
});

for (const pointerType of POINTER_TYPES) {
  test(`a long ${pointerType} press opens the picker without queuing the pad`, async ({ page }) => {
    await getButton(page, 'Play').click();
    await performGesture(getButton(page, 'Pad 2: Baião'), pointerType, { holdMs: LONG_PRESS_MS });
    await getButton(page.getByRole('dialog', { name: 'Pad 2' }), 'Close').click();
    await expect(getPad(page, 'Pad 1: Batucada')).toContainText('Playing');
    await expect(getPad(page, 'Pad 2: Baião')).not.toContainText('Next in');
  });
}

for (const [answer, expectedName] of [
  ['Replace', 'Pad 1: Baião'],
  ['Cancel', 'Pad 1: Batucada'],
]) {
  test(`assigning a bank over existing pads asks first: ${answer}`, async ({ page }) => {
    await getButton(page, 'Assign all pads').click();
    await getButton(page, 'Forró').click();
    await getButton(page, answer).click();
    await expect(getButton(page, expectedName)).toBeVisible();
  });
}

test('Space starts the pad that was clicked last', async ({ page }) => {
  await getButton(page, 'Pad 2: Baião').click();
  await page.keyboard.press('Space');
  await expect(getPad(page, 'Pad 2: Baião')).toContainText('Playing');
});

test('a number key queues its pad, which counts down to the switch', async ({ page }) => {
  await page.keyboard.press('Space');
  await expect(getPad(page, 'Pad 1: Batucada')).toContainText('Playing');
  await page.keyboard.press('2');
  await expect(getPad(page, 'Pad 2: Baião')).toContainText(/Next in [1-4]/);
});

test('the left pedal starts the intro', async ({ page }) => {
  await page.keyboard.press('PageUp');
  await expect(getTransport(page)).toContainText('Intro');
});
