import { MAX_NAME_LENGTH } from '../formats/fieldSchemas';

const UNPAIRED_FINAL_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `name` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function shortenName(name: string, maxLength: number): string {
  return name.slice(0, maxLength).replace(UNPAIRED_FINAL_SURROGATE, '').trimEnd();
}

export function createCopyName(name: string, siblings: { name: string }[]): string {
  return createUnusedName(name, new Set(siblings.map((sibling) => sibling.name)));
}

/** Appends the lowest number from 2 that gives an unused name, and shortens `name` to make room. */
export function createUnusedName(name: string, usedNames: Set<string>): string {
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const copyName = shortenName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
