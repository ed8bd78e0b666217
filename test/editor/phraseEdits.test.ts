import { expect, test } from 'vitest';
import {
  createEuclideanPhrase,
  cycleStep,
  resamplePhrase,
  rotatePhrase,
} from '../../src/music/edits/phraseEdits';
import { createTrack, formatSteps } from '../support/builders';

test.each([
  [0, 2],
  [2, 3],
  [3, 1],
  [1, 0],
])('a tap changes velocity %i to %i', (velocity, expected) => {
  expect(cycleStep({ velocity, stroke: null }, null).velocity).toBe(expected);
});

test('a tap with another stroke keeps the velocity', () => {
  expect(cycleStep({ velocity: 3, stroke: null }, 'muted')).toEqual({
    velocity: 3,
    stroke: 'muted',
  });
});

test.each([
  [1, '13.2'],
  [-1, '.213'],
  [5, '13.2'],
  [-4, '3.21'],
])('rotating 3.21 by %i gives %s', (offset, expected) => {
  expect(formatSteps(rotatePhrase(createTrack('3.21'), offset))).toBe(expected);
});

test('strokes rotate with their hits', () => {
  const track = createTrack('3..1', { strokes: [null, null, null, 'buzz'] });
  expect(rotatePhrase(track, 1).strokes).toEqual(['buzz', null, null, null]);
});

test('three Euclidean hits in eight steps are the tresillo', () => {
  expect(formatSteps(createEuclideanPhrase(8, 3))).toBe('3..2..2.');
});

test.each([16, 24])('Euclidean intervals in %i steps differ by at most one step', (stepCount) => {
  for (let hitCount = 0; hitCount <= stepCount; hitCount++) {
    const { steps } = createEuclideanPhrase(stepCount, hitCount);
    const onsets = [...steps.keys()].filter((index) => steps[index] > 0);
    const intervals = onsets.map((onset, index) => (onsets[index + 1] ?? stepCount) - onset);
    expect(intervals).toHaveLength(hitCount);
    expect(Math.max(...intervals) - Math.min(...intervals)).toBeLessThanOrEqual(1);
  }
});

test('sixteenths survive a change to the triplet grid and back', () => {
  const track = createTrack('3123 .2.1 3..2 1111');
  const triplets = resamplePhrase(track, '4/4', { timeSig: '4/4', stepsPerBar: 24 });
  expect(resamplePhrase(triplets, '4/4', { timeSig: '4/4', stepsPerBar: 16 }).steps).toEqual(
    track.steps,
  );
});

test('the louder hit wins when two fall on one step', () => {
  const track = createTrack('.13... .31... ...... ......');
  expect(formatSteps(resamplePhrase(track, '4/4', { timeSig: '4/4', stepsPerBar: 16 }))).toBe(
    '.3...3..........',
  );
});

test('a longer bar repeats the first beats', () => {
  const track = createTrack('3.....1. 2...2...');
  expect(formatSteps(resamplePhrase(track, '2/4', { timeSig: '4/4', stepsPerBar: 16 }))).toBe(
    '3..12.2.3..12.2.',
  );
});
