interface TextTree {
  [key: string]: string | TextTree;
}

/**
 * Gives each `KEY_other` a `KEY_zero` with the same text. `Intl.PluralRules` makes 0 singular in
 * Portuguese ("0 compasso"), whereas Brazilians use the plural. Hermes has no `Intl.PluralRules`,
 * and there i18next uses the singular for 1 only, so all platforms then agree.
 */
export function addZeroForms(tree: TextTree): TextTree {
  const zeroForms: TextTree = {};
  const entries: TextTree = {};
  for (const [key, value] of Object.entries(tree)) {
    entries[key] = typeof value === 'string' ? value : addZeroForms(value);
    if (key.endsWith('_other')) zeroForms[key.replace(/_other$/, '_zero')] = value;
  }
  return { ...zeroForms, ...entries };
}
