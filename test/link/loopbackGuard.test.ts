import { expect, test } from 'vitest';
import { assertLoopbackOnly } from './support/loopbackGuard';

test('the real core is refused beside an interface other than loopback', () => {
  expect(() => assertLoopbackOnly(['lo', 'eth0'])).toThrow('interface eth0');
});
