import type { Locator, Page } from '@playwright/test';

export const POINTER_TYPES = ['mouse', 'touch'] as const;
export type PointerType = (typeof POINTER_TYPES)[number];
export const LONG_PRESS_MS = 800;

const MOVE_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends trusted input events, as a mouse or a touch screen does. */
export async function createPointer(page: Page, pointerType: PointerType) {
  if (pointerType === 'mouse') {
    return {
      down: ({ x, y }: Point) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: ({ x, y }: Point) => page.mouse.move(x, y),
      up: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  return {
    down: (point: Point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    move: (point: Point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    up: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Presses the centre of `locator`, holds for `holdMs`, moves by the deltas and releases. */
export async function performGesture(
  locator: Locator,
  pointerType: PointerType,
  { holdMs = 0, deltaX = 0, deltaY = 0 },
) {
  const start = await getCenter(locator);
  const pointer = await createPointer(locator.page(), pointerType);
  await pointer.down(start);
  await locator.page().waitForTimeout(holdMs);
  const stepCount = deltaX === 0 && deltaY === 0 ? 0 : MOVE_STEP_COUNT;
  for (let step = 1; step <= stepCount; step++) {
    await pointer.move({
      x: start.x + (deltaX * step) / stepCount,
      y: start.y + (deltaY * step) / stepCount,
    });
  }
  await pointer.up();
}
