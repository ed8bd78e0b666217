import { keepAbove, keepBelow, shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { createResonator } from '../model/physicalModels';
import { mixVoices, playModel, type Recipes } from '../synth/voice';

/** The head sounds below this frequency and the platinelas (jingles) above it. */
const CROSSOVER_HZ = 2200;

const leatherJingles = playModel('pandeiro-fingertips', { equalizer: keepAbove(CROSSOVER_HZ) });
const leatherHeelJingles = playModel('pandeiro-heel', { equalizer: keepAbove(CROSSOVER_HZ) });

/** The thinner, brighter platinelas of the nylon pandeiro ring near 10 kHz for 0.3 s. */
const nylonJingles = playModel('pandeiro-slap', {
  pitchRatio: 0.93,
  decayScale: 1.3,
  equalizer: keepAbove(CROSSOVER_HZ),
});

/** The first three resonances are measured. The rest continue the series of a membrane. */
const nylonHead = createResonator(
  [
    [131, 0, 0.8],
    [187, -18, 0.5],
    [217, -18, 0.5],
    [301, -12, 0.35],
    [382, -14, 0.3],
    [471, -15, 0.25],
    [603, -18, 0.2],
  ],
  0.09,
);
const nylonContact = playModel('pandeiro-slap', {
  dampingSeconds: 0.12,
  equalizer: keepBelow(CROSSOVER_HZ),
});

export const PANDEIRO_RECIPES: Recipes = {
  // In these two recordings the previous bass note is still ringing, so the bass is reduced.
  'pandeiro-couro-jingles': playModel('pandeiro-fingertips', {
    dampingSeconds: 1.2,
    equalizer: shelveBelow(300, -8),
  }),
  'pandeiro-couro-heel': playModel('pandeiro-heel', {
    dampingSeconds: 1.2,
    equalizer: shelveBelow(300, -8),
  }),
  'pandeiro-couro-thumb': playModel('pandeiro-thumb', {
    dampingSeconds: 2,
    equalizer: shelveAbove(150, 2),
  }),
  // A finger of the holding hand presses the head from below.
  'pandeiro-couro-muted': mixVoices(
    [
      playModel('pandeiro-thumb', {
        pitchRatio: 1.3,
        dampingSeconds: 0.16,
        equalizer: keepBelow(CROSSOVER_HZ),
      }),
      0,
    ],
    [leatherJingles, -6, 0.002],
  ),
  'pandeiro-couro-slap': mixVoices(
    [
      playModel('pandeiro-slap', { pitchRatio: 0.85, equalizer: shelveAbove(CROSSOVER_HZ, -15) }),
      0,
    ],
    [leatherJingles, -2, 0.002],
  ),
  // A turn of the wrist throws the platinelas against one side of the slot and then the other.
  'pandeiro-couro-shake': mixVoices(
    [leatherHeelJingles, -10],
    [leatherJingles, 0, 0.014],
    [leatherHeelJingles, -6, 0.058],
  ),

  'pandeiro-nylon-jingles': mixVoices([nylonJingles, 0], [nylonContact, -13]),
  'pandeiro-nylon-heel': mixVoices(
    [
      playModel('pandeiro-slap', { pitchRatio: 0.93, equalizer: keepAbove(CROSSOVER_HZ) }),
      0,
      0.003,
    ],
    [playModel(nylonHead, { dampingSeconds: 0.09, equalizer: tiltSpectrum(3) }), -7],
  ),
  'pandeiro-nylon-thumb': mixVoices(
    [playModel(nylonHead), 0],
    [nylonContact, -13],
    [nylonJingles, -11, 0.002],
  ),
  'pandeiro-nylon-muted': mixVoices(
    [playModel(nylonHead, { pitchRatio: 1.2, dampingSeconds: 0.16 }), 0],
    [nylonContact, -8],
    [nylonJingles, -6, 0.002],
  ),
  'pandeiro-nylon-slap': playModel('pandeiro-slap'),
};
