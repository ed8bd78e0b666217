import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyJam } from '../../src/music/jam';
import { planBar } from '../../src/music/planBar';
import { createBar } from '../../src/music/transport/bar';
import { createRhythm, createTrack, PLAIN_SETTINGS } from '../support/builders';

/** Each written hit has its step index as its stroke, so that it can be traced after a move. */
function assertForJammedPhrases(
  assertResult: (written: number[], jammed: ReturnType<typeof applyJam>) => void,
) {
  const stepsArbitrary = fc.array(fc.nat(3), { minLength: 16, maxLength: 16 });
  const property = fc.property(stepsArbitrary, fc.nat(), (steps, seed) => {
    const strokes = steps.map((velocity, index) => (velocity > 0 ? String(index) : null));
    assertResult(steps, applyJam({ steps, strokes }, 1, [seed]));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

function planJammedBar(steps: string, jamProbability: number, jamLevel: number, barIndex: number) {
  const rhythm = createRhythm({ tracks: [createTrack(steps, { jamProbability })] });
  return planBar({ ...createBar('groove', rhythm), barIndex }, { ...PLAIN_SETTINGS, jamLevel }, 7);
}

test('the downbeat is never removed', () => {
  assertForJammedPhrases((written, jammed) => {
    fc.pre(written[0] > 0);
    expect(jammed.steps[0] > 0 && jammed.strokes![0]).toBe('0');
  });
});

test('each written hit survives once, moved by a step or changed by one velocity', () => {
  assertForJammedPhrases((written, { steps, strokes }) => {
    for (const [writtenIndex, velocity] of written.entries()) {
      if (velocity === 0) continue;
      const changes = steps.flatMap((step, index) =>
        step > 0 && strokes![index] === String(writtenIndex)
          ? Math.abs(index - writtenIndex) + Math.abs(step - velocity)
          : [],
      );
      expect(changes).toEqual([1]);
    }
  });
});

test('each added hit is a ghost note', () => {
  assertForJammedPhrases((_, { steps, strokes }) => {
    expect(steps.filter((step, index) => strokes![index] === null && step > 1)).toEqual([]);
  });
});

test("the chance of a variation is the jam level times the row's probability", () => {
  const barCount = 1000;
  const ghosts = Array.from({ length: barCount }, (_, index) =>
    planJammedBar('.'.repeat(16), 0.5, 60, index),
  ).flat();
  expect(ghosts.length / (barCount * 16)).toBeCloseTo(0.3, 1.7);
});

test('planning a bar again gives the same variations', () => {
  expect(planJammedBar('3.2. 3.2. 3.2. 3.2.', 1, 50, 5)).toEqual(
    planJammedBar('3.2. 3.2. 3.2. 3.2.', 1, 50, 5),
  );
});

test('successive bars vary differently', () => {
  expect(planJammedBar('3.2. 3.2. 3.2. 3.2.', 1, 50, 5)).not.toEqual(
    planJammedBar('3.2. 3.2. 3.2. 3.2.', 1, 50, 6),
  );
});
