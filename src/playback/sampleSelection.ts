import type { Sound } from '../library/sounds/types';
import { convertDbToGain } from '../music/math';
import { LAYER_COUNT, LAYER_LEVELS_DB, ROUND_ROBIN_COUNT } from '../music/velocity';
import type { AudioBuffer } from '../ports/audioGraph';
import type { SampleCache } from './sampleCache';

/** The layer that is the closest substitute for all the others. */
const PRIMARY_LAYER_INDEX = 2;

export interface SelectedSample {
  buffer: AudioBuffer;
  /** 1, unless the buffer substitutes for another layer. */
  gain: number;
}

/** The one sample that must be loaded before `sound` can play. */
export function getPrimarySamplePath(sound: Sound): string {
  return getSamplePath(sound, PRIMARY_LAYER_INDEX, 0);
}

/** Lists every sample of `sounds` in loading order: all layers before more round robins. */
export function listSamplePaths(sounds: Sound[]): string[] {
  const paths: string[] = [];
  for (let roundRobinIndex = 0; roundRobinIndex < ROUND_ROBIN_COUNT; roundRobinIndex++) {
    for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
      paths.push(...sounds.map((sound) => getSamplePath(sound, layerIndex, roundRobinIndex)));
    }
  }
  return paths;
}

/**
 * Returns the requested sample. While that is not loaded, it returns one from the nearest loaded
 * layer, scaled to the requested level. Returns undefined when the sound has no loaded sample.
 */
export function selectSample(
  cache: SampleCache,
  sound: Sound,
  layerIndex: number,
  roundRobinIndex: number,
): SelectedSample | undefined {
  const exactBuffer = cache.getBuffer(getSamplePath(sound, layerIndex, roundRobinIndex));
  if (exactBuffer) return { buffer: exactBuffer, gain: 1 };

  let nearestSample: SelectedSample | undefined;
  let nearestDistanceDb = Infinity;
  for (const [sampleIndex, path] of sound.samples.entries()) {
    const buffer = cache.getBuffer(path);
    const sampleLayerIndex = Math.floor(sampleIndex / ROUND_ROBIN_COUNT);
    const correctionDb = LAYER_LEVELS_DB[layerIndex]! - LAYER_LEVELS_DB[sampleLayerIndex]!;
    if (!buffer || Math.abs(correctionDb) >= nearestDistanceDb) continue;
    nearestSample = { buffer, gain: convertDbToGain(correctionDb) };
    nearestDistanceDb = Math.abs(correctionDb);
  }
  return nearestSample;
}

export function getSamplePath(sound: Sound, layerIndex: number, roundRobinIndex: number): string {
  return sound.samples[layerIndex * ROUND_ROBIN_COUNT + roundRobinIndex]!;
}
