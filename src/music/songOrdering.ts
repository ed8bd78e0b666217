import { clamp } from './math';

/** The distance between new `order` values. It leaves room for ten insertions at one index. */
const ORDER_INTERVAL = 1024;

interface OrderedItem {
  id: string;
  order: number;
}

/**
 * Inserts `item` into `orderedItems` at `index`, or moves it there, and returns only the items that
 * get a new `order`. That is `item` alone unless its neighbours have no integer between them.
 */
export function assignOrders<Item extends OrderedItem>(
  orderedItems: Item[],
  item: Item,
  index: number,
): Item[] {
  const items = orderedItems.filter(({ id }) => id !== item.id);
  const itemIndex = clamp(index, 0, items.length);
  items.splice(itemIndex, 0, item);

  // The range grows until it has room, which it always has once it reaches an end of the list.
  for (let radius = 0; ; radius++) {
    const startIndex = Math.max(0, itemIndex - radius);
    const endIndex = itemIndex + radius + 1;
    const rangeItems = items.slice(startIndex, endIndex);
    const renumberedItems = distributeOrders(
      rangeItems,
      items[startIndex - 1]?.order,
      items[endIndex]?.order,
    );
    if (renumberedItems) return sortForWriting(renumberedItems, rangeItems);
  }
}

/**
 * Songs are stored one at a time. In this sequence no item passes an unmoved neighbour, so an
 * interruption after any write keeps the relative order of the unmoved items.
 */
function sortForWriting<Item extends OrderedItem>(items: Item[], previousItems: Item[]): Item[] {
  const loweredItems = items.filter((item, index) => item.order < previousItems[index]!.order);
  const raisedItems = items.filter((item, index) => item.order >= previousItems[index]!.order);
  return [...loweredItems, ...raisedItems.reverse()];
}

/** Spaces `items` evenly between two exclusive bounds. Returns null if they do not fit. */
function distributeOrders<Item extends OrderedItem>(
  items: Item[],
  lowerBound: number | undefined,
  upperBound: number | undefined,
): Item[] | null {
  const intervalCount = items.length + 1;
  const defaultSpan = intervalCount * ORDER_INTERVAL;
  const start = lowerBound ?? (upperBound === undefined ? 0 : upperBound - defaultSpan);
  const end = upperBound ?? start + defaultSpan;
  const interval = Math.floor((end - start) / intervalCount);
  if (interval < 1) return null;
  return items.map((item, index) => ({ ...item, order: start + (index + 1) * interval }));
}
