import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignOrders } from '../../src/music/songOrdering';

type Item = { id: string; order: number };

function createItems(orders: number[]) {
  return orders.map((order, index) => ({ id: `item-${index}`, order }));
}

function applyChanges(items: Item[], changedItems: Item[]) {
  const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]));
  return [...itemsById.values()].sort((a, b) => a.order - b.order);
}

test.each([0, 1, 3])(
  'a move to index %i changes only the moved item where there is room',
  (index) => {
    const items = createItems([10, 20, 30, 40]);
    expect(assignOrders(items, items[2], index).map(({ id }) => id)).toEqual(['item-2']);
  },
);

test('a move between consecutive orders changes only the nearest items', () => {
  const items = createItems([0, 100, 101, 200, 300, 400]);
  expect(assignOrders(items, items[5], 2).map(({ id }) => id)).toEqual([
    'item-1',
    'item-5',
    'item-2',
  ]);
});

test('a move between equal orders separates them', () => {
  const items = createItems([5, 5, 9]);
  const movedItems = applyChanges(items, assignOrders(items, items[2], 1));
  expect(movedItems.map(({ id }) => id)).toEqual(['item-0', 'item-2', 'item-1']);
});

test('any series of moves gives the same sequence as moving array elements', () => {
  const indexArbitrary = fc.nat({ max: 5 });
  const movesArbitrary = fc.array(fc.tuple(indexArbitrary, indexArbitrary), { minLength: 60 });
  fc.assert(
    fc.property(movesArbitrary, (moves) => {
      let items = createItems([0, 1, 2, 3, 4, 5]);
      const expectedIds = items.map(({ id }) => id);
      for (const [fromIndex, toIndex] of moves) {
        items = applyChanges(items, assignOrders(items, items[fromIndex], toIndex));
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
      }
      expect(items.map(({ id }) => id)).toEqual(expectedIds);
      expect(items.every(({ order }) => Number.isSafeInteger(order))).toBe(true);
    }),
  );
});
