import { expect, test } from 'vitest';
import { searchRhythms } from '../../src/state/rhythms/rhythmSearch';
import { createRhythm } from '../support/builders';

const RHYTHMS = [
  createRhythm({ name: 'Baião pé de serra' }),
  createRhythm({ name: 'Afoxe', style: 'ijexa' }),
];

test.each([
  ['BAIAO', ['Baião pé de serra']],
  ['afoxé', ['Afoxe']],
  ['baia\u0303o', ['Baião pé de serra']],
  [' serra  pe ', ['Baião pé de serra']],
  ['pé-de-serra', ['Baião pé de serra']],
  ['ijexa', ['Afoxe']],
  ['.*', []],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchRhythms(RHYTHMS, query).map(({ name }) => name)).toEqual(expectedNames);
});
