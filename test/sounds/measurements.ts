import {
  applyHighPass,
  findMaximumIndex,
  getSum,
  measureBlockPowers,
  measureEnergy,
  measureLevelDb,
  SAMPLE_RATE,
  smoothValues,
} from '../../tools/sounds/dsp/signal';

export function getMean(values: number[]) {
  return getSum(values) / values.length;
}

/** Root-mean-square frequency, from the energy of the signal's slope. */
export function measureBrightnessHz(samples: Float32Array) {
  const attack = samples.subarray(0, 4800);
  const slope = attack.map((sample, frame) => sample - (attack[frame - 1] ?? 0));
  return (Math.sqrt(measureEnergy(slope) / measureEnergy(attack)) * SAMPLE_RATE) / (2 * Math.PI);
}

export function findLoudestSeconds(samples: Float32Array) {
  return findMaximumIndex(smoothValues(measureBlockPowers(samples, SAMPLE_RATE / 1000), 5)) / 1000;
}

/** Level lost through a phone's speaker, modelled as a fourth-order high-pass at 300 Hz. */
export function measureSpeakerLossDb(samples: Float32Array) {
  const filtered = samples.slice();
  applyHighPass(filtered, 300);
  applyHighPass(filtered, 300);
  return measureLevelDb(samples) - measureLevelDb(filtered);
}
