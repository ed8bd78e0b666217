import { is } from 'valibot';
import { expect, test } from 'vitest';
import { rhythmSchema } from '../../src/formats/rhythmSchema';
import { chooseFill, deriveFill, isTripletFill } from '../../src/music/fills';
import { planBar } from '../../src/music/planBar';
import type { Rhythm } from '../../src/music/rhythm';
import { createBar } from '../../src/music/transport/bar';
import { createPattern, createRhythm, createTrack, PLAIN_SETTINGS } from '../support/builders';

const QUARTER_NOTES = '3... 3... 3... 3...';

function countFillHitsPerRow(rhythm: Rhythm) {
  const hits = planBar(createBar('groove', rhythm), { ...PLAIN_SETTINGS, fillEvery: 1 }, 0);
  return rhythm.tracks.map((_, row) => hits.filter(({ rowIndex }) => rowIndex === row).length);
}

test('an all-rest track silences its row, and a row without a track keeps its groove', () => {
  const tracks = [createTrack(QUARTER_NOTES), createTrack(QUARTER_NOTES)];
  expect(
    countFillHitsPerRow(createRhythm({ tracks, fills: [createPattern('.'.repeat(16))] })),
  ).toEqual([0, 4]);
});

test('the triplet switch skips fills on the duple grid', () => {
  const tripletFill = createPattern('2.'.repeat(12));
  const rhythm = createRhythm({ fills: [createPattern('2'.repeat(16)), tripletFill] });
  expect([0, 1].map((count) => chooseFill(rhythm, count, true))).toEqual([
    tripletFill,
    tripletFill,
  ]);
});

test('a triplet fill is derived when the rhythm has none', () => {
  const rhythm = createRhythm({ fills: [createPattern('2'.repeat(16))] });
  expect(isTripletFill(rhythm, chooseFill(rhythm, 0, true))).toBe(true);
});

test('a derived fill uses the rows that jam most and leaves the timeline alone', () => {
  const tracks = [0.4, 0, 0.8].map((jamProbability) =>
    createTrack(QUARTER_NOTES, { jamProbability }),
  );
  expect(countFillHitsPerRow(createRhythm({ tracks }))).toEqual([12, 4, 12]);
});

test.each([
  ['2/4', 16],
  ['2/4', 24],
  ['3/4', 24],
  ['4/4', 16],
  ['4/4', 24],
  ['6/8', 24],
] as const)('a derived fill is valid in %s with %i steps', (timeSig, stepCount) => {
  const rhythm = createRhythm({ timeSig, tracks: [createTrack('3'.padEnd(stepCount, '.'))] });
  expect(is(rhythmSchema, { ...rhythm, fills: [deriveFill(rhythm, false)] })).toBe(true);
});
