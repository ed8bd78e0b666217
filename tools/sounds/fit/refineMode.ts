import { clamp } from '../../../src/music/math';
import {
  convertPowerToDb,
  countFrames,
  findMaximumIndex,
  NEPERS_PER_60_DB,
  type Recording,
} from '../dsp/signal';
import type { Mode } from '../model/types';
import { addMode, getPhaseAdvance, type ModeShape } from '../synth/modes';
import { maximizeScore } from './maximize';

const MIN_T60_SECONDS = 0.015;

const MAX_RISE_SECONDS = 0.04;
const MAX_BLOCK_SECONDS = 0.012;
/** Larger glides would let a high mode sweep through noise, which is heard as a chirp. */
const MAX_GLIDE_HZ = 60;

/** The score has many local maxima over the glide, so the search starts from the best of a grid. */
const START_GLIDE_RATIOS = [0.01, 0.02, 0.04, 0.07, 0.11, 0.16, 0.24];
const START_GLIDE_SECONDS = [0.015, 0.03, 0.06, 0.12];

/** A recording with the least-squares weight of each frame. */
export interface WeightedRecording extends Recording {
  weights: Float32Array;
}

/** The weighted sum of consecutive frames, shifted down by a carrier frequency. */
interface BasebandBlock {
  seconds: number;
  real: number;
  imaginary: number;
  weight: number;
}

/** Reduces the signal near `carrierHz` to blocks, short ones first, so that a search is cheap. */
function demodulateSignal(
  target: WeightedRecording,
  carrierHz: number,
  seconds: number,
): BasebandBlock[] {
  const { samples, weights, sampleRate } = target;
  const frameCount = Math.min(samples.length, countFrames(seconds, sampleRate));
  const maxBlockSize = countFrames(MAX_BLOCK_SECONDS, sampleRate);
  const stepCosine = Math.cos((2 * Math.PI * carrierHz) / sampleRate);
  const stepSine = Math.sin((2 * Math.PI * carrierHz) / sampleRate);
  const blocks: BasebandBlock[] = [];
  let cosine = 1;
  let sine = 0;
  let frame = 0;
  while (frame < frameCount) {
    const end = Math.min(frameCount, frame + clamp(Math.floor(frame / 12), 12, maxBlockSize));
    const block = { seconds: (frame + end - 1) / 2 / sampleRate, real: 0, imaginary: 0, weight: 0 };
    for (; frame < end; frame++) {
      block.real += weights[frame]! * samples[frame]! * cosine;
      block.imaginary -= weights[frame]! * samples[frame]! * sine;
      block.weight += weights[frame]!;
      const nextCosine = cosine * stepCosine - sine * stepSine;
      sine = cosine * stepSine + sine * stepCosine;
      cosine = nextCosine;
    }
    blocks.push(block);
  }
  return blocks;
}

/** The weighted energy that `shape` removes from `blocks` at its best amplitude and phase. */
function measureExplainedEnergy(
  blocks: BasebandBlock[],
  carrierHz: number,
  shape: ModeShape,
): number {
  let real = 0;
  let imaginary = 0;
  let norm = 0;
  for (const block of blocks) {
    if (block.seconds > shape.t60Seconds) break;
    const envelope =
      Math.exp((-NEPERS_PER_60_DB * block.seconds) / shape.t60Seconds) *
      (1 - Math.exp(-block.seconds / shape.riseSeconds));
    const phase = getPhaseAdvance(shape, block.seconds) - 2 * Math.PI * carrierHz * block.seconds;
    const cosine = envelope * Math.cos(phase);
    const sine = envelope * Math.sin(phase);
    real += block.real * cosine + block.imaginary * sine;
    imaginary += block.imaginary * cosine - block.real * sine;
    norm += block.weight * envelope * envelope;
  }
  return (real * real + imaginary * imaginary) / norm;
}

