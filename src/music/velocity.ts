import { ACCENT, GHOST } from './rhythm';

export const LAYER_COUNT = 4;
export const ROUND_ROBIN_COUNT = 4;

/** Level at which each layer's samples are rendered, relative to the loudest layer. */
export const LAYER_LEVELS_DB = [-16, -7, -2.5, 0] as const;

/** Maps a step velocity to a MIDI velocity. Each of the four results selects its own layer. */
export function getMidiVelocity(stepVelocity: number, isOnBeat: boolean): number {
  if (stepVelocity === ACCENT) return isOnBeat ? 120 : 94;
  return stepVelocity === GHOST ? 30 : 62;
}

/** Returns 0 for MIDI velocities 1-32, 1 for 33-64, 2 for 65-96 and 3 for 97-127. */
export function getLayerIndex(midiVelocity: number): number {
  return Math.floor((midiVelocity - 1) / 32);
}
