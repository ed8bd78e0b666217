import { LAYER_LEVELS_DB, ROUND_ROBIN_COUNT } from '../../../src/music/velocity';
import { createRandom, shuffleItems, type Random } from '../dsp/random';
import { evaluateCurve, type Curve } from '../dsp/signal';

/** Standard deviations between takes, each within the quartiles measured on recorded instruments. */
const LEVEL_DEVIATION_DB = 0.8;
const PITCH_DEVIATION_CENTS = 4;
const DECAY_DEVIATION = 0.07;
const TILT_DEVIATION_DB_PER_OCTAVE = 0.25;

/** Moving the strike position strengthens some modes and weakens others, as a comb filter does. */
const RIPPLE_PERIOD_OCTAVES = 1.3;
/** Depth in dB by frequency. High modes are dense, so their changes average out. */
const RIPPLE_DEPTH: Curve = [
  [400, 2.2],
  [3000, 1.5],
];

/**
 * Each take's offsets, in standard deviations. Every column has mean 0 and deviation 1. Neighbouring
 * rows get similar strike positions, so they lie far apart in decay and tilt: no two takes coincide.
 */
const STANDARD_SCORES = [
  { level: 0.45, pitch: 1.34, decay: -1.34, tilt: -0.45 },
  { level: 1.34, pitch: -0.45, decay: 0.45, tilt: 1.34 },
  { level: -1.34, pitch: -1.34, decay: -0.45, tilt: -1.34 },
  { level: -0.45, pitch: 0.45, decay: 1.34, tilt: 0.45 },
];

/** One performance of a stroke: a round robin of a layer. */
export interface Take {
  /** Level of the layer relative to the loudest. */
  strengthDb: number;
  levelOffsetDb: number;
  leadInSeconds: number;
  variation: { pitchRatio: number; decayScale: number; equalizer: Curve };
  random: Random;
}

function createPositionEqualizer(rippleCycles: number, tiltDbPerOctave: number): Curve {
  return Array.from({ length: 61 }, (_, index) => {
    const octaves = index / 6 - 5;
    const frequencyHz = 640 * 2 ** octaves;
    const ripple = Math.sin(2 * Math.PI * (octaves / RIPPLE_PERIOD_OCTAVES + rippleCycles));
    return [
      frequencyHz,
      ripple * evaluateCurve(RIPPLE_DEPTH, frequencyHz) + tiltDbPerOctave * octaves,
    ];
  });
}

/** The round robins of one layer, in shuffled order. They depend only on the arguments. */
export function createTakes(soundId: string, layerIndex: number, leadInSeconds: number): Take[] {
  const random = createRandom(`${soundId}/${layerIndex}`);
  const rippleCycles = random();
  const takes = STANDARD_SCORES.map(({ level, pitch, decay, tilt }, index) => ({
    strengthDb: LAYER_LEVELS_DB[layerIndex]!,
    levelOffsetDb: LEVEL_DEVIATION_DB * level,
    leadInSeconds,
    variation: {
      pitchRatio: 2 ** ((PITCH_DEVIATION_CENTS * pitch) / 1200),
      decayScale: 1 + DECAY_DEVIATION * decay,
      equalizer: createPositionEqualizer(
        rippleCycles + index / ROUND_ROBIN_COUNT,
        TILT_DEVIATION_DB_PER_OCTAVE * tilt,
      ),
    },
    random: createRandom(`${soundId}/${layerIndex}/${index}`),
  }));
  return shuffleItems(takes, random);
}