/** Times are searched on a logarithmic scale. */
function encodeShape(shape: ModeShape): number[] {
  const { frequencyHz, t60Seconds, riseSeconds, glideRatio, glideSeconds } = shape;
  return [
    frequencyHz,
    Math.log(t60Seconds),
    Math.log(riseSeconds),
    glideRatio,
    Math.log(glideSeconds),
  ];
}

function decodeShape(parameters: number[], maxT60Seconds: number): ModeShape {
  const frequencyHz = Math.max(35, parameters[0]!);
  const t60Seconds = clamp(Math.exp(parameters[1]!), MIN_T60_SECONDS, maxT60Seconds);
  const maxGlideRatio = Math.min(0.35, MAX_GLIDE_HZ / frequencyHz);
  // A rise much shorter than one period would add a click that the recording does not have.
  const minRiseSeconds = 0.15 / frequencyHz;
  return {
    frequencyHz,
    t60Seconds,
    riseSeconds: clamp(
      Math.exp(parameters[2]!),
      minRiseSeconds,
      Math.min(MAX_RISE_SECONDS, t60Seconds / 4),
    ),
    glideRatio: clamp(parameters[3]!, -maxGlideRatio / 4, maxGlideRatio),
    glideSeconds: clamp(Math.exp(parameters[4]!), 0.008, 0.4),
  };
}

/** Solves for amplitude and phase by weighted least squares at the full sample rate. */
function solveAmplitude(target: WeightedRecording, shape: ModeShape): Mode {
  const { samples, weights, sampleRate } = target;
  const frameCount = Math.min(samples.length, countFrames(shape.t60Seconds, sampleRate));

  function renderBasis(phase: number): Float32Array {
    const basis = new Float32Array(frameCount);
    addMode(basis, { ...shape, levelDb: 0, phase }, sampleRate);
    return basis;
  }

  function getInnerProduct(left: Float32Array, right: Float32Array): number {
    let sum = 0;
    for (let frame = 0; frame < frameCount; frame++)
      sum += weights[frame]! * left[frame]! * right[frame]!;
    return sum;
  }

  const inPhase = renderBasis(0);
  const quadrature = renderBasis(Math.PI / 2);
  const inPhaseNorm = getInnerProduct(inPhase, inPhase);
  const quadratureNorm = getInnerProduct(quadrature, quadrature);
  const overlap = getInnerProduct(inPhase, quadrature);
  const inPhaseProjection = getInnerProduct(inPhase, samples);
  const quadratureProjection = getInnerProduct(quadrature, samples);
  const determinant = inPhaseNorm * quadratureNorm - overlap * overlap;
  const real = (inPhaseProjection * quadratureNorm - quadratureProjection * overlap) / determinant;
  const imaginary =
    (quadratureProjection * inPhaseNorm - inPhaseProjection * overlap) / determinant;
  return {
    ...shape,
    levelDb: convertPowerToDb(real * real + imaginary * imaginary),
    phase: Math.atan2(imaginary, real),
  };
}

/** Returns the mode near `initial` that best explains `target`. */
export function refineMode(
  target: WeightedRecording,
  initial: ModeShape,
  maxT60Seconds: number,
): Mode {
  const carrierHz = initial.frequencyHz;
  const blocks = demodulateSignal(target, carrierHz, 8 * initial.t60Seconds);
  const stepHz = 1 / initial.t60Seconds;
  const getScore = (trial: number[]): number =>
    measureExplainedEnergy(blocks, carrierHz, decodeShape(trial, maxT60Seconds));
  const glidingShapes = START_GLIDE_RATIOS.flatMap((glideRatio) =>
    START_GLIDE_SECONDS.map((glideSeconds) => ({ ...initial, glideRatio, glideSeconds })),
  );
  const starts = [initial, ...glidingShapes].map(encodeShape);
  const parameters = maximizeScore(getScore, starts[findMaximumIndex(starts.map(getScore))]!, [
    stepHz,
    0.4,
    0.8,
    Math.min(0.04, (4 * stepHz) / carrierHz),
    0.5,
  ]);
  return solveAmplitude(target, decodeShape(parameters, maxT60Seconds));
}
