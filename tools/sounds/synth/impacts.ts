import { convertDbToGain } from '../../../src/music/math';
import { drawNormal } from '../dsp/random';
import { evaluateCurve, mixSignals, type Curve } from '../dsp/signal';
import type { Take } from './take';
import type { Voice } from './voice';

/** Impacts cycle through this many renderings. Identical copies would comb-filter one another. */
const VARIANT_COUNT = 5;
const RIDGE_SPACING_DEVIATION = 0.06;
const RIDGE_LEVEL_DEVIATION_DB = 1.2;

interface Impact {
  delaySeconds: number;
  levelDb: number;
}

function repeatVoice(voice: Voice, listImpacts: (take: Take) => Impact[]): Voice {
  return (take) => {
    const impacts = listImpacts(take);
    const variants = impacts.slice(0, VARIANT_COUNT).map(() => voice(take));
    return mixSignals(
      impacts.map(({ delaySeconds, levelDb }, index) => ({
        samples: variants[index % variants.length]!,
        gain: convertDbToGain(levelDb),
        delaySeconds,
      })),
    );
  };
}

interface Scrape {
  seconds: number;
  /** At the stick's highest speed, which it reaches on the beat. */
  ridgesPerSecond: number;
  /** Level of the last ridge relative to the one on the beat. */
  endLevelDb: number;
}

/** A stick drawn over ridges: it accelerates into the beat and then slows. */
export function scrapeRidges(ridge: Voice, scrape: Scrape): Voice {
  return repeatVoice(ridge, ({ leadInSeconds, strengthDb, variation, random }) => {
    const seconds = scrape.seconds * variation.decayScale;
    const speeds: Curve = [
      [0, 0.7],
      [leadInSeconds, 1],
      [seconds, 0.6],
    ];
    const levelsDb: Curve = [
      [0, -12],
      [leadInSeconds, 0],
      [2 * leadInSeconds, -3],
      [seconds, scrape.endLevelDb],
    ];
    const topRate = scrape.ridgesPerSecond * convertDbToGain(strengthDb / 8);
    const impacts: Impact[] = [{ delaySeconds: leadInSeconds - 0.002, levelDb: 1 }];
    for (const direction of [-1, 1]) {
      let delaySeconds = impacts[0]!.delaySeconds;
      for (;;) {
        const spacing = 1 + RIDGE_SPACING_DEVIATION * drawNormal(random);
        delaySeconds += (direction * spacing) / (topRate * evaluateCurve(speeds, delaySeconds));
        if (delaySeconds < 0 || delaySeconds > seconds) break;
        const levelDb =
          evaluateCurve(levelsDb, delaySeconds) + RIDGE_LEVEL_DEVIATION_DB * drawNormal(random);
        impacts.push({ delaySeconds, levelDb });
      }
    }
    return impacts;
  });
}

/** A stick or a loose part that rebounds. `bounces` lists `[seconds, dB]` for each later impact. */
export function bounceVoice(voice: Voice, bounces: Curve): Voice {
  return repeatVoice(voice, ({ variation }) => [
    { delaySeconds: 0, levelDb: 0 },
    ...bounces.map(([seconds, levelDb]) => ({
      delaySeconds: seconds * variation.decayScale,
      levelDb,
    })),
  ]);
}

/** Several players at once. The first is on the beat, and the rest follow within `spreadSeconds`. */
export function playInUnison(players: Voice[], spreadSeconds: number): Voice {
  return (take) =>
    mixSignals(
      players.map((player, index) => ({
        samples: player(take),
        gain: convertDbToGain(-index),
        delaySeconds: index === 0 ? 0 : (spreadSeconds * (index + take.random())) / players.length,
      })),
    );
}
