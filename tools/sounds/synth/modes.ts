import { convertDbToGain } from '../../../src/music/math';
import { countFrames, NEPERS_PER_60_DB } from '../dsp/signal';
import type { Mode } from '../model/types';

/** A gliding mode holds its frequency for this many frames at a time. */
const GLIDE_BLOCK_SIZE = 32;
/** After this many time constants, what is left of a glide is inaudible. */
const GLIDE_TIME_CONSTANT_COUNT = 7;

export type ModeShape = Omit<Mode, 'levelDb' | 'phase'>;

/** Radians that the mode has turned through after `seconds`. */
export function getPhaseAdvance(shape: ModeShape, seconds: number): number {
  const { frequencyHz, glideRatio, glideSeconds } = shape;
  const glide = glideRatio * glideSeconds * (1 - Math.exp(-seconds / glideSeconds));
  return 2 * Math.PI * frequencyHz * (seconds + glide);
}

/** Frames until the mode has decayed to `floorDb`. */
export function countModeFrames(mode: Mode, floorDb: number, sampleRate: number): number {
  return Math.max(0, countFrames((mode.t60Seconds * (mode.levelDb - floorDb)) / 60, sampleRate));
}

/** Adds the mode to all of `output`, as the real part of a rotating, shrinking phasor. */
export function addMode(output: Float32Array, mode: Mode, sampleRate: number): void {
  const decay = Math.exp(-NEPERS_PER_60_DB / (mode.t60Seconds * sampleRate));
  const riseStep = 1 - Math.exp(-1 / (mode.riseSeconds * sampleRate));
  const glideFrames =
    mode.glideRatio === 0
      ? 0
      : countFrames(GLIDE_TIME_CONSTANT_COUNT * mode.glideSeconds, sampleRate);
  let real = convertDbToGain(mode.levelDb) * Math.cos(mode.phase);
  let imaginary = convertDbToGain(mode.levelDb) * Math.sin(mode.phase);
  let rise = 0;
  let frame = 0;
  while (frame < output.length) {
    const end =
      frame < glideFrames ? Math.min(output.length, frame + GLIDE_BLOCK_SIZE) : output.length;
    const advance =
      getPhaseAdvance(mode, end / sampleRate) - getPhaseAdvance(mode, frame / sampleRate);
    const cosine = decay * Math.cos(advance / (end - frame));
    const sine = decay * Math.sin(advance / (end - frame));
    for (; frame < end; frame++) {
      output[frame]! += rise * real;
      const nextReal = real * cosine - imaginary * sine;
      imaginary = real * sine + imaginary * cosine;
      real = nextReal;
      rise = rise * (1 - riseStep) + riseStep;
    }
  }
}
