import { LAYER_LEVELS_DB, ROUND_ROBIN_COUNT } from '../../../src/music/velocity';
import { createRandom, type Random } from '../dsp/random';
import type { Curve } from '../dsp/signal';

/** Standard deviations between takes, each within the quartiles measured on recorded instruments. */
const LEVEL_DEVIATION_DB = 0.8;
const PITCH_DEVIATION_CENTS = 4;
const DECAY_DEVIATION = 0.07;
const TILT_DEVIATION_DB_PER_OCTAVE = 0.25;

/** Moving the strike position strengthens some modes and weakens others, as a comb filter does. */
const RIPPLE_DEPTH_DB = 1.4;
const RIPPLE_PERIOD_OCTAVES = 1.3;

/** Evenly spaced values with mean 0 and deviation 1, so that no two takes coincide by chance. */
const STANDARD_SCORES = [-1.34, -0.45, 0.45, 1.34];

/** One performance of a stroke: a round robin of a layer. */
export interface Take {
  /** Level of the layer relative to the loudest. */
  strengthDb: number;
  levelOffsetDb: number;
  leadInSeconds: number;
  variation: { pitchRatio: number; decayScale: number; equalizer: Curve };
  random: Random;
}

function shuffleScores(random: Random): number[] {
  return STANDARD_SCORES.map((score) => ({ score, key: random() }))
    .sort((left, right) => left.key - right.key)
    .map(({ score }) => score);
}

function createPositionEqualizer(rippleCycles: number, tiltDbPerOctave: number): Curve {
  return Array.from({ length: 61 }, (_, index) => {
    const octaves = index / 6 - 5;
    const rippleDb =
      RIPPLE_DEPTH_DB * Math.sin(2 * Math.PI * (octaves / RIPPLE_PERIOD_OCTAVES + rippleCycles));
    return [640 * 2 ** octaves, rippleDb + tiltDbPerOctave * octaves];
  });
}

/** The round robins of one layer. They depend only on the arguments. */
export function createTakes(soundId: string, layerIndex: number, leadInSeconds: number): Take[] {
  const random = createRandom(`${soundId}/${layerIndex}`);
  const levels = shuffleScores(random);
  const pitches = shuffleScores(random);
  const decays = shuffleScores(random);
  const tilts = shuffleScores(random);
  const rippleCycles = random();
  return Array.from({ length: ROUND_ROBIN_COUNT }, (_, index) => ({
    strengthDb: LAYER_LEVELS_DB[layerIndex]!,
    levelOffsetDb: LEVEL_DEVIATION_DB * levels[index]!,
    leadInSeconds,
    variation: {
      pitchRatio: 2 ** ((PITCH_DEVIATION_CENTS * pitches[index]!) / 1200),
      decayScale: 1 + DECAY_DEVIATION * decays[index]!,
      equalizer: createPositionEqualizer(
        rippleCycles + index / ROUND_ROBIN_COUNT,
        TILT_DEVIATION_DB_PER_OCTAVE * tilts[index]!,
      ),
    },
    random: createRandom(`${soundId}/${layerIndex}/${index}`),
  }));
}
