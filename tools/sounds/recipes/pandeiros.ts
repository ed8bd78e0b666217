import { keepAbove, keepBelow, shelveAbove, tiltSpectrum } from '../model/equalizers';
import { createResonator } from '../model/physicalModels';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';

/** The head sounds below this frequency and the platinelas (jingles) above it. */
const CROSSOVER_HZ = 2200;

/**
 * The platinelas clash some milliseconds after the hand lands. They are fitted apart from the head,
 * above 1.5 kHz and from their own onset, so that the clash stays sharp.
 */
const leatherJingles = playModel('platinelas');
const leatherHeelJingles = playModel('platinelas-heel');
const leatherContact = playModel('platinelas', {
  dampingSeconds: 0.12,
  equalizer: tiltSpectrum(-2),
});

function playLeatherHead(name: string): Voice {
  return playModel(name, { equalizer: shelveAbove(1300, -25) });
}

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
  // The lead-in of these two puts the clash on the beat.
  'pandeiro-couro-jingles': mixVoices(
    [leatherJingles, 0, 0.01],
    [playLeatherHead('pandeiro-fingertips'), -10],
    [leatherContact, -27],
  ),
  'pandeiro-couro-heel': mixVoices(
    [leatherHeelJingles, 0, 0.012],
    [playLeatherHead('pandeiro-heel'), -7],
    [leatherContact, -18],
  ),
  'pandeiro-couro-thumb': mixVoices(
    [playLeatherHead('pandeiro-thumb'), 0],
    [playModel('platinelas-thumb'), -10, 0.0055],
    [leatherContact, -32],
  ),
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
    [leatherJingles, 0, 0.015],
    [leatherJingles, -14],
    [leatherJingles, -6, 0.058],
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
