import { SAMPLE_RATE } from '../../../src/library/sounds/sampleRate';

export { SAMPLE_RATE };

/** Natural logarithm of the amplitude ratio of 60 dB. Decay rate (1/s) is this over T60. */
export const NEPERS_PER_60_DB = Math.log(1000);

export interface Recording {
  samples: Float32Array;
  sampleRate: number;
}

/** Points `[x, y]` of a piecewise linear function, in ascending order of x. */
export type Curve = readonly (readonly [x: number, y: number])[];

/** Returns -200 for zero power. */
export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + 1e-20);
}

export function countFrames(seconds: number, sampleRate: number = SAMPLE_RATE): number {
  return Math.round(seconds * sampleRate);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maximumIndex]!) maximumIndex = index;
  }
  return maximumIndex;
}

/** Interpolates linearly, and holds the end values outside the curve. */
export function evaluateCurve(curve: Curve, x: number): number {
  const nextIndex = curve.findIndex((point) => point[0] > x);
  if (nextIndex === 0) return curve[0]![1];
  if (nextIndex === -1) return curve.at(-1)![1];
  const [x0, y0] = curve[nextIndex - 1]!;
  const [x1, y1] = curve[nextIndex]!;
  return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const magnitude = Math.abs(samples[frame]!);
    if (magnitude > peak) peak = magnitude;
  }
  return peak;
}

export function measureEnergy(samples: Float32Array): number {
  let energy = 0;
  for (let frame = 0; frame < samples.length; frame++) energy += samples[frame]! * samples[frame]!;
  return energy;
}

/** The level of a stroke: mean power of its first 200 ms, in dBFS. */
export function measureLevelDb(samples: Float32Array, sampleRate: number = SAMPLE_RATE): number {
  const frameCount = countFrames(0.2, sampleRate);
  return convertPowerToDb(measureEnergy(samples.subarray(0, frameCount)) / frameCount);
}

/** Mean power of each consecutive block of `blockSize` frames. */
export function measureBlockPowers(samples: Float32Array, blockSize: number): number[] {
  return Array.from(
    { length: Math.ceil(samples.length / blockSize) },
    (_, block) =>
      measureEnergy(samples.subarray(block * blockSize, (block + 1) * blockSize)) / blockSize,
  );
}

/** Triangular moving average over `radius` values each side. Values beyond the ends count as 0. */
export function smoothValues(values: readonly number[], radius: number): number[] {
  return values.map((_, index) => {
    const last = Math.min(values.length - 1, index + radius);
    let sum = 0;
    for (let other = Math.max(0, index - radius); other <= last; other++) {
      sum += values[other]! * (radius + 1 - Math.abs(other - index));
    }
    return sum / (radius + 1) ** 2;
  });
}

export function applyGain(samples: Float32Array, gain: number): void {
  for (let frame = 0; frame < samples.length; frame++) samples[frame]! *= gain;
}

/** Multiplies by `gains`, which are `stepFrames` apart, interpolated. The last gain holds. */
export function applyEnvelope(
  samples: Float32Array,
  gains: readonly number[],
  stepFrames: number,
): void {
  const lastIndex = gains.length - 1;
  for (let frame = 0; frame < samples.length; frame++) {
    const position = Math.min(frame / stepFrames, lastIndex);
    const index = Math.floor(position);
    const slope = index < lastIndex ? gains[index + 1]! - gains[index]! : 0;
    samples[frame]! *= gains[index]! + slope * (position - index);
  }
}

export interface MixInput {
  samples: Float32Array;
  gain: number;
  delaySeconds: number;
}

export function mixSignals(inputs: readonly MixInput[]): Float32Array {
  const ends = inputs.map((input) => countFrames(input.delaySeconds) + input.samples.length);
  const output = new Float32Array(Math.max(...ends));
  for (const { samples, gain, delaySeconds } of inputs) {
    const offset = countFrames(delaySeconds);
    for (let frame = 0; frame < samples.length; frame++) {
      output[offset + frame]! += gain * samples[frame]!;
    }
  }
  return output;
}

/** Second-order Butterworth high-pass, in place. */
export function applyHighPass(
  samples: Float32Array,
  cutoffHz: number,
  sampleRate: number = SAMPLE_RATE,
): void {
  const k = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const b0 = 1 / (1 + Math.SQRT2 * k + k * k);
  const a1 = 2 * (k * k - 1) * b0;
  const a2 = (1 - Math.SQRT2 * k + k * k) * b0;
  let state1 = 0;
  let state2 = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const input = b0 * samples[frame]!;
    const output = input + state1;
    state1 = state2 - 2 * input - a1 * output;
    state2 = input - a2 * output;
    samples[frame] = output;
  }
}
