import { MAX_NAME_LENGTH } from '../formats/fieldSchemas';

const UNPAIRED_FINAL_SURROGATE = /[\ud800-\udbff]$/;

/** Appends the lowest number from 2 that no sibling has, and shortens `name` to make room for it. */
export function createCopyName(name: string, siblings: { name: string }[]): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const prefix = name
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(UNPAIRED_FINAL_SURROGATE, '');
    const copyName = prefix.trimEnd() + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}
