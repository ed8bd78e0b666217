import { getBeatsPerBar, getStepsPerBeat } from '../meter';
import type { Phrase } from '../phrase';
import { ACCENT, GHOST, NORMAL, REST, type Rhythm, type TimeSignature } from '../rhythm';

/** The order in which taps change a step. The first tap writes the most common hit. */
const VELOCITY_CYCLE = [REST, NORMAL, ACCENT, GHOST];

export type Meter = Pick<Rhythm, 'timeSig' | 'stepsPerBar'>;

export interface Step {
  velocity: number;
  /** A stroke name, an `Ornament`, or null for the row's default stroke. */
  stroke: string | null;
}

export const REST_STEP: Step = { velocity: REST, stroke: null };

export function getStep(phrase: Phrase, stepIndex: number): Step {
  return { velocity: phrase.steps[stepIndex] ?? REST, stroke: phrase.strokes?.[stepIndex] ?? null };
}

export function listSteps(phrase: Phrase): Step[] {
  return phrase.steps.map((_, stepIndex) => getStep(phrase, stepIndex));
}

/** The `strokes` key is always present, so that spreading the result over a track replaces it. */
export function createPhrase(steps: Step[]): Phrase {
  const strokes = steps.map(({ velocity, stroke }) => (velocity === REST ? null : stroke));
  return {
    steps: steps.map(({ velocity }) => velocity),
    strokes: strokes.some((stroke) => stroke !== null) ? strokes : undefined,
  };
}

export function createSilentPhrase(stepCount: number): Phrase {
  return createPhrase(Array.from({ length: stepCount }, () => REST_STEP));
}

/** Spreads `hitCount` hits as evenly as the grid allows, starting with an accent on step 0. */
export function createEuclideanPhrase(stepCount: number, hitCount: number): Phrase {
  return createPhrase(
    Array.from({ length: stepCount }, (_, stepIndex) => {
      const isHit = (stepIndex * hitCount) % stepCount < hitCount;
      return isHit ? { velocity: stepIndex === 0 ? ACCENT : NORMAL, stroke: null } : REST_STEP;
    }),
  );
}

export function countHits(phrase: Phrase): number {
  return phrase.steps.filter((velocity) => velocity !== REST).length;
}

export function setStep(phrase: Phrase, stepIndex: number, step: Step): Phrase {
  return createPhrase(
    listSteps(phrase).map((other, index) => (index === stepIndex ? step : other)),
  );
}

/** The result of a tap. A hit with another stroke takes `stroke` before its velocity changes. */
export function cycleStep(step: Step, stroke: string | null): Step {
  if (step.velocity !== REST && step.stroke !== stroke) return { ...step, stroke };
  const nextIndex = (VELOCITY_CYCLE.indexOf(step.velocity) + 1) % VELOCITY_CYCLE.length;
  return { velocity: VELOCITY_CYCLE[nextIndex]!, stroke };
}

/** A positive `offset` moves every hit later. Hits wrap around the bar line. */
export function rotatePhrase(phrase: Phrase, offset: number): Phrase {
  const steps = listSteps(phrase);
  return createPhrase(steps.map((_, stepIndex) => steps.at((stepIndex - offset) % steps.length)!));
}

/**
 * Moves each hit to the nearest step of the same beat in `target`. The loudest hit wins a shared
 * step. A shorter bar drops its last beats, and a longer one repeats its first.
 */
export function resamplePhrase(phrase: Phrase, timeSig: TimeSignature, target: Meter): Phrase {
  const beats = splitSteps(phrase, getBeatsPerBar(timeSig));
  const targetBeats = Array.from({ length: getBeatsPerBar(target.timeSig) }, (_, beatIndex) =>
    resampleBeat(beats[beatIndex % beats.length]!, getStepsPerBeat(target)),
  );
  return createPhrase(targetBeats.flat());
}

/** Divides the steps into `groupCount` groups of equal length, such as beats or bars. */
export function splitSteps(phrase: Phrase, groupCount: number): Step[][] {
  const steps = listSteps(phrase);
  const length = steps.length / groupCount;
  return Array.from({ length: groupCount }, (_, index) =>
    steps.slice(index * length, (index + 1) * length),
  );
}

function resampleBeat(steps: Step[], stepCount: number): Step[] {
  const result = Array.from({ length: stepCount }, () => REST_STEP);
  steps.forEach((step, stepIndex) => {
    const targetIndex = Math.min(stepCount - 1, Math.round((stepIndex * stepCount) / steps.length));
    if (step.velocity > result[targetIndex]!.velocity) result[targetIndex] = step;
  });
  return result;
}
