import { convertDbToGain } from '../../../src/music/math';
import { findNearestBand, measureBandEnergies } from '../dsp/bands';
import type { Random } from '../dsp/random';
import {
  applyEnvelope,
  countFrames,
  findMaximumIndex,
  getSum,
  measureBlockPowers,
  SAMPLE_RATE,
  smoothValues,
} from '../dsp/signal';
import { computeSpectrum, filterSpectrum, getTransformSize } from '../dsp/spectrum';
import type { ModelChange } from '../model/changeModel';
import { loadModel } from '../model/modelFile';
import type { Noise } from '../model/types';
import { adaptToTake, renderModel, type Voice } from './voice';

/** Time constant of the power of one collision. */
const COLLISION_SECONDS = 0.0004;
/** Power between collisions, from seeds that slide, relative to the mean power of a collision. */
const SLIDING_POWER = 0.05;
const NORMALIZATION_BLOCK_SECONDS = 0.001;
const FILTER_RING_SECONDS = 0.05;

interface ShakerOptions extends ModelChange {
  /** At full strength. A few large seeds give hundreds, and fine shot thousands. */
  collisionsPerSecond: number;
}

/** Rescales the swell so that it peaks at `peakSeconds`. The decay keeps its speed. */
function movePeak(noise: Noise, peakSeconds: number): Noise {
  const powers = noise.levelsDb.map((row) => getSum(row.map((levelDb) => 10 ** (levelDb / 10))));
  const sourceSeconds = noise.knotSeconds[Math.max(1, findMaximumIndex(powers))]!;
  const knotSeconds = noise.knotSeconds.map((seconds) =>
    seconds < sourceSeconds
      ? (seconds * peakSeconds) / sourceSeconds
      : seconds - sourceSeconds + peakSeconds,
  );
  return { ...noise, knotSeconds };
}

/** The gain of a Poisson process of decaying collisions, at unit power over any 10 ms or so. */
function createCollisionGains(
  frameCount: number,
  collisionsPerSecond: number,
  random: Random,
): Float32Array {
  const drawExponential = (): number => -Math.log(1 - random());
  const decay = Math.exp(-1 / (COLLISION_SECONDS * SAMPLE_RATE));
  const gains = new Float32Array(frameCount);
  let power = 0;
  let nextCollisionFrame = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    while (nextCollisionFrame <= frame) {
      power += drawExponential();
      nextCollisionFrame += (drawExponential() * SAMPLE_RATE) / collisionsPerSecond;
    }
    gains[frame] = Math.sqrt(power + SLIDING_POWER);
    power *= decay;
  }
  const blockSize = countFrames(NORMALIZATION_BLOCK_SECONDS);
  const localPowers = smoothValues(measureBlockPowers(gains, blockSize), 4);
  applyEnvelope(
    gains,
    localPowers.map((localPower) => 1 / Math.sqrt(localPower)),
    blockSize,
  );
  return gains;
}

/** Collisions are broadband. This filters them back to the spectrum of `shell`. */
function matchSpectrum(grains: Float32Array, shell: Float32Array): Float32Array {
  const size = getTransformSize(grains.length);
  const spectrum = computeSpectrum(grains, size);
  const grainEnergies = measureBandEnergies(spectrum, SAMPLE_RATE);
  const gains = measureBandEnergies(computeSpectrum(shell, size), SAMPLE_RATE).map((energy, band) =>
    Math.sqrt(energy / grainEnergies[band]!),
  );
  const filtered = filterSpectrum(
    spectrum,
    SAMPLE_RATE,
    (frequencyHz) => gains[findNearestBand(frequencyHz)]!,
  );
  // The filter is circular, so its ringing before the onset lies at the very end.
  return filtered.subarray(0, grains.length - countFrames(FILTER_RING_SECONDS));
}

/** Seeds or beads: the model gives the shell's spectrum and the swell, collisions give the grain. */
export function shakeModel(name: string, { collisionsPerSecond, ...change }: ShakerOptions): Voice {
  const strokes = loadModel(name);
  return (take) => {
    const model = adaptToTake(strokes, change, take);
    const samples = renderModel(
      { ...model, noise: movePeak(model.noise, take.leadInSeconds) },
      take.random,
    );
    // A gentler shake lifts fewer seeds.
    const rate = collisionsPerSecond * convertDbToGain(take.strengthDb / 3);
    const gains = createCollisionGains(samples.length, rate, take.random);
    const grains = samples.map((sample, frame) => sample * gains[frame]!);
    return matchSpectrum(grains, samples);
  };
}
