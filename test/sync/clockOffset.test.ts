import { expect, test } from 'vitest';
import { createClockOffsetReader } from '../../src/ports/clockOffset';

function createClocks() {
  const clocks = { hostTime: 500, offset: 200, callDuration: 0 };
  const readOffset = createClockOffsetReader(
    () => clocks.hostTime,
    () => {
      clocks.hostTime += clocks.callDuration;
      return clocks.hostTime - clocks.offset;
    },
  );
  readOffset();
  return { clocks, readOffset };
}

test('a slow reading leaves the offset as it was', () => {
  const { clocks, readOffset } = createClocks();
  clocks.callDuration = 30;
  expect(readOffset()).toBe(200);
});

test.each([190, 9000])('a change of the offset to %i is seen in one reading', (offset) => {
  const { clocks, readOffset } = createClocks();
  clocks.offset = offset;
  expect(readOffset()).toBe(offset);
});
