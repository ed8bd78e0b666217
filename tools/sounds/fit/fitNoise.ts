import { clamp } from '../../../src/music/math';
import { BAND_COUNT, extractBand } from '../dsp/bands';
import {
  convertPowerToDb,
  countFrames,
  evaluateCurve,
  getSum,
  measureBlockPowers,
  type Curve,
  type Recording,
} from '../dsp/signal';
import { computeSpectrum, getTransformSize } from '../dsp/spectrum';
import { BOUNCE_STEP_SECONDS, FIRST_BOUNCE_BAND, SILENCE_DB, type Noise } from '../model/types';

const KNOT_MILLISECONDS = [
  0, 1.5, 3.5, 6, 10, 15, 22, 31, 43, 58, 78, 105, 140, 190, 260, 360, 500, 700, 1000, 1400, 2000,
];
const BLOCK_SECONDS = 0.0005;
const BOUNCE_SECONDS = 0.45;
const CORRECTION_PASS_COUNT = 3;
/** Room for the band filters' ringing, which would otherwise wrap around. */
const PADDING_SECONDS = 0.05;

/** Power of each band in each block: `[bandIndex][blockIndex]`. */
function measureBandPowers(
  samples: Float32Array,
  sampleRate: number,
  blockSize: number,
): number[][] {
  const size = getTransformSize(samples.length + countFrames(PADDING_SECONDS, sampleRate));
  const spectrum = computeSpectrum(samples, size);
  return Array.from({ length: BAND_COUNT }, (_, band) =>
    measureBlockPowers(
      extractBand(spectrum, sampleRate, band).subarray(0, samples.length),
      blockSize,
    ),
  );
}

/** Averages block powers around each knot, with weights that fall to zero at its neighbours. */
function poolAtKnots(powers: number[], knotBlocks: number[]): number[] {
  return knotBlocks.map((knot, index) => {
    const previous = knotBlocks[index - 1] ?? -1;
    const next = knotBlocks[index + 1] ?? knot + 1;
    let sum = 0;
    let weightSum = 0;
    for (
      let block = Math.max(0, Math.ceil(previous));
      block < Math.min(next, powers.length);
      block++
    ) {
      const distance = (block - knot) / ((block < knot ? previous : next) - knot);
      const weight = (1 - distance) ** 2;
      sum += weight * powers[block]!;
      weightSum += weight;
    }
    return sum / weightSum;
  });
}

function interpolatePowers(levelsDb: number[], knotBlocks: number[], blockCount: number): number[] {
  const curve: Curve = knotBlocks.map((knot, index) => [knot, levelsDb[index]!]);
  return Array.from({ length: blockCount }, (_, block) => 10 ** (evaluateCurve(curve, block) / 10));
}

/** Finds knot levels whose interpolation pools to `targetPowers`, since pooling blurs a decay. */
function solveKnotLevels(
  targetPowers: number[],
  knotBlocks: number[],
  blockCount: number,
): number[] {
  const targetsDb = targetPowers.map(convertPowerToDb);
  let levelsDb = targetsDb;
  for (let pass = 0; pass < CORRECTION_PASS_COUNT; pass++) {
    const pooled = poolAtKnots(interpolatePowers(levelsDb, knotBlocks, blockCount), knotBlocks);
    levelsDb = levelsDb.map(
      (levelDb, knot) => levelDb + clamp(targetsDb[knot]! - convertPowerToDb(pooled[knot]!), -3, 3),
    );
  }
  return levelsDb.map((levelDb) => Math.max(SILENCE_DB, Math.round(levelDb)));
}

/** The ratio of measured to interpolated power in the upper bands, at each bounce step. */
function measureBounce(powers: number[][], knotBlocks: number[], blockSeconds: number): number[] {
  const measured = powers.slice(FIRST_BOUNCE_BAND);
  const blockCount = measured[0]!.length;
  const smooth = measured.map((band) => {
    const levelsDb = solveKnotLevels(poolAtKnots(band, knotBlocks), knotBlocks, blockCount);
    return interpolatePowers(levelsDb, knotBlocks, blockCount);
  });
  const seconds = Math.min(BOUNCE_SECONDS, knotBlocks.at(-1)! * blockSeconds);
  const blocksPerStep = BOUNCE_STEP_SECONDS / blockSeconds;
  const bounceDb = Array.from({ length: Math.floor(seconds / BOUNCE_STEP_SECONDS) }, (_, step) => {
    const start = Math.max(0, Math.round((step - 0.5) * blocksPerStep));
    const end = Math.round((step + 0.5) * blocksPerStep);
    const sumDb = (bands: number[][]): number =>
      convertPowerToDb(getSum(bands.flatMap((band) => band.slice(start, end))));
    return Math.round(sumDb(measured) - sumDb(smooth));
  });
  return [...bounceDb, 0];
}

/** Describes `residual`, what the modes left of `recording`, as band levels over time. */
export function fitNoise(recording: Recording, residual: Float32Array, hasBounce: boolean): Noise {
  const { samples, sampleRate } = recording;
  const blockSize = countFrames(BLOCK_SECONDS, sampleRate);
  const blockSeconds = blockSize / sampleRate;
  // The last knot stays clear of the end, where truncation spreads energy over every band.
  const lastSeconds = Number(((0.93 * samples.length) / sampleRate).toFixed(3));
  const knotSeconds = [
    ...KNOT_MILLISECONDS.map((milliseconds) => milliseconds / 1000).filter(
      (seconds) => seconds < 0.85 * lastSeconds,
    ),
    lastSeconds,
  ];
  const knotBlocks = knotSeconds.map((seconds) => seconds / blockSeconds - 0.5);

  const modal = samples.map((sample, frame) => sample - residual[frame]!);
  const recordedPowers = measureBandPowers(samples, sampleRate, blockSize);
  const modalPowers = measureBandPowers(modal, sampleRate, blockSize);
  const residualPowers = measureBandPowers(residual, sampleRate, blockSize);

  const bandLevelsDb = residualPowers.map((powers, band) => {
    const recorded = poolAtKnots(recordedPowers[band]!, knotBlocks);
    const explained = poolAtKnots(modalPowers[band]!, knotBlocks);
    // Where the modes overshoot, the residual cancels them. Noise cannot, so it is held back there.
    const targetPowers = poolAtKnots(powers, knotBlocks).map((power, knot) =>
      clamp(
        recorded[knot]! - explained[knot]!,
        0.2 * Math.min(power, recorded[knot]!),
        1.3 * power,
      ),
    );
    return solveKnotLevels(targetPowers, knotBlocks, powers.length);
  });
  return {
    knotSeconds,
    levelsDb: knotSeconds.map((_, knot) => bandLevelsDb.map((levelsDb) => levelsDb[knot]!)),
    bounceDb: hasBounce ? measureBounce(residualPowers, knotBlocks, blockSeconds) : [],
  };
}
