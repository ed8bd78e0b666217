import { expect, test } from 'vitest';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { ORNAMENTS } from '../../src/music/rhythm';
import { strokes } from '../../src/ui/text/en/strokes';

test('every stroke has a display name', () => {
  const strokeIds = [...SOUNDS.map(({ stroke }) => stroke), ...ORNAMENTS];
  expect(strokeIds.filter((stroke) => !(stroke in strokes))).toEqual([]);
});
