import { keepAbove, shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { createBar, createResonator } from '../model/physicalModels';
import { bounceVoice, playInUnison, scrapeRidges } from '../synth/impacts';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';

/** Two pieces of hand-held wood. They differ a little in size, and the hands damp both. */
function clashWood(fundamentalHz: number, t60Seconds: number, dbPerOctave: number): Voice {
  return mixVoices(
    [
      playModel(createBar({ fundamentalHz, t60Seconds, dbPerOctave }), {
        equalizer: shelveAbove(4000, -14),
      }),
      0,
    ],
    [
      playModel(createBar({ fundamentalHz: 1.13 * fundamentalHz, t60Seconds, dbPerOctave }), {
        equalizer: shelveAbove(4000, -14),
      }),
      -2,
    ],
  );
}

/** The air squeezed out between two flat surfaces. */
function crackAir(pitchRatio: number): Voice {
  return playModel('clap-flat', { pitchRatio, dampingSeconds: 0.3 });
}

/** A Brazil-nut pod: a thick woody shell with one strong cavity resonance. */
function strikeNutPod(cavityHz: number, t60Seconds: number): Voice {
  return mixVoices(
    [
      playModel(
        createResonator([
          [cavityHz, 0, t60Seconds],
          [2.3 * cavityHz, -8, t60Seconds / 2],
        ]),
      ),
      0,
    ],
    [playModel('clave', { pitchRatio: 1.1, decayScale: 0.5, noiseDb: 9 }), -5],
  );
}

const bambooRidge = playModel('guiro-ridge', {
  pitchRatio: 1.25,
  equalizer: shelveBelow(900, -9),
  noiseDb: 2,
});
/** One coil of a steel spring, stretched over a sheet-metal trough. */
const springCoil = mixVoices(
  [playModel('hihat-closed', { dampingSeconds: 0.03, equalizer: keepAbove(1200) }), 0],
  [playModel('tambourine', { pitchRatio: 0.55, dampingSeconds: 0.4 }), -4],
);
const floorBoard = playModel('large-drum-stick', { pitchRatio: 1.25, dampingSeconds: 0.14 });

/** Relative hand sizes in a circle of clappers. */
const HAND_PITCH_RATIOS = [1, 1.25, 0.78, 1.05, 1.15, 0.9];

export const WOOD_RECIPES: Recipes = {
  // The recorded strokes are slow. These last about an eighth note, and lose the room's hiss.
  'cuica-high': playModel('cuica-high', { decayScale: 0.75, noiseDb: -4 }),
  'cuica-low': playModel('cuica-low', { decayScale: 0.65, noiseDb: -4 }),
  'tambor-onca-low': playModel('cuica-low', {
    pitchRatio: 0.55,
    dampingSeconds: 2,
    equalizer: shelveAbove(200, 15),
    noiseDb: 2,
  }),

  'berimbau-gunga-open': playModel('gunga-open'),
  'berimbau-gunga-stopped': playModel('gunga-stopped'),
  'berimbau-gunga-buzz': playModel('gunga-buzz'),
  'berimbau-medio-open': playModel('medio-open'),
  'berimbau-medio-stopped': playModel('medio-stopped'),
  'berimbau-medio-buzz': playModel('medio-buzz'),
  'berimbau-viola-open': playModel('viola-open'),
  'berimbau-viola-stopped': playModel('viola-stopped'),
  'berimbau-viola-buzz': playModel('viola-buzz'),

  'reco-reco-short': scrapeRidges(bambooRidge, {
    seconds: 0.07,
    ridgesPerSecond: 230,
    endLevelDb: -12,
  }),
  'reco-reco-long': scrapeRidges(bambooRidge, {
    seconds: 0.21,
    ridgesPerSecond: 150,
    endLevelDb: -8,
  }),
  'reco-reco-mola-short': scrapeRidges(springCoil, {
    seconds: 0.065,
    ridgesPerSecond: 420,
    endLevelDb: -14,
  }),
  'reco-reco-mola-long': scrapeRidges(springCoil, {
    seconds: 0.19,
    ridgesPerSecond: 320,
    endLevelDb: -9,
  }),

  'palmas-hit': playModel('clap-flat'),
  'palmas-cupped': playModel('clap-cupped'),
  'palmas-roda-hit': playInUnison(
    HAND_PITCH_RATIOS.map((pitchRatio, index) =>
      playModel(index % 2 === 0 ? 'clap-flat' : 'clap-cupped', { pitchRatio }),
    ),
    0.022,
  ),

  'agogo-castanha-low': strikeNutPod(640, 0.14),
  'agogo-castanha-high': strikeNutPod(880, 0.1),
  'caixeta-hit': playModel('woodblock'),
  // The deeper slot, on the other face of the block.
  'caixeta-low': playModel('woodblock', {
    pitchRatio: 0.68,
    dampingSeconds: 0.4,
    equalizer: tiltSpectrum(-1),
  }),
  'clave-hit': playModel('clave'),

  // Half-metre sticks of biriba, clashed together or beaten on the floor.
  'grimas-hit': mixVoices([clashWood(430, 0.16, 3), 0], [crackAir(1.5), -5]),
  'grimas-low': mixVoices([clashWood(400, 0.08, -1), 0], [floorBoard, -4], [crackAir(0.9), -6]),
  // Wooden clogs on a board: the whole sole, or the heel alone.
  'tamancos-hit': mixVoices([crackAir(0.75), 0], [clashWood(760, 0.06, -3), -1], [floorBoard, -4]),
  'tamancos-heel': mixVoices([floorBoard, 0], [clashWood(620, 0.05, -6), -2], [crackAir(0.6), -9]),
  // Pairs of flat hardwood blocks, small and large.
  'matraca-hit': mixVoices([clashWood(1480, 0.08, -4), 0], [crackAir(1.2), -2]),
  'matraca-low': mixVoices([clashWood(870, 0.11, -2), 0], [crackAir(0.85), -4]),
  // The arrow snaps against the bow, chatters, and leaves the string humming.
  'preaca-hit': mixVoices(
    [
      bounceVoice(crackAir(1.7), [
        [0.009, -7],
        [0.013, -14],
      ]),
      0,
    ],
    [clashWood(1150, 0.05, 0), -1],
    [playModel('gunga-open', { pitchRatio: 0.8, dampingSeconds: 0.2 }), -14],
  ),
};
