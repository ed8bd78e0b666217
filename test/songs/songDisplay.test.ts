import { expect, test } from 'vitest';
import { formatDuration, getPartTitle } from '../../src/ui/songs/songDisplay';
import { i18n } from '../../src/ui/text/i18n';
import { createSong } from '../support/builders';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [122, '2:02'],
])('%d seconds are shown as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('the title of a part without a rhythm starts with the warning', () => {
  const [part] = createSong([{ label: 'Verse' }]).parts;
  expect(getPartTitle(part, undefined, i18n.t)).toBe('Missing rhythm · Verse');
});
