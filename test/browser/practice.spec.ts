import { expect } from '@playwright/test';
import { getButton, getSlider, openApp, openBank, test } from './support/app';

test('a mute is named above the transport, holds across rhythms and survives a reload', async ({
  page,
}) => {
  await openApp(page, { 'settings/rhythmId': 'baiao' });
  await getButton(page, 'Mixer and practice').click();
  await page.getByRole('switch', { name: 'Mute Zabumba' }).click();
  await getButton(page, 'Close').click();
  await openBank(page, 'Forró');
  await getButton(page, /^Xote/).first().click();
  await page.reload();
  await getButton(page, 'Muted: Zabumba').click();
  await expect(page.getByRole('switch', { name: 'Mute Zabumba' })).toBeChecked();
});

test('after a count-in, the trainer raises the tempo to its target', async ({ page }) => {
  await openApp(page, {
    'settings/bpm': 230,
    'settings/trainerTargetBpm': 232,
    'settings/trainerBars': 1,
  });
  await getButton(page, 'Mixer and practice').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
  await page.getByRole('radio', { name: '1 bar' }).click();
  await page.getByRole('switch', { name: 'Tempo trainer' }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Trainer to 232 BPM · Count-in')).toBeVisible();
  await expect(getSlider(page, 'Tempo')).toHaveAttribute('aria-valuenow', '232');
});
