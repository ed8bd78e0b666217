import { expect, test } from 'vitest';
import { createCopyName } from '../../src/state/copyName';

test('a copy gets the lowest free number', () => {
  expect(createCopyName('Xote', [{ name: 'Xote (2)' }, { name: 'Xote (4)' }])).toBe('Xote (3)');
});

test('the name of a copy fits 40 characters', () => {
  expect(createCopyName('a'.repeat(40), [])).toBe(`${'a'.repeat(36)} (2)`);
});

test('shortening does not split a surrogate pair', () => {
  expect(createCopyName(`a${'🥁'.repeat(19)}`, [])).toBe(`a${'🥁'.repeat(17)} (2)`);
});
