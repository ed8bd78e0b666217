import { convertPowerToDb, countFrames, findMaximumIndex, type Recording } from '../dsp/signal';
import { computeSpectrum, filterSpectrum, getBinPower, type Spectrum } from '../dsp/spectrum';
import { SILENCE_DB, type Tone } from '../model/types';

const TRANSFORM_SIZE = 16_384;
const MAX_HARMONIC_COUNT = 18;
const MAX_HARMONIC_HZ = 16_000;
const MIN_STEP_SECONDS = 0.004;
const PITCH_CANDIDATE_COUNT = 400;
/** Frames this far below the loudest have no reliable pitch, and keep their neighbour's. */
const UNVOICED_AMPLITUDE_RATIO = 0.04;

export type PitchRange = [minimumHz: number, maximumHz: number];

function getHarmonicAmplitudes(
  spectrum: Spectrum,
  sampleRate: number,
  pitchHz: number,
  count: number,
): number[] {
  return Array.from({ length: count }, (_, index) => {
    const bin = Math.round(((index + 1) * pitchHz * TRANSFORM_SIZE) / sampleRate);
    return Math.sqrt(getBinPower(spectrum, bin));
  });
}

/** Follows the best-scoring candidate outwards from the loudest frame, without large jumps. */
function trackCandidates(scores: number[][]): number[] {
  const peaks = scores.map((frameScores) => Math.max(...frameScores));
  const loudest = findMaximumIndex(peaks);
  const track = scores.map(() => findMaximumIndex(scores[loudest]!));
  const maxJump = PITCH_CANDIDATE_COUNT / 4;
  for (const direction of [-1, 1]) {
    for (let step = loudest + direction; step >= 0 && step < scores.length; step += direction) {
      const previous = track[step - direction]!;
      const first = Math.max(0, previous - maxJump);
      const isVoiced = peaks[step]! > UNVOICED_AMPLITUDE_RATIO * peaks[loudest]!;
      track[step] = isVoiced
        ? first + findMaximumIndex(scores[step]!.slice(first, previous + maxJump))
        : previous;
    }
  }
  return track;
}

/** Tracks the pitch and harmonics of a sustained tone. The residual is what lies between them. */
export function fitTone(
  { samples, sampleRate }: Recording,
  [minimumHz, maximumHz]: PitchRange,
): { tone: Tone; residual: Float32Array } {
  // A Hann window of two steps spans five periods, enough to separate the harmonics.
  const stepSeconds = Number(Math.max(MIN_STEP_SECONDS, 2.5 / minimumHz).toFixed(3));
  const stepFrames = countFrames(stepSeconds, sampleRate);
  const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / maximumHz));
  const window = Float32Array.from(
    { length: 2 * stepFrames },
    (_, frame) => Math.sin((Math.PI * frame) / (2 * stepFrames)) ** 2,
  );
  const spectra = Array.from({ length: Math.floor(samples.length / stepFrames) }, (_, step) =>
    computeSpectrum(
      window.map((gain, frame) => gain * (samples[(step - 1) * stepFrames + frame] ?? 0)),
      TRANSFORM_SIZE,
    ),
  );

  const candidatesHz = Array.from(
    { length: PITCH_CANDIDATE_COUNT },
    (_, index) => minimumHz * (maximumHz / minimumHz) ** (index / PITCH_CANDIDATE_COUNT),
  );
  const scores = spectra.map((spectrum) =>
    candidatesHz.map((pitchHz) =>
      Math.hypot(...getHarmonicAmplitudes(spectrum, sampleRate, pitchHz, harmonicCount)),
    ),
  );
  const pitchesHz = trackCandidates(scores).map((index) => Number(candidatesHz[index]!.toFixed(1)));
  const levelsDb = spectra.map((spectrum, step) =>
    getHarmonicAmplitudes(spectrum, sampleRate, pitchesHz[step]!, harmonicCount).map((amplitude) =>
      Math.max(SILENCE_DB, Math.round(convertPowerToDb(((2 * amplitude) / stepFrames) ** 2))),
    ),
  );

  const mainLobeHz = 1 / stepSeconds;
  const residual = new Float32Array(samples.length + stepFrames);
  for (const [step, spectrum] of spectra.entries()) {
    const pitchHz = pitchesHz[step]!;
    const remainder = filterSpectrum(spectrum, sampleRate, (frequencyHz) => {
      const harmonic = Math.min(harmonicCount, Math.round(frequencyHz / pitchHz));
      return Math.abs(frequencyHz - harmonic * pitchHz) < mainLobeHz ? 0 : 1;
    });
    for (let frame = 0; frame < window.length; frame++)
      residual[step * stepFrames + frame]! += remainder[frame]!;
  }
  return { tone: { stepSeconds, pitchesHz, levelsDb }, residual: residual.subarray(stepFrames) };
}
