import { nanoid } from '@reduxjs/toolkit';
import { groupItems } from '../../formats/groupItems';
import { createUnusedName } from '../copyName';

/** What happens to an imported item whose id is stored with other content. */
export const CONFLICT_POLICIES = ['keepBoth', 'keepStored', 'replace'] as const;
export type ConflictPolicy = (typeof CONFLICT_POLICIES)[number];

export const MERGE_OUTCOMES = ['added', 'copied', 'replaced', 'present', 'skipped'] as const;
export type MergeOutcome = (typeof MERGE_OUTCOMES)[number];

interface NamedItem {
  id: string;
  name: string;
}

export interface MergedItem<Item> {
  importedId: string;
  /** The item as it is stored after the merge. References to `importedId` take its id. */
  item: Item;
  outcome: MergeOutcome;
  /** The stored item with `importedId`, if it has another name or other content. */
  conflictingItem?: Item;
}

interface MergeOptions<Item> {
  storedItems: Record<string, Item>;
  policy: ConflictPolicy;
  getContentKey(item: Item): string;
  /** True for an id that is unavailable although `storedItems` lacks it. */
  isIdReserved(id: string): boolean;
}

export function needsWrite({ outcome }: MergedItem<unknown>): boolean {
  return outcome === 'added' || outcome === 'copied' || outcome === 'replaced';
}

/** Decides the outcome of each imported item. Merging the same items again adds nothing. */
export function mergeItems<Item extends NamedItem>(
  importedItems: Item[],
  { storedItems, policy, getContentKey, isIdReserved }: MergeOptions<Item>,
): MergedItem<Item>[] {
  const allStoredItems = Object.values(storedItems);
  const usedNames = new Set(allStoredItems.map(({ name }) => name));
  const importedIds = new Set(importedItems.map(({ id }) => id));
  // A copy from an earlier merge has a new id and name, so only its content identifies it.
  const possibleCopies = groupItems(
    allStoredItems.filter(({ id }) => !importedIds.has(id)),
    getContentKey,
  );

  function findOrCreateCopy(item: Item): Pick<MergedItem<Item>, 'item' | 'outcome'> {
    const storedCopy = possibleCopies.get(getContentKey(item))?.shift();
    if (storedCopy) return { item: storedCopy, outcome: 'present' };
    const name = usedNames.has(item.name) ? createUnusedName(item.name, usedNames) : item.name;
    usedNames.add(name);
    return { item: { ...item, id: nanoid(), name }, outcome: 'copied' };
  }

  function mergeItem(item: Item): Omit<MergedItem<Item>, 'importedId'> {
    const storedItem = storedItems[item.id];
    if (!storedItem)
      return isIdReserved(item.id) ? findOrCreateCopy(item) : { item, outcome: 'added' };
    if (storedItem.name === item.name && getContentKey(storedItem) === getContentKey(item))
      return { item: storedItem, outcome: 'present' };
    if (policy === 'replace') return { item, outcome: 'replaced', conflictingItem: storedItem };
    if (policy === 'keepStored')
      return { item: storedItem, outcome: 'skipped', conflictingItem: storedItem };
    return { ...findOrCreateCopy(item), conflictingItem: storedItem };
  }

  return importedItems.map((item) => ({ importedId: item.id, ...mergeItem(item) }));
}
