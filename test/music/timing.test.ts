import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planBar } from '../../src/music/planBar';
import type { Feel, Rhythm } from '../../src/music/rhythm';
import { addTap, chooseTempo, getTappedTempo } from '../../src/music/tempo';
import { createBar } from '../../src/music/transport/bar';
import { getLayerIndex } from '../../src/music/velocity';
import { createRhythm, createTrack, PLAIN_SETTINGS } from '../support/builders';

const SAMBA_FEEL: Feel = [0, 0.04, -0.2, -0.32];

function planRow(steps: string, rhythmOverrides: Partial<Rhythm> = {}, settings = {}) {
  const rhythm = createRhythm({ tracks: [createTrack(steps)], ...rhythmOverrides });
  return planBar(createBar('groove', rhythm), { ...PLAIN_SETTINGS, ...settings }, 0);
}

function expectBeats(hits: { beat: number }[], expectedBeats: number[]) {
  expect(hits.map(({ beat }) => beat)).toEqual(
    expectedBeats.map((beat) => expect.closeTo(beat, 9)),
  );
}

test.each([
  ['2/4', 16, 1 / 8],
  ['2/4', 24, 1 / 12],
  ['3/4', 24, 1 / 8],
  ['4/4', 16, 1 / 4],
  ['4/4', 24, 1 / 6],
  ['6/8', 24, 1 / 12],
] as const)('in %s with %i steps, a step lasts %f beats', (timeSig, stepCount, stepBeats) => {
  const hits = planRow('2'.repeat(stepCount), { timeSig });
  expectBeats(
    hits,
    Array.from({ length: stepCount }, (_, index) => index * stepBeats),
  );
});

describe('swing', () => {
  test('delays the second and fourth sixteenth by up to a third of a sixteenth', () => {
    expectBeats(planRow('2222 .... .... ....', {}, { swing: 60 }), [0, 0.3, 0.5, 0.8]);
  });

  test('delays the same sixteenths on a grid of thirty-seconds', () => {
    const hits = planRow('2.2.2.2. ........', { timeSig: '2/4' }, { swing: 60 });
    expectBeats(hits, [0, 0.3, 0.5, 0.8]);
  });

  test('keeps a thirty-second halfway between its neighbours', () => {
    const hits = planRow('22222... ........', { timeSig: '2/4' }, { swing: 60 });
    expectBeats(hits, [0, 0.15, 0.3, 0.4, 0.5]);
  });
});

describe('feel', () => {
  test.each([
    [100, [0, 0.26, 0.45, 0.67]],
    [50, [0, 0.255, 0.475, 0.71]],
    [0, [0, 0.25, 0.5, 0.75]],
  ])('at %i scales the offsets', (feel, expectedBeats) => {
    expectBeats(planRow('2222 .... .... ....', { feel: SAMBA_FEEL }, { feel }), expectedBeats);
  });

  test('adds to swing', () => {
    const hits = planRow('2222 .... .... ....', { feel: SAMBA_FEEL }, { swing: 60 });
    expectBeats(hits, [0, 0.31, 0.45, 0.72]);
  });
});

test('a sextuplet takes neither swing nor feel', () => {
  const hits = planRow('222222'.padEnd(24, '.'), { feel: SAMBA_FEEL }, { swing: 100 });
  expectBeats(hits, [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6]);
});

test('6/8 takes neither swing nor feel', () => {
  const hits = planRow(
    '2..2..2..2..'.padEnd(24, '.'),
    { timeSig: '6/8', feel: SAMBA_FEEL },
    { swing: 100 },
  );
  expectBeats(hits, [0, 0.25, 0.5, 0.75]);
});

test('no combination of feel and swing reorders thirty-seconds', () => {
  const offset = fc.double({ min: -0.5, max: 0.5, noNaN: true });
  const writtenOrder = planRow('2'.repeat(16), { timeSig: '2/4' }).map(({ id }) => id);
  const property = fc.property(
    offset,
    offset,
    offset,
    fc.nat(100),
    (second, third, fourth, swing) => {
      const hits = planRow(
        '2'.repeat(16),
        { timeSig: '2/4', feel: [0, second, third, fourth] },
        { swing },
      );
      expect(hits.map(({ id }) => id)).toEqual(writtenOrder);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an on-beat accent, an off-beat accent, a normal stroke and a ghost use different layers', () => {
  const hits = planRow('3321 .... .... ....');
  expect(hits.map(({ midiVelocity }) => getLayerIndex(midiVelocity))).toEqual([3, 2, 1, 0]);
});

test.each([
  ['flam', [1 - 1 / 16, 1]],
  ['double', [1, 1 + 1 / 8]],
  ['roll', [1, 1 + 1 / 12, 1 + 2 / 12]],
])('a %s expands into hits measured in beats', (ornament, expectedBeats) => {
  const track = createTrack('.... 2... .... ....', { strokes: Array(16).fill(ornament) });
  expectBeats(planRow('', { tracks: [track] }), expectedBeats);
});

describe('tempo', () => {
  const rhythm = createRhythm({ tempo: 100, tempoRange: [80, 130] });

  test("is kept inside the rhythm's range", () => {
    expect(chooseTempo(rhythm, 130)).toBe(130);
  });

  test("becomes the rhythm's own outside its range", () => {
    expect(chooseTempo(rhythm, 131)).toBe(100);
  });

  test('is the mean of uneven taps', () => {
    expect(getTappedTempo([0, 520, 990, 1500].reduce(addTap, []))).toBe(120);
  });

  test('ignores taps before a pause', () => {
    expect(getTappedTempo([0, 300, 5000, 6000].reduce(addTap, []))).toBe(60);
  });
});
