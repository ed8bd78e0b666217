import type { Phrase } from './phrase';
import { getKeyedRandom } from './random';
import { ACCENT, GHOST, REST } from './rhythm';

interface Variation {
  stepIndex: number;
  velocity: number;
}

/**
 * Varies each step with the given `probability`. A rest becomes a ghost note. A hit changes
 * velocity by one or moves to a free adjacent step. `randomKeys` identify the bar and the row.
 */
export function applyJam(phrase: Phrase, probability: number, randomKeys: number[]): Phrase {
  if (probability === 0) return phrase;
  const steps = [...phrase.steps];
  const strokes = steps.map((_, stepIndex) => phrase.strokes?.[stepIndex] ?? null);

  phrase.steps.forEach((writtenVelocity, stepIndex) => {
    const holdsMovedHit = steps[stepIndex] !== writtenVelocity;
    if (holdsMovedHit || getKeyedRandom(...randomKeys, stepIndex, 0) >= probability) return;
    const variations = listVariations(steps, stepIndex, writtenVelocity);
    const choice = Math.floor(getKeyedRandom(...randomKeys, stepIndex, 1) * variations.length);
    const variation = variations[choice]!;
    steps[stepIndex] = REST;
    steps[variation.stepIndex] = variation.velocity;
    strokes[variation.stepIndex] = strokes[stepIndex] ?? null;
  });
  return { steps, strokes };
}

function listVariations(steps: number[], stepIndex: number, velocity: number): Variation[] {
  if (velocity === REST) return [{ stepIndex, velocity: GHOST }];
  const variations: Variation[] = [];
  if (velocity > GHOST) variations.push({ stepIndex, velocity: velocity - 1 });
  if (velocity < ACCENT) variations.push({ stepIndex, velocity: velocity + 1 });
  const isDownbeat = stepIndex === 0;
  if (isDownbeat) return variations;
  for (const adjacentIndex of [stepIndex - 1, stepIndex + 1]) {
    if (steps[adjacentIndex] === REST) variations.push({ stepIndex: adjacentIndex, velocity });
  }
  return variations;
}
