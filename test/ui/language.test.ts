import { afterEach, describe, expect, test, vi } from 'vitest';
import { resolveLanguage } from '../../src/ui/language/resolveLanguage';
import { en } from '../../src/ui/text/en';
import { i18n } from '../../src/ui/text/i18n';
import { pt } from '../../src/ui/text/pt';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(tree: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{.*?}}/g))].sort()]]
      : Object.entries(listPlaceholders(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

async function loadPortuguese() {
  const instance = i18n.cloneInstance();
  await instance.changeLanguage('pt');
  return instance.t;
}

afterEach(() => vi.unstubAllGlobals());

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(pt)).toEqual(listPlaceholders(en));
});

describe('the language', () => {
  test.each([
    [['pt-BR'], 'pt'],
    [['pt-PT'], 'pt'],
    [['en-GB', 'pt-BR'], 'en'],
    [['es-AR', 'pt', 'en'], 'pt'],
    [['ja-JP'], 'en'],
    [[], 'en'],
  ])('of a device that prefers %j is %s', (languageTags, expected) => {
    expect(resolveLanguage('device', languageTags)).toBe(expected);
  });

  test('chosen in Settings overrides the device', () => {
    expect(resolveLanguage('en', ['pt-BR'])).toBe('en');
  });
});

describe('Portuguese', () => {
  const EXPECTED_BAR_COUNTS = ['0 compassos', '1 compasso', '2 compassos'];

  test('uses the singular for 1 only', async () => {
    const t = await loadPortuguese();
    expect([0, 1, 2].map((count) => t('common.bars', { count }))).toEqual(EXPECTED_BAR_COUNTS);
  });

  test('has the same plurals without Intl.PluralRules, as on Hermes', async () => {
    vi.stubGlobal('Intl', { getCanonicalLocales: Intl.getCanonicalLocales });
    i18n.services.pluralResolver.clearCache();
    const t = await loadPortuguese();
    expect([0, 1, 2].map((count) => t('common.bars', { count }))).toEqual(EXPECTED_BAR_COUNTS);
  });

  test('writes a decimal comma', async () => {
    const t = await loadPortuguese();
    expect(t('editor.row.decibels', { value: 2.5 })).toBe('2,5 dB');
  });
});
