const MAX_ITERATION_COUNT = 60;
/** The search ends once the steps have shrunk to this fraction of their initial size. */
const FINAL_STEP_SCALE = 1 / 40;

interface Point {
  parameters: number[];
  score: number;
}

/** Finds a local maximum of `getScore` near `start` by Hooke-Jeeves pattern search. */
export function maximizeScore(
  getScore: (parameters: number[]) => number,
  start: number[],
  steps: number[],
): number[] {
  function evaluatePoint(parameters: number[]): Point {
    return { parameters, score: getScore(parameters) };
  }

  function exploreAxes(origin: Point, scale: number): Point {
    let best = origin;
    for (const [axis, step] of steps.entries()) {
      for (const offset of [step * scale, -step * scale]) {
        const trial = evaluatePoint(best.parameters.with(axis, best.parameters[axis]! + offset));
        if (trial.score > best.score) {
          best = trial;
          break;
        }
      }
    }
    return best;
  }

  let best = evaluatePoint(start);
  let origin = best;
  let scale = 1;
  for (
    let iteration = 0;
    iteration < MAX_ITERATION_COUNT && scale > FINAL_STEP_SCALE;
    iteration++
  ) {
    const explored = exploreAxes(origin, scale);
    if (explored.score > best.score) {
      // Repeating a successful move follows ridges that run diagonally to the axes.
      const previous = best.parameters;
      origin = evaluatePoint(explored.parameters.map((value, axis) => 2 * value - previous[axis]!));
      best = explored;
    } else {
      if (origin === best) scale /= 2;
      origin = best;
    }
  }
  return best.parameters;
}
