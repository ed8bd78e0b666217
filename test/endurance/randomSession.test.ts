import { expect, test } from 'vitest';
import { runRandomSession } from './randomSession';

test('2,000 random commands double no hit, leave no note on and show no false state', async () => {
  const { faults, hitCount, messageCount } = await runRandomSession(1, 2000);
  expect(faults).toEqual([]);
  expect(hitCount).toBeGreaterThan(500);
  expect(messageCount).toBeGreaterThan(500);
});
