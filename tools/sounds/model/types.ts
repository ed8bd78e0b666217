/** Noise levels at or below this are not rendered. */
export const SILENCE_DB = -99;

/** Interval between the values of `Noise.bounceDb`. */
export const BOUNCE_STEP_SECONDS = 0.002;
/** `Noise.bounceDb` applies from this band (about 600 Hz) up. Lower bands are too narrow for it. */
export const FIRST_BOUNCE_BAND = 7;

/** A damped sinusoid. A hard stroke stretches a drumhead, so its pitch may start off and settle. */
export interface Mode {
  /** The settled frequency. */
  frequencyHz: number;
  t60Seconds: number;
  levelDb: number;
  /** Radians, of a cosine. */
  phase: number;
  /** Time constant of the attack. */
  riseSeconds: number;
  /** Initial frequency offset, as a fraction of `frequencyHz`. */
  glideRatio: number;
  /** Time constant of the glide. */
  glideSeconds: number;
}

/** Band-filtered noise: the stick, snares, seeds, and modes too dense to list. */
export interface Noise {
  /** Ascending, from 0. */
  knotSeconds: number[];
  /** Power of each band at each knot: `levelsDb[knotIndex][bandIndex]`. */
  levelsDb: number[][];
  /** Gain detail faster than the knots, such as a bouncing stick or colliding jingles. */
  bounceDb: number[];
}

/** A sustained harmonic tone, driven by friction or breath. */
export interface Tone {
  stepSeconds: number;
  /** Fundamental frequency at each step. */
  pitchesHz: number[];
  /** Amplitude of each harmonic at each step: `levelsDb[stepIndex][harmonicIndex]`. */
  levelsDb: number[][];
}

/** One stroke at one strength. */
export interface StrokeModel {
  /** Level of the stroke relative to the loudest one of its model: 0 or lower. */
  strengthDb: number;
  modes: Mode[];
  noise: Noise;
  tone?: Tone;
}
