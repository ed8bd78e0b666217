import { findNearestBand, measureBandEnergies } from '../dsp/bands';
import {
  applyEnvelope,
  countFrames,
  measureBlockPowers,
  NEPERS_PER_60_DB,
  smoothValues,
  type Recording,
} from '../dsp/signal';
import { computeSpectrum, getBinPower, getTransformSize } from '../dsp/spectrum';
import { SILENCE_DB, type Mode } from '../model/types';
import { addMode, countModeFrames, type ModeShape } from '../synth/modes';
import { refineMode, type WeightedRecording } from './refineMode';

const MIN_FREQUENCY_HZ = 40;
const MAX_FREQUENCY_HZ = 16_500;
/** Peaks are sought as if they decayed in each of these times: a thump, a tone and a ring. */
const PROBE_T60_SECONDS = [0.06, 0.3, 1.8];
const MAX_TAIL_WEIGHT = 60;
/** 0 ranks peaks by their energy, 1 by their share of the energy near their frequency. */
const WHITENING_EXPONENT = 0.55;
const REFINEMENT_PASS_COUNT = 2;

/** A matched filter for modes of one decay time. */
interface Probe {
  t60Seconds: number;
  window: Float32Array;
  transformSize: number;
  binWeights: Float32Array;
}

/** Weights quiet frames up. Unweighted, the fit would spend every mode on the attack. */
function computeFrameWeights({ samples, sampleRate }: Recording): Float32Array {
  const blockSize = countFrames(0.01, sampleRate);
  const powers = smoothValues(measureBlockPowers(samples, blockSize), 2);
  const remainingPeaks = powers.map((_, block) => Math.max(...powers.slice(block)));
  const gains = remainingPeaks.map((power) =>
    Math.min(MAX_TAIL_WEIGHT, Math.sqrt(remainingPeaks[0]! / power)),
  );
  const weights = new Float32Array(samples.length).fill(1);
  applyEnvelope(weights, gains, blockSize);
  return weights;
}

/** Weights quiet bands up, since a faint overtone is heard beside a loud fundamental. */
function computeBandWeights({ samples, sampleRate }: Recording): number[] {
  const spectrum = computeSpectrum(samples, getTransformSize(samples.length));
  const energies = measureBandEnergies(spectrum, sampleRate);
  const floor = Math.max(...energies) * 1e-4;
  return smoothValues(energies, 2).map((energy) => (energy + floor) ** -WHITENING_EXPONENT);
}

function createProbe(target: WeightedRecording, bandWeights: number[], t60Seconds: number): Probe {
  const { weights, sampleRate } = target;
  const decay = weights
    .slice(0, countFrames(0.7 * t60Seconds, sampleRate))
    .map((_, frame) => Math.exp((-NEPERS_PER_60_DB * frame) / (t60Seconds * sampleRate)));
  const norm = Math.sqrt(
    decay.reduce((sum, gain, frame) => sum + weights[frame]! * gain * gain, 0),
  );
  const window = decay.map((gain, frame) => (gain * weights[frame]!) / norm);
  const transformSize = getTransformSize(window.length);
  const binWeights = Float32Array.from({ length: transformSize / 2 }, (_, bin) => {
    const frequencyHz = (bin * sampleRate) / transformSize;
    if (frequencyHz < MIN_FREQUENCY_HZ || frequencyHz > MAX_FREQUENCY_HZ) return 0;
    return bandWeights[findNearestBand(frequencyHz)]!;
  });
  return { t60Seconds, window, transformSize, binWeights };
}

function findStrongestPeak({ samples, sampleRate }: Recording, probes: Probe[]): ModeShape {
  let best = { score: -1, frequencyHz: 0, t60Seconds: 0 };
  for (const { t60Seconds, window, transformSize, binWeights } of probes) {
    const spectrum = computeSpectrum(
      window.map((gain, frame) => gain * samples[frame]!),
      transformSize,
    );
    for (let bin = 0; bin < binWeights.length; bin++) {
      const score = binWeights[bin]! * getBinPower(spectrum, bin);
      if (score > best.score)
        best = { score, frequencyHz: (bin * sampleRate) / transformSize, t60Seconds };
    }
  }
  const { frequencyHz, t60Seconds } = best;
  return {
    frequencyHz,
    t60Seconds,
    riseSeconds: Math.max(0.001, 0.2 / frequencyHz),
    glideRatio: 0,
    // Tension follows the mode's energy, which decays twice as fast as its amplitude.
    glideSeconds: Math.max(0.01, t60Seconds / (2 * NEPERS_PER_60_DB)),
  };
}

function restoreMode({ samples, sampleRate }: Recording, mode: Mode): void {
  addMode(samples.subarray(0, countModeFrames(mode, SILENCE_DB, sampleRate)), mode, sampleRate);
}

function subtractMode(residual: Recording, mode: Mode): void {
  restoreMode(residual, { ...mode, phase: mode.phase + Math.PI });
}

/** Matching pursuit: subtracts the strongest mode `modeCount` times, then refits each in turn. */
export function fitModes(
  recording: Recording,
  modeCount: number,
  maxT60Seconds: number,
): { modes: Mode[]; residual: Float32Array } {
  const residual: WeightedRecording = {
    samples: recording.samples.slice(),
    sampleRate: recording.sampleRate,
    weights: computeFrameWeights(recording),
  };
  const bandWeights = computeBandWeights(recording);
  const probes = PROBE_T60_SECONDS.map((t60Seconds) =>
    createProbe(residual, bandWeights, t60Seconds),
  );

  function extractMode(initial: ModeShape): Mode {
    const mode = refineMode(residual, initial, maxT60Seconds);
    subtractMode(residual, mode);
    return mode;
  }

  let modes = Array.from({ length: modeCount }, () =>
    extractMode(findStrongestPeak(residual, probes)),
  );
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    modes = modes.map((mode) => {
      restoreMode(residual, mode);
      return extractMode(mode);
    });
  }
  modes.sort((left, right) => left.frequencyHz - right.frequencyHz);
  return { modes, residual: residual.samples };
}
