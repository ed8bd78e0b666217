import { keepAbove, shelveAbove, tiltSpectrum } from '../model/equalizers';
import { createResonator } from '../model/physicalModels';
import { shakeModel } from '../synth/shaker';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';

/** Seeds or beads landing together on a piece of gourd. */
function knockGourd(pitchRatio: number): Voice {
  return playModel('guiro-ridge', { pitchRatio, dampingSeconds: 0.15 });
}

/** The Helmholtz resonance of a six-litre gourd with an open neck, and two modes of its wall. */
const gourdAir = playModel(
  createResonator([
    [142, 0, 0.3],
    [415, -9, 0.08],
    [730, -12, 0.05],
  ]),
);

export const SHAKER_RECIPES: Recipes = {
  // The recorded shaker was swung slowly. A ganzá plays sixteenths, and its metal tube is brighter.
  'ganza-shake': shakeModel('large-shaker-down', {
    collisionsPerSecond: 5000,
    pitchRatio: 1.2,
    decayScale: 0.6,
    dampingSeconds: 0.45,
    equalizer: tiltSpectrum(1.5),
  }),
  'ganza-back': shakeModel('large-shaker-up', { collisionsPerSecond: 4500, decayScale: 0.3 }),
  'shaker-shake': shakeModel('egg-shaker-accent', { collisionsPerSecond: 8000 }),
  'shaker-back': shakeModel('egg-shaker-soft', { collisionsPerSecond: 6000 }),

  'chocalho-shake': playModel('chocalho-forward'),
  'chocalho-back': playModel('chocalho-back'),

  // Thrown forward, the seeds hit the hard gourd base. Coming back, they land on wicker.
  'caxixi-shake': mixVoices(
    [
      shakeModel('maracas-high', {
        collisionsPerSecond: 4000,
        pitchRatio: 0.85,
        dampingSeconds: 0.3,
      }),
      0,
    ],
    [knockGourd(1.6), -9, 0.008],
  ),
  'caxixi-back': shakeModel('egg-shaker-soft', {
    collisionsPerSecond: 2400,
    pitchRatio: 0.5,
    decayScale: 0.8,
  }),
  'caxixi-grande-shake': mixVoices(
    [shakeModel('maracas-low', { collisionsPerSecond: 1200, decayScale: 0.55 }), 0],
    [knockGourd(0.95), -8, 0.013],
  ),
  'caxixi-grande-back': shakeModel('large-shaker-up', {
    collisionsPerSecond: 700,
    pitchRatio: 0.65,
    decayScale: 0.45,
  }),

  'cabasa-rub': shakeModel('cabasa-steel', { collisionsPerSecond: 9000 }),
  'cabasa-hit': shakeModel('cabasa-steel', {
    collisionsPerSecond: 5000,
    dampingSeconds: 0.12,
    equalizer: tiltSpectrum(-2),
  }),
  'afoxe-rub': shakeModel('cabasa-large', { collisionsPerSecond: 5000 }),
  'afoxe-hit': mixVoices(
    [shakeModel('cabasa-large', { collisionsPerSecond: 2500, decayScale: 0.3 }), 0],
    [knockGourd(1.2), -11, 0.006],
  ),

  // A net of large beads outside a large gourd.
  'xequere-shake': mixVoices(
    [
      shakeModel('cabasa-large', { collisionsPerSecond: 1100, pitchRatio: 0.6, decayScale: 0.42 }),
      0,
    ],
    [knockGourd(0.7), -9, 0.013],
    [gourdAir, -22, 0.013],
  ),
  'xequere-back': shakeModel('maracas-low', {
    collisionsPerSecond: 800,
    pitchRatio: 1.1,
    decayScale: 0.6,
    equalizer: shelveAbove(5000, -4),
  }),
  'xequere-bass': mixVoices(
    [gourdAir, 0],
    [
      playModel('maracas-high', {
        pitchRatio: 0.6,
        dampingSeconds: 0.3,
        equalizer: keepAbove(900),
      }),
      -8,
      0.004,
    ],
  ),

  // A tin shell with lead shot: the shell rings briefly.
  'maraca-shake': mixVoices(
    [
      shakeModel('maracas-low', { collisionsPerSecond: 1800, pitchRatio: 1.5, decayScale: 0.65 }),
      0,
    ],
    [playModel('tambourine', { pitchRatio: 0.7, dampingSeconds: 0.15 }), -8, 0.01],
  ),
  'maraca-back': shakeModel('maracas-high', {
    collisionsPerSecond: 2600,
    decayScale: 1.3,
    dampingSeconds: 0.35,
  }),
};
