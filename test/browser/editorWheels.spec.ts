import { expect, type Page } from '@playwright/test';
import { getRadio, listHitNames, openInEditor } from './support/editorPage';
import { createRhythm, createTrack } from '../support/builders';
import { getButton, getSlider, test } from './support/app';
import { createPointer, POINTER_TYPES } from './support/gestures';

/** Fractions of the wheel's radius. */
const OUTER_RING = 0.9;
const INNER_RING = 0.28;

const SILENCE = '.'.repeat(16);
const RHYTHM = createRhythm({
  tracks: [
    createTrack('3... .... .... ....'),
    ...Array(6).fill(createTrack(SILENCE, { soundId: 'ganza-shake' })),
    createTrack(SILENCE, { soundId: 'agogo-low' }),
  ],
});

/** Returns a function that gives the page position of the middle of a segment. */
async function measureWheel(page: Page) {
  await getSlider(page, 'Wheel step').hover();
  const { x, y, width } = (await getSlider(page, 'Wheel step').boundingBox())!;
  return (ring: number, stepIndex: number) => {
    const angle = (2 * Math.PI * (stepIndex + 0.5)) / 16;
    return {
      x: x + (width / 2) * (1 + ring * Math.sin(angle)),
      y: y + (width / 2) * (1 - ring * Math.cos(angle)),
    };
  };
}

async function expectGridHits(page: Page, expectedNames: string[]) {
  await getRadio(page, 'Step grid').click();
  await expect.poll(() => listHitNames(page)).toEqual(expectedNames);
}

test.beforeEach(async ({ page }) => {
  await openInEditor(page, RHYTHM);
  await getRadio(page, 'Pattern wheels').click();
});

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} tap widens a thin ring, and the next one edits it`, async ({ page }) => {
    const getPoint = await measureWheel(page);
    const pointer = await createPointer(page, pointerType);
    await pointer.down(getPoint(INNER_RING, 2));
    await pointer.up();
    await expect(getRadio(page, 'Agogô')).toBeChecked();
    await pointer.down(getPoint(INNER_RING + 0.18, 6));
    await pointer.up();
    await expectGridHits(page, ['Caixa, step 1: accent', 'Agogô, step 7: normal']);
  });

  test(`a ${pointerType} drag across the bar line rotates a ring in one undo step`, async ({
    page,
  }) => {
    const getPoint = await measureWheel(page);
    const pointer = await createPointer(page, pointerType);
    await pointer.down(getPoint(OUTER_RING, 14));
    for (const stepIndex of [15, 0, 1]) await pointer.move(getPoint(OUTER_RING, stepIndex));
    await pointer.up();
    await expect(page.getByText('offset 3')).toBeVisible();
    await expectGridHits(page, ['Caixa, step 4: accent']);
    await getButton(page, 'Undo').click();
    await expect(getButton(page, 'Caixa, step 1: accent')).toBeVisible();
  });
}

test('the keyboard edits and rotates a ring', async ({ page }) => {
  await getSlider(page, 'Wheel step').focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await getButton(page, 'Rotate one step later').press('Enter');
  await expectGridHits(page, ['Caixa, step 1: accent', 'Ganzá, step 3: normal']);
});
