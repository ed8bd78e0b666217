import type { Curve } from '../dsp/signal';

/** A constant slope over the audible range. Positive is brighter. */
export function tiltSpectrum(dbPerOctave: number): Curve {
  return [
    [20, -5 * dbPerOctave],
    [20_480, 5 * dbPerOctave],
  ];
}

/** A shelf that reaches `gainDb` one octave above `frequencyHz`. */
export function shelveAbove(frequencyHz: number, gainDb: number): Curve {
  return [
    [frequencyHz, 0],
    [2 * frequencyHz, gainDb],
  ];
}

/** A shelf that reaches `gainDb` one octave below `frequencyHz`. */
export function shelveBelow(frequencyHz: number, gainDb: number): Curve {
  return [
    [frequencyHz / 2, gainDb],
    [frequencyHz, 0],
  ];
}

export function keepAbove(frequencyHz: number): Curve {
  return shelveBelow(frequencyHz, -60);
}

export function keepBelow(frequencyHz: number): Curve {
  return shelveAbove(frequencyHz, -60);
}
