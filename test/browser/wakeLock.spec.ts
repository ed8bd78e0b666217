import { expect } from '@playwright/test';
import { getButton, getTransport, openApp, test } from './support/app';

test('the page holds a screen wake lock only while playing', async ({ page, context }) => {
  await context.grantPermissions(['screen-wake-lock']);
  await openApp(page);
  const locks = await page.evaluateHandle(() => {
    const grantedLocks: WakeLockSentinel[] = [];
    const requestLock = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async (type) => {
      const lock = await requestLock(type);
      grantedLocks.push(lock);
      return lock;
    };
    return grantedLocks;
  });
  const countHeldLocks = () => locks.evaluate((all) => all.filter((lock) => !lock.released).length);

  await getButton(getTransport(page), 'Play').click();
  await expect.poll(countHeldLocks).toBe(1);
  await getButton(getTransport(page), 'Stop').click();
  await expect.poll(countHeldLocks).toBe(0);
});
