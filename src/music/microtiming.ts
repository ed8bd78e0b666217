import { clamp } from './math';
import type { Feel } from './rhythm';

export const STRAIGHT: Feel = [0, 0, 0, 0];

/** In sixteenths. Keeps hits in order when an extreme feel and full swing are combined. */
const MIN_SIXTEENTH_LENGTH = 0.1;

/** Combines `feel`, scaled by `feelAmount` (0-100), with `swing` (0-100). */
export function getSixteenthOffsets(feel: Feel, feelAmount: number, swing: number): Feel {
  const scale = feelAmount / 100;
  const swingDelay = swing / 100 / 3;
  const second = feel[1] * scale + swingDelay;
  const fourth = feel[3] * scale + swingDelay;
  const maxDifference = 1 - MIN_SIXTEENTH_LENGTH;
  const third = clamp(feel[2] * scale, second - maxDifference, fourth + maxDifference);
  return [0, second, third, fourth];
}

/** Shifts `beat` by `offsets`. Positions between two sixteenths are interpolated linearly. */
export function applyOffsets(beat: number, offsets: Feel): number {
  const sixteenthIndex = Math.floor(beat * 4);
  const fraction = beat * 4 - sixteenthIndex;
  const previousOffset = offsets.at(sixteenthIndex % 4) ?? 0;
  const nextOffset = offsets.at((sixteenthIndex + 1) % 4) ?? 0;
  return beat + (previousOffset + (nextOffset - previousOffset) * fraction) / 4;
}
