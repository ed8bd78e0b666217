import type { Sound } from '../../../src/library/sounds/types';
import { convertDbToGain } from '../../../src/music/math';
import { LAYER_LEVELS_DB } from '../../../src/music/velocity';
import {
  applyEnvelope,
  applyGain,
  applyHighPass,
  countFrames,
  evaluateCurve,
  measureBlockPowers,
  measureLevelDb,
  measurePeak,
  smoothValues,
  type Curve,
} from '../dsp/signal';
import { createTakes, type Take } from './take';
import { MAX_SECONDS, type Voice } from './voice';

const PEAK_DB = -0.5;
const DC_CUTOFF_HZ = 15;
const FADE_IN_FRAMES = 6;
/** Only cymbals, bells and triangles may ring for `MAX_SECONDS`. */
const MAX_DRUM_SECONDS = 2.2;
/** The loudest layer ends where it has fallen this far. Softer layers are masked sooner. */
const TAIL_DB = -56;
const TAIL_BLOCK_SECONDS = 0.02;
/** The share of each sample that fades out. */
const FADE_OUT_RATIO = 0.3;

/** The highest level allowed at each distance in milliseconds from the beat, in dB below it. */
const LEAD_IN_CEILING: Curve = [
  [0, 0],
  [8, -1.5],
  [40, -4],
  [100, -5],
];

/** Attenuates any random swell that would be louder than the moment on the beat. */
function keepPeakOnBeat(samples: Float32Array, leadInSeconds: number): void {
  const blockSize = countFrames(0.001);
  const powers = smoothValues(measureBlockPowers(samples, blockSize), 5);
  const beatBlock = Math.round(leadInSeconds * 1000);
  const gains = powers.map((power, block) => {
    const ceiling = convertDbToGain(evaluateCurve(LEAD_IN_CEILING, Math.abs(block - beatBlock)));
    return Math.min(1, ceiling * Math.sqrt(powers[beatBlock]! / power));
  });
  applyEnvelope(samples, gains, blockSize);
}

function countAudibleFrames(samples: Float32Array, strengthDb: number): number {
  const blockSize = countFrames(TAIL_BLOCK_SECONDS);
  const powers = measureBlockPowers(samples, blockSize);
  const threshold = Math.max(...powers) * 10 ** ((TAIL_DB - 0.7 * strengthDb) / 10);
  return (powers.findLastIndex((power) => power > threshold) + 1) * blockSize;
}

function applyFades(samples: Float32Array): void {
  for (let frame = 0; frame < FADE_IN_FRAMES; frame++) samples[frame]! *= frame / FADE_IN_FRAMES;
  const fadeFrames = Math.floor(samples.length * FADE_OUT_RATIO);
  for (let frame = 0; frame < fadeFrames; frame++) {
    samples[samples.length - 1 - frame]! *= Math.sin((Math.PI * frame) / (2 * fadeFrames)) ** 2;
  }
}

function renderTake(sound: Sound, voice: Voice, take: Take): Float32Array {
  const rendered = voice(take);
  applyHighPass(rendered, DC_CUTOFF_HZ);
  if (sound.leadInSeconds > 0) keepPeakOnBeat(rendered, sound.leadInSeconds);
  const fullSeconds = sound.family === 'metal' ? MAX_SECONDS : MAX_DRUM_SECONDS;
  const maxFrames = countFrames(fullSeconds * convertDbToGain(take.strengthDb / 4));
  const samples = rendered.slice(
    0,
    Math.min(maxFrames, countAudibleFrames(rendered, take.strengthDb)),
  );
  applyFades(samples);
  applyGain(
    samples,
    convertDbToGain(take.strengthDb + take.levelOffsetDb - measureLevelDb(samples)),
  );
  return samples;
}

/** Renders every layer and round robin, in the order of `sound.samples`. */
export function renderSound(sound: Sound, voice: Voice): Float32Array[] {
  const takes = LAYER_LEVELS_DB.flatMap((_, layerIndex) =>
    createTakes(sound.id, layerIndex, sound.leadInSeconds),
  );
  const rendered = takes.map((take) => renderTake(sound, voice, take));
  const peak = Math.max(...rendered.map(measurePeak));
  for (const samples of rendered) applyGain(samples, convertDbToGain(PEAK_DB) / peak);
  return rendered;
}
