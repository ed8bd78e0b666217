import { convertDbToGain } from '../../../src/music/math';
import { BAND_COUNT, extractBand, getBandCentreHz } from '../dsp/bands';
import { createRandom, drawNormal, type Random } from '../dsp/random';
import { applyEnvelope, applyGain, countFrames, measureEnergy, SAMPLE_RATE } from '../dsp/signal';
import { computeSpectrum } from '../dsp/spectrum';
import { BOUNCE_STEP_SECONDS, FIRST_BOUNCE_BAND, SILENCE_DB, type Noise } from '../model/types';

/** A power of two, so that a mask wraps an index. */
const LOOP_SIZE = 2 ** 17;
/** After its last knot the noise falls by 60 dB in this time. */
const RELEASE_SECONDS = 0.2;
/** Standard deviation of the speed of a bounce between takes. */
const BOUNCE_SPEED_DEVIATION = 0.015;

/** Noise that lasts longer than this has close to its nominal energy without correction. */
const CORRECTION_FRAME_COUNT = countFrames(0.15);

let bandLoops: Float32Array[] | undefined;

/** One seamless loop of unit-power noise per band. Takes differ by where they start in each. */
function createBandLoops(): Float32Array[] {
  const random = createRandom('noise');
  const spectrum = computeSpectrum(
    Float32Array.from({ length: LOOP_SIZE }, () => drawNormal(random)),
    LOOP_SIZE,
  );
  return Array.from({ length: BAND_COUNT }, (_, band) => {
    const loop = extractBand(spectrum, SAMPLE_RATE, band);
    applyGain(loop, Math.sqrt(LOOP_SIZE / measureEnergy(loop)));
    return loop;
  });
}

/** A span over which the gain changes exponentially. */
interface Segment {
  startFrame: number;
  endFrame: number;
  startGain: number;
  gainPerFrame: number;
}

function listAudibleSegments(noise: Noise, band: number, frameCount: number): Segment[] {
  // A band fades in over half a period. An abrupt start would click in every band above it.
  const onsetFrame = Math.max(4, countFrames(0.5 / getBandCentreHz(band)));
  const knots = noise.knotSeconds.map((seconds, knot) => ({
    frame: Math.max(onsetFrame, countFrames(seconds)),
    levelDb: noise.levelsDb[knot]![band]!,
  }));
  const last = knots.at(-1)!;
  knots.unshift({ frame: 0, levelDb: knots[0]!.levelDb - 30 });
  knots.push({ frame: last.frame + countFrames(RELEASE_SECONDS), levelDb: last.levelDb - 60 });
  return knots.slice(1).flatMap((end, index) => {
    const start = knots[index]!;
    if (end.frame === start.frame || Math.max(start.levelDb, end.levelDb) <= SILENCE_DB + 6)
      return [];
    return {
      startFrame: start.frame,
      endFrame: Math.min(end.frame, frameCount),
      startGain: convertDbToGain(start.levelDb),
      gainPerFrame: convertDbToGain((end.levelDb - start.levelDb) / (end.frame - start.frame)),
    };
  });
}

/** A short burst of narrow noise can be far off its nominal energy. Returns the correcting gain. */
function getEnergyCorrection(segments: Segment[], loop: Float32Array, offset: number): number {
  let expectedEnergy = 0;
  let actualEnergy = 0;
  for (const { startFrame, endFrame, startGain, gainPerFrame } of segments) {
    const lastFrame = Math.min(endFrame, CORRECTION_FRAME_COUNT);
    let gain = startGain;
    for (let frame = startFrame; frame < lastFrame; frame++, gain *= gainPerFrame) {
      const sample = gain * loop[(offset + frame) & (LOOP_SIZE - 1)]!;
      expectedEnergy += gain * gain;
      actualEnergy += sample * sample;
    }
  }
  return Math.sqrt(expectedEnergy / actualEnergy);
}

function addBand(output: Float32Array, noise: Noise, band: number, random: Random): void {
  bandLoops ??= createBandLoops();
  const loop = bandLoops[band]!;
  const offset = Math.floor(random() * LOOP_SIZE);
  const segments = listAudibleSegments(noise, band, output.length);
  const correction = getEnergyCorrection(segments, loop, offset);
  for (const { startFrame, endFrame, startGain, gainPerFrame } of segments) {
    let gain = startGain * correction;
    for (let frame = startFrame; frame < endFrame; frame++, gain *= gainPerFrame) {
      output[frame]! += gain * loop[(offset + frame) & (LOOP_SIZE - 1)]!;
    }
  }
}

export function countNoiseFrames(noise: Noise): number {
  return countFrames((noise.knotSeconds.at(-1) ?? 0) + RELEASE_SECONDS);
}

export function renderNoise(noise: Noise, frameCount: number, random: Random): Float32Array {
  const output = new Float32Array(frameCount);
  if (noise.knotSeconds.length === 0) return output;
  for (let band = FIRST_BOUNCE_BAND; band < BAND_COUNT; band++)
    addBand(output, noise, band, random);
  if (noise.bounceDb.length > 0) {
    const stepSeconds = BOUNCE_STEP_SECONDS * (1 + BOUNCE_SPEED_DEVIATION * drawNormal(random));
    applyEnvelope(output, noise.bounceDb.map(convertDbToGain), stepSeconds * SAMPLE_RATE);
  }
  for (let band = 0; band < FIRST_BOUNCE_BAND; band++) addBand(output, noise, band, random);
  return output;
}
