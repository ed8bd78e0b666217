import { expect, test } from 'vitest';
import { formatDuration, getCopyName, getPartTitle } from '../../src/ui/songs/songDisplay';
import { i18n } from '../../src/ui/text/i18n';
import { createSong } from '../support/builders';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [122, '2:02'],
])('%d seconds are shown as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('the name of a copy fits 40 characters', () => {
  expect(getCopyName('a'.repeat(40), i18n.t)).toBe(`${'a'.repeat(35)} copy`);
});

test('the name of a copy does not end in half a surrogate pair', () => {
  expect(getCopyName('🥁'.repeat(20), i18n.t)).toBe(`${'🥁'.repeat(17)} copy`);
});

test('the title of a part without a rhythm starts with the warning', () => {
  const [part] = createSong([{ label: 'Verse' }]).parts;
  expect(getPartTitle(part, undefined, i18n.t)).toBe('Missing rhythm · Verse');
});
