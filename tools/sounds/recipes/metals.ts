import type { ModelChange } from '../model/changeModel';
import { keepAbove, shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { createResonator } from '../model/physicalModels';
import { scrapeRidges } from '../synth/impacts';
import { mixVoices, playModel, type Recipes } from '../synth/voice';

/** A forró triangle is larger than an orchestral one, and its heavy beater favours the low modes. */
const FORRO_TRIANGLE: ModelChange = { pitchRatio: 0.78, equalizer: tiltSpectrum(-1) };
const beaterClick = playModel('triangle-closed', {
  pitchRatio: 0.78,
  dampingSeconds: 0.05,
  noiseDb: 8,
});

/** The ring modes of a dinner plate, which rise nearly as the square of their order. */
const plate = createResonator([
  [1130, -6, 0.35],
  [1142, -9, 0.3],
  [2590, 0, 0.28],
  [2612, -4, 0.25],
  [4410, -1, 0.2],
  [5230, -7, 0.12],
  [6620, -3, 0.14],
  [9080, -7, 0.1],
]);
const knifeClick = playModel('hihat-closed', { dampingSeconds: 0.02, equalizer: keepAbove(2500) });
const knifeTooth = mixVoices([knifeClick, 0], [playModel(plate, { dampingSeconds: 0.08 }), -6]);

export const METAL_RECIPES: Recipes = {
  'agogo-low': playModel('agogo-low'),
  'agogo-high': playModel('agogo-high'),
  'agogo-ferro-low': playModel('iron-agogo-low'),
  'agogo-ferro-high': playModel('iron-agogo-high'),

  // One large bell of iron plate. The mouth gives the low note, and the neck a higher set of modes.
  'gongue-low': playModel('cowbell', {
    pitchRatio: 0.66,
    decayScale: 2.2,
    equalizer: shelveAbove(600, 7),
    noiseDb: -5,
  }),
  'gongue-high': mixVoices(
    [playModel('iron-agogo-high', { pitchRatio: 0.46, equalizer: tiltSpectrum(1.5) }), 0],
    [
      playModel('cowbell', {
        pitchRatio: 0.66,
        decayScale: 1.4,
        equalizer: shelveBelow(1000, -20),
      }),
      -4,
    ],
  ),

  // The hand closes round the same bar, so the modes stay and only their decay changes.
  'triangulo-closed': mixVoices(
    [playModel('triangle-open', { ...FORRO_TRIANGLE, dampingSeconds: 0.17 }), 0],
    [beaterClick, -5],
  ),
  'triangulo-open': mixVoices(
    [playModel('triangle-open', { ...FORRO_TRIANGLE, decayScale: 1.3, dampingSeconds: 3.5 }), 0],
    [beaterClick, -13],
  ),

  // A pair of hand cymbals, clashed and either held together or parted.
  'pratos-closed': mixVoices(
    [
      playModel('hihat-open', {
        pitchRatio: 0.85,
        dampingSeconds: 0.25,
        equalizer: shelveBelow(600, -8),
      }),
      0,
    ],
    [playModel('hihat-closed', { pitchRatio: 0.8 }), -3],
  ),
  'pratos-open': mixVoices(
    [playModel('crash', { pitchRatio: 1.15, decayScale: 0.45 }), 0],
    [playModel('hihat-open', { pitchRatio: 0.85, dampingSeconds: 0.8 }), -1],
    [playModel('hihat-closed', { pitchRatio: 0.8 }), -7],
  ),

  'prato-e-faca-short': scrapeRidges(knifeTooth, {
    seconds: 0.06,
    ridgesPerSecond: 650,
    endLevelDb: -16,
  }),
  'prato-e-faca-long': scrapeRidges(knifeTooth, {
    seconds: 0.17,
    ridgesPerSecond: 520,
    endLevelDb: -10,
  }),
  'prato-e-faca-hit': mixVoices([playModel(plate), 0], [knifeClick, -7]),

  // The recordings swell slowly. Their models start partway up, so that a call sounds on the beat.
  'apito-short': playModel('whistle-short'),
  'apito-long': playModel('whistle-long'),
  // Covering the side holes lowers the chamber's resonance and muffles it.
  'apito-low': playModel('whistle-short', {
    pitchRatio: 0.76,
    decayScale: 1.3,
    equalizer: tiltSpectrum(-3),
    noiseDb: 2,
  }),
};
