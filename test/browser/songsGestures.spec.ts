import { expect, type Locator } from '@playwright/test';
import {
  chooseMenuAction,
  createNumberedSongs,
  getDialog,
  getPartRows,
  getSongRows,
  openParts,
  openSongs,
  reloadSongs,
} from './support/songsPage';
import { getButton, getTransport, test } from './support/app';
import {
  createPointer,
  getCenter,
  performGesture,
  POINTER_TYPES,
  type PointerType,
} from './support/gestures';

const DRAG_STEP_COUNT = 12;

/** The list ignores pointer events from the moment a row is lifted until it has been dropped. */
function expectDragging(row: Locator, isDragging: boolean) {
  const hasInertAncestor = () =>
    row.evaluate((element) => {
      for (let node: Element = element; node.tagName !== 'MAIN'; node = node.parentElement!) {
        if (getComputedStyle(node).pointerEvents === 'none') return true;
      }
      return false;
    });
  return expect.poll(hasInertAncestor, { intervals: [40] }).toBe(isDragging);
}

/** Holds the row until it lifts, moves it by `deltaY` points and waits until it has been dropped. */
async function dragRow(row: Locator, pointerType: PointerType, deltaY: number) {
  const { x, y } = await getCenter(row);
  const pointer = await createPointer(row.page(), pointerType);
  await pointer.down({ x, y });
  await expectDragging(row, true);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await pointer.move({ x, y: y + (deltaY * step) / DRAG_STEP_COUNT });
  }
  // The list computes the drop index once per animation frame.
  await row.page().evaluate(() => new Promise(requestAnimationFrame));
  await pointer.up();
  await expectDragging(row, false);
}

async function getRowHeight(rows: Locator) {
  return (await getCenter(rows.nth(1))).y - (await getCenter(rows.nth(0))).y;
}

/** The events carry their own timestamps, so a slow machine cannot lengthen the interval. */
async function pressTwice(locator: Locator, pointerType: PointerType) {
  const point = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  const startSeconds = Date.now() / 1000;
  for (const [index, isDown] of [true, false, true, false].entries()) {
    const timestamp = startSeconds + index * 0.06;
    if (pointerType === 'mouse') {
      const type = isDown ? 'mousePressed' : 'mouseReleased';
      await session.send('Input.dispatchMouseEvent', {
        ...point,
        type,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    } else {
      const type = isDown ? 'touchStart' : 'touchEnd';
      await session.send('Input.dispatchTouchEvent', {
        type,
        timestamp,
        touchPoints: isDown ? [point] : [],
      });
    }
  }
}

for (const pointerType of POINTER_TYPES) {
  test.describe(`by ${pointerType}`, () => {
    test('one press selects a song, and a double press opens a song or a part', async ({
      page,
    }) => {
      await openSongs(page, createNumberedSongs(2));
      await performGesture(getSongRows(page).nth(1), pointerType, {});
      await expect(getTransport(page)).toContainText('Song 2');
      await expect(getSongRows(page).nth(1)).toHaveAttribute('aria-current', 'true');

      await pressTwice(getSongRows(page).nth(0), pointerType);
      await expect(page.getByRole('heading', { name: 'Song 1' })).toBeVisible();
      await pressTwice(getPartRows(page).nth(1), pointerType);
      await expect(getDialog(page, 'Edit part').getByRole('textbox')).toHaveValue('Chorus');
    });

    test('the third part dragged to the top stays there, also after a restart', async ({
      page,
    }) => {
      const expectedRows = [/^Solo/, /^Verse/, /^Chorus/];
      const rows = getPartRows(page);
      await openParts(page);
      const topCenter = await getCenter(rows.first());
      await dragRow(rows.nth(2), pointerType, -2 * (await getRowHeight(rows)));
      await expect(rows).toHaveText(expectedRows);
      await expect.poll(() => getCenter(rows.first())).toEqual(topCenter);

      await reloadSongs(page);
      await chooseMenuAction(page, 'Song A', 'Open');
      await expect(rows).toHaveText(expectedRows);
    });

    test('a swipe deletes a part only after confirmation', async ({ page }) => {
      const dialog = getDialog(page, 'Delete this part?');
      await openParts(page);
      // A swipe that starts on a button must not press it.
      await performGesture(getButton(page, 'Options for part 1'), pointerType, { deltaX: -70 });
      await getButton(dialog, 'Cancel').click();
      await performGesture(getPartRows(page).nth(1), pointerType, { deltaX: -140 });
      await getButton(dialog, 'Delete').click();
      await expect(getPartRows(page)).toHaveText([/^Verse/, /^Solo/]);
    });
  });
}

test('a song can be dragged after other drags that moved nothing', async ({ page }) => {
  const rows = getSongRows(page);
  await openSongs(page, createNumberedSongs(3));
  const rowHeight = await getRowHeight(rows);
  await dragRow(rows.nth(1), 'mouse', 0.45 * rowHeight);
  await dragRow(rows.nth(2), 'mouse', 0);
  await dragRow(rows.nth(0), 'mouse', 2 * rowHeight);
  await expect(rows).toHaveText([/^Song 2/, /^Song 3/, /^Song 1/]);
});

test('a touch that moves at once scrolls a long list, which renders only the rows near the screen', async ({
  page,
}) => {
  await openSongs(page, createNumberedSongs(500));
  await performGesture(getSongRows(page).nth(6), 'touch', { deltaY: -480 });
  await expect(getButton(page, /^Song 1 /)).not.toBeInViewport();
  expect(await getSongRows(page).count()).toBeLessThan(50);
});

test('a song can be dragged in a list that has been scrolled', async ({ page }) => {
  const rows = getButton(page, /^Song (28|29|30) /);
  await openSongs(page, createNumberedSongs(30));
  await getSongRows(page).first().hover();
  await page.mouse.wheel(0, 10_000);
  await expect(rows.nth(2)).toBeInViewport({ ratio: 1 });
  await dragRow(rows.nth(2), 'touch', -2 * (await getRowHeight(rows)));
  await expect(rows).toHaveText([/^Song 30/, /^Song 28/, /^Song 29/]);
});
