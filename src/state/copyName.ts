import { MAX_NAME_LENGTH } from '../formats/fieldSchemas';

const UNPAIRED_FINAL_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `name` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function shortenName(name: string, maxLength: number): string {
  return name.slice(0, maxLength).replace(UNPAIRED_FINAL_SURROGATE, '').trimEnd();
}

/** Appends the lowest number from 2 that no sibling has, and shortens `name` to make room for it. */
export function createCopyName(name: string, siblings: { name: string }[]): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const copyName = shortenName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
