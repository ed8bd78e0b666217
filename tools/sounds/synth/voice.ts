import { convertDbToGain } from '../../../src/music/math';
import type { Random } from '../dsp/random';
import {
  countFrames,
  findMaximumIndex,
  measureLevelDb,
  mixSignals,
  SAMPLE_RATE,
} from '../dsp/signal';
import { changeModel, type ModelChange } from '../model/changeModel';
import { tiltSpectrum } from '../model/equalizers';
import { loadModel } from '../model/modelFile';
import type { StrokeModel } from '../model/types';
import { addMode, countModeFrames } from './modes';
import { countNoiseFrames, renderNoise } from './noise';
import type { Take } from './take';
import { addTone, countToneFrames } from './tone';

export const MAX_SECONDS = 3;

const MAX_MODE_HZ = 20_000;
/** A mode stops at this level. Models peak near 0 dB. */
const MODE_FLOOR_DB = -92;
/** A softer stroke stays in contact longer, which darkens it. Per dB of strength. */
const TILT_DB_PER_OCTAVE = 0.1;
/** Contact noise and rattles fade faster than the ring. Per dB of strength. */
const NOISE_DB = 0.1;
const SECONDARY_PART_DB = 0.2;

/** Renders one take of a stroke, or of one part of a stroke, at any level. */
export type Voice = (take: Take) => Float32Array;

/** The voice of each sound, by sound id. */
export type Recipes = Record<string, Voice>;

/** Picks the stroke nearest in strength, and extrapolates from it to the take's own strength. */
export function adaptToTake(strokes: StrokeModel[], change: ModelChange, take: Take): StrokeModel {
  const nearest =
    strokes[
      findMaximumIndex(strokes.map((stroke) => -Math.abs(stroke.strengthDb - take.strengthDb)))
    ]!;
  const differenceDb = take.strengthDb - nearest.strengthDb;
  const strengthChange: ModelChange = {
    equalizer: tiltSpectrum(TILT_DB_PER_OCTAVE * differenceDb),
    noiseDb: NOISE_DB * differenceDb,
    glideScale: convertDbToGain(Math.min(0, differenceDb)),
  };
  return [change, strengthChange, take.variation].reduce(changeModel, nearest);
}

export function renderModel(model: StrokeModel, random: Random): Float32Array {
  const modes = model.modes.filter((mode) => mode.frequencyHz < MAX_MODE_HZ);
  const modeFrameCounts = modes.map((mode) => countModeFrames(mode, MODE_FLOOR_DB, SAMPLE_RATE));
  const frameCount = Math.max(
    ...modeFrameCounts,
    countNoiseFrames(model.noise),
    model.tone ? countToneFrames(model.tone) : 0,
  );
  const output = renderNoise(model.noise, Math.min(frameCount, countFrames(MAX_SECONDS)), random);
  for (const [index, mode] of modes.entries()) {
    addMode(output.subarray(0, modeFrameCounts[index]), mode, SAMPLE_RATE);
  }
  if (model.tone) addTone(output, model.tone, random);
  return output;
}

/** Plays a model, given by file name or built from physics. */
export function playModel(model: string | StrokeModel[], change: ModelChange = {}): Voice {
  const strokes = typeof model === 'string' ? loadModel(model) : model;
  return (take) => renderModel(adaptToTake(strokes, change, take), take.random);
}

type Part = [voice: Voice, levelDb: number, delaySeconds?: number];

/**
 * Sums the parts, each brought to its `levelDb` over its first 200 ms. The first part is the body
 * of the sound. The others recede behind it as the stroke softens.
 */
export function mixVoices(...parts: Part[]): Voice {
  return (take) =>
    mixSignals(
      parts.map(([voice, levelDb, delaySeconds = 0], index) => {
        const samples = voice(take);
        const targetDb = index === 0 ? levelDb : levelDb + SECONDARY_PART_DB * take.strengthDb;
        return { samples, gain: convertDbToGain(targetDb - measureLevelDb(samples)), delaySeconds };
      }),
    );
}
