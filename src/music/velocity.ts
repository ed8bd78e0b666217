import { convertDbToGain } from './math';
import { ACCENT, GHOST } from './rhythm';

export const LAYER_COUNT = 4;
export const ROUND_ROBIN_COUNT = 4;

/** Level at which each layer's samples are rendered, relative to the loudest layer. */
export const LAYER_LEVELS_DB = [-16, -7, -2.5, 0] as const;

/** The MIDI velocity at which each layer plays at its rendered level. */
const LAYER_VELOCITIES = [30, 62, 94, 120] as const;

/** Pairs of MIDI velocity and level in dB. Levels between them are interpolated. */
const LEVEL_CURVE: [number, number][] = [
  [0, -36],
  ...LAYER_VELOCITIES.map((velocity, index): [number, number] => [
    velocity,
    LAYER_LEVELS_DB[index]!,
  ]),
  [127, 0],
];

/** Maps a step velocity to a MIDI velocity. Each of the four results selects its own layer. */
export function getMidiVelocity(stepVelocity: number, isOnBeat: boolean): number {
  const [ghost, normal, offBeatAccent, onBeatAccent] = LAYER_VELOCITIES;
  if (stepVelocity === ACCENT) return isOnBeat ? onBeatAccent : offBeatAccent;
  return stepVelocity === GHOST ? ghost : normal;
}

/** Returns 0 for MIDI velocities 1-32, 1 for 33-64, 2 for 65-96 and 3 for 97-127. */
export function getLayerIndex(midiVelocity: number): number {
  return Math.floor((midiVelocity - 1) / 32);
}

/** Returns the gain on top of the velocity's layer that makes loudness rise smoothly from 1 to 127. */
export function getVelocityGain(midiVelocity: number): number {
  const upperIndex = LEVEL_CURVE.findIndex(([velocity]) => velocity >= midiVelocity);
  const [lowerVelocity, lowerDb] = LEVEL_CURVE[upperIndex - 1]!;
  const [upperVelocity, upperDb] = LEVEL_CURVE[upperIndex]!;
  const share = (upperVelocity - midiVelocity) / (upperVelocity - lowerVelocity);
  const levelDb = upperDb + (lowerDb - upperDb) * share;
  return convertDbToGain(levelDb - LAYER_LEVELS_DB[getLayerIndex(midiVelocity)]!);
}
