import type { Mode, StrokeModel } from './types';

export type Resonance = [frequencyHz: number, levelDb: number, t60Seconds: number];

/** Frequency ratios of an ideal circular membrane, from the zeros of the Bessel functions. */
const MEMBRANE_RATIOS = [1, 1.593, 2.136, 2.295, 2.653, 2.917, 3.155, 3.5, 3.598, 4.059, 4.601];

/** Frequency ratios of the bending modes of a uniform bar with free ends. */
const BAR_RATIOS = [1, 2.757, 5.404, 8.933, 13.34, 18.64];

/** A model of listed resonances, each set moving from rest. */
export function createResonator(resonances: Resonance[], glideRatio: number = 0): StrokeModel[] {
  const modes = resonances.map(([frequencyHz, levelDb, t60Seconds]): Mode => ({
    frequencyHz,
    levelDb,
    t60Seconds,
    phase: -Math.PI / 2,
    riseSeconds: 0.15 / frequencyHz,
    glideRatio,
    glideSeconds: 0.035,
  }));
  return [{ strengthDb: 0, modes, noise: { knotSeconds: [], levelsDb: [], bounceDb: [] } }];
}

interface Body {
  fundamentalHz: number;
  /** Of the fundamental. Overtones decay faster. */
  t60Seconds: number;
  /** Overtone levels. A soft beater near the centre gives a steep negative slope. */
  dbPerOctave: number;
  glideRatio?: number;
}

function createBody(ratios: number[], body: Body): StrokeModel[] {
  const resonances = ratios.map((ratio): Resonance => [
    body.fundamentalHz * ratio,
    body.dbPerOctave * Math.log2(ratio),
    body.t60Seconds / ratio ** 0.7,
  ]);
  return createResonator(resonances, body.glideRatio);
}

export function createMembrane(body: Body): StrokeModel[] {
  return createBody(MEMBRANE_RATIOS, body);
}

export function createBar(body: Body): StrokeModel[] {
  return createBody(BAR_RATIOS, body);
}
