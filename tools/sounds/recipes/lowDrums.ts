import { keepAbove, shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { createMembrane } from '../model/physicalModels';
import { saturateVoice } from '../synth/saturation';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';

/** A phone's speaker starts near 300 Hz, so the deepest drums get a lift in their overtones. */
function playDeepDrum(name: string, liftDb: number): Voice {
  return saturateVoice(playModel(name, { equalizer: shelveAbove(180, liftDb) }));
}

/** A stick on a wooden hoop: a dry knock that faintly sets the head ringing. */
function strikeWoodenHoop(pitchRatio: number, head: Voice): Voice {
  return mixVoices(
    [playModel('snare-cross-stick', { pitchRatio, dampingSeconds: 0.25, noiseDb: -3 }), 0],
    [playModel('clave', { pitchRatio: 0.6 * pitchRatio, decayScale: 0.7 }), -4],
    [head, -14],
  );
}

/** An 18-inch head, shortened by the cloth or tape that players put on it. */
const zabumbaHead = playModel(
  createMembrane({ fundamentalHz: 76, t60Seconds: 0.85, dbPerOctave: -13, glideRatio: 0.2 }),
);
/** The mallet stays on the head, which stretches it and stops it. */
const zabumbaPressedHead = playModel(
  createMembrane({ fundamentalHz: 88, t60Seconds: 0.19, dbPerOctave: -10, glideRatio: 0.25 }),
);
/** A slack 24-inch head under a felt beater. */
const bomboHead = playModel(
  createMembrane({ fundamentalHz: 58, t60Seconds: 1.3, dbPerOctave: -8, glideRatio: 0.15 }),
);
const alfaiaHead = playDeepDrum('alfaia', 4);

export const LOW_DRUM_RECIPES: Recipes = {
  'surdo-primeira-open': playDeepDrum('surdo-low-open', 4),
  'surdo-primeira-muted': playDeepDrum('surdo-low-muted', 1.5),
  'surdo-primeira-rim': mixVoices(
    [
      playModel('repinique-rim', {
        pitchRatio: 0.62,
        equalizer: [...shelveBelow(400, -14), ...shelveAbove(5000, -12)],
      }),
      0,
    ],
    [playModel('surdo-low-open', { dampingSeconds: 0.9, glideScale: 0 }), -12],
  ),
  'surdo-segunda-open': playDeepDrum('surdo-mid-open', 5),
  'surdo-segunda-muted': playDeepDrum('surdo-mid-muted', 4.5),
  'surdo-terceira-open': playDeepDrum('surdo-high-open', 3.5),
  'surdo-terceira-muted': playDeepDrum('surdo-high-muted', 1.5),

  // A long single-headed shell. Its soft napa head has few overtones.
  'tanta-open': mixVoices(
    [
      playModel(
        createMembrane({ fundamentalHz: 82, t60Seconds: 0.7, dbPerOctave: -17, glideRatio: 0.08 }),
      ),
      0,
    ],
    [playModel('timbal-bass', { pitchRatio: 0.95, equalizer: keepAbove(170) }), -5],
  ),
  'tanta-muted': playModel('conga-muted', {
    pitchRatio: 1.08,
    dampingSeconds: 0.17,
    equalizer: shelveBelow(190, 5),
  }),
  'tanta-slap': playModel('repinique-slap', { pitchRatio: 0.7, dampingSeconds: 0.3, noiseDb: 4 }),
  'tanta-shell': playModel('woodblock', { pitchRatio: 0.4, dampingSeconds: 0.09, noiseDb: 3 }),

  'zabumba-open': mixVoices(
    [zabumbaHead, 0],
    [
      playModel('large-drum-mallet', { pitchRatio: 1.1, equalizer: keepAbove(260), noiseDb: 2 }),
      -9,
    ],
  ),
  'zabumba-muted': mixVoices(
    [zabumbaPressedHead, 0],
    [
      playModel('large-drum-mallet', {
        pitchRatio: 1.2,
        dampingSeconds: 0.2,
        equalizer: keepAbove(260),
        noiseDb: 3,
      }),
      -7,
    ],
  ),
  // A thin stick slapped flat on the tight lower head: a broad crack with little fundamental.
  'zabumba-bacalhau': mixVoices(
    [
      playModel('repinique-whip', {
        pitchRatio: 0.74,
        dampingSeconds: 0.2,
        equalizer: tiltSpectrum(1),
        noiseDb: 3,
      }),
      0,
    ],
    [playModel('clap-flat', { pitchRatio: 1.5, dampingSeconds: 0.08 }), -6],
  ),
  'zabumba-rim': strikeWoodenHoop(1.15, zabumbaHead),

  'alfaia-hit': alfaiaHead,
  'alfaia-muted': saturateVoice(
    playModel('alfaia', { pitchRatio: 1.08, dampingSeconds: 0.24, equalizer: shelveAbove(200, 4) }),
  ),
  'alfaia-rim': strikeWoodenHoop(0.85, alfaiaHead),
  'alfaia-meiao-hit': playModel('large-drum-stick', {
    pitchRatio: 1.12,
    decayScale: 1.3,
    equalizer: shelveAbove(300, 4),
  }),
  'alfaia-meiao-muted': playModel('large-drum-stick', {
    pitchRatio: 1.2,
    dampingSeconds: 0.22,
    equalizer: shelveAbove(300, 5),
  }),

  'bombo-open': mixVoices(
    [bomboHead, 0],
    [playModel('kick', { pitchRatio: 1.1, equalizer: keepAbove(300) }), -11],
  ),
  'bombo-muted': mixVoices(
    [
      playModel(
        createMembrane({ fundamentalHz: 64, t60Seconds: 0.26, dbPerOctave: -8, glideRatio: 0.15 }),
      ),
      0,
    ],
    [playModel('kick', { pitchRatio: 1.15, dampingSeconds: 0.25, equalizer: keepAbove(300) }), -7],
  ),
  'bombo-rim': mixVoices(
    [playModel('woodblock', { pitchRatio: 0.62, dampingSeconds: 0.15 }), 0],
    [playModel('snare-cross-stick', { pitchRatio: 0.6, dampingSeconds: 0.3 }), -3],
    [bomboHead, -14],
  ),

  // A 20-inch frame drum without jingles, tightened over a fire.
  'pandeirao-open': mixVoices(
    [
      playModel(
        createMembrane({ fundamentalHz: 108, t60Seconds: 0.9, dbPerOctave: -6, glideRatio: 0.06 }),
      ),
      0,
    ],
    [playModel('timbal-open', { pitchRatio: 0.8, equalizer: keepAbove(500) }), -10],
  ),
  'pandeirao-slap': mixVoices(
    [playModel('timbal-slap', { pitchRatio: 0.72, noiseDb: 3 }), 0],
    [playModel(createMembrane({ fundamentalHz: 118, t60Seconds: 0.3, dbPerOctave: 0 })), -3],
  ),

  // A hollowed trunk with a thick hide, which damps the overtones.
  'curimbo-grave-open': mixVoices(
    [playModel('tumba-open', { pitchRatio: 0.68, decayScale: 0.8 }), 0],
    [
      playModel('hand-drum-bass', {
        pitchRatio: 1.15,
        dampingSeconds: 0.5,
        equalizer: keepAbove(280),
      }),
      -7,
    ],
  ),
  'curimbo-grave-muted': playModel('hand-drum-bass', { pitchRatio: 1.3, dampingSeconds: 0.17 }),
  'curimbo-grave-slap': mixVoices(
    [playModel('timbal-slap', { pitchRatio: 0.62, dampingSeconds: 0.3 }), 0],
    [playModel('clap-cupped', { dampingSeconds: 0.12 }), -4],
  ),
};
