import type { Curve } from '../dsp/signal';
import { keepAbove, shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { bounceVoice } from '../synth/impacts';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';
import { brushWires, sweepBrush } from './brushes';

/** `[seconds, dB]` of each rebound, measured on the recordings whose first impact the models hold. */
const CAIXA_BOUNCES: Curve = [
  [0.055, -6],
  [0.074, -7],
  [0.099, -10],
  [0.126, -9],
  [0.177, -12],
  [0.219, -13],
  [0.259, -15],
  [0.294, -19],
  [0.33, -21],
  [0.362, -24],
];
const REPINIQUE_BOUNCES: Curve = [
  [0.077, -1],
  [0.133, -7],
  [0.188, -11],
  [0.239, -14],
  [0.282, -17],
];
/** The tarol's tighter head returns the stick sooner. */
const TAROL_BOUNCES: Curve = CAIXA_BOUNCES.map(([seconds, levelDb]) => [0.55 * seconds, levelDb]);

/** A slap on thick hide: the overtones of a slapped head, the fingers' crack, a trace of the tone. */
function slapHide(overtones: Voice, pitchRatio: number, openTone: Voice): Voice {
  return mixVoices(
    [overtones, 0],
    [playModel('clap-flat', { pitchRatio, dampingSeconds: 0.1 }), -6],
    [openTone, -9],
  );
}

/** The aguidavi, a thin stick of guava wood, lands flat on the hide. */
function strikeWithAguidavi(pitchRatio: number, openTone: Voice): Voice {
  return mixVoices(
    [playModel('repinique-whip', { pitchRatio, dampingSeconds: 0.18 }), 0],
    [openTone, -2],
  );
}

// An atabaque's thinner hide and narrower foot give more overtones and less sustain than a conga's.
const rum = mixVoices(
  [
    playModel('tumba-open', { pitchRatio: 0.92, decayScale: 0.9, equalizer: shelveAbove(170, 7) }),
    0,
  ],
  [playModel('hand-drum-bass', { equalizer: keepAbove(300) }), -12],
);
const rumpi = playModel('conga-open', {
  pitchRatio: 1.08,
  dampingSeconds: 2.5,
  equalizer: shelveAbove(210, 12),
});
const le = mixVoices(
  [
    playModel('tumba-open', { pitchRatio: 1.72, decayScale: 0.55, equalizer: tiltSpectrum(1.5) }),
    0,
  ],
  [playModel('timbal-open', { pitchRatio: 0.92, equalizer: keepAbove(500) }), -12],
);
const curimboAgudo = playModel('hand-drum-bass', {
  pitchRatio: 1.45,
  decayScale: 0.6,
  equalizer: shelveBelow(200, -14),
});

/** Half the depth of a caixa, so higher, drier and with more snare. */
const tarol = mixVoices(
  [playModel('caixa-hit', { pitchRatio: 1.2, decayScale: 0.8 }), 0],
  [playModel('tarol-rim', { dampingSeconds: 0.7, equalizer: keepAbove(1500) }), -1],
);

export const SKIN_RECIPES: Recipes = {
  // A single head on a metal shell, played with the thumb and fingers.
  'repique-de-mao-open': mixVoices(
    [playModel('repinique-hand', { pitchRatio: 0.8, decayScale: 1.2 }), 0],
    [playModel('timbal-open', { pitchRatio: 1.15, equalizer: keepAbove(450) }), -3],
  ),
  'repique-de-mao-muted': playModel('repinique-hand', {
    pitchRatio: 0.88,
    dampingSeconds: 0.11,
    equalizer: tiltSpectrum(1.5),
  }),
  'repique-de-mao-slap': playModel('timbal-slap', {
    pitchRatio: 1.3,
    dampingSeconds: 0.22,
    equalizer: shelveBelow(450, -8),
  }),
  'repique-de-mao-shell': playModel('repinique-rim', {
    pitchRatio: 1.25,
    dampingSeconds: 0.14,
    equalizer: shelveBelow(900, -16),
  }),

  'repinique-hit': playModel('repinique-hit'),
  'repinique-edge': playModel('repinique-edge'),
  'repinique-rimshot': playModel('repinique-rimshot'),
  'repinique-rim': playModel('repinique-rim'),
  'repinique-hand': playModel('repinique-hand'),
  'repinique-slap': playModel('repinique-slap'),
  'repinique-buzz': bounceVoice(playModel('repinique-buzz'), REPINIQUE_BOUNCES),
  'repinique-whip': playModel('repinique-whip'),

  'caixa-hit': playModel('caixa-hit'),
  'caixa-rimshot': playModel('caixa-rimshot'),
  'caixa-buzz': bounceVoice(playModel('caixa-buzz'), CAIXA_BOUNCES),
  'tarol-hit': tarol,
  'tarol-rim': playModel('tarol-rim'),
  'tarol-buzz': bounceVoice(tarol, TAROL_BOUNCES),
  'caixa-vassourinha-brush-tap': mixVoices(
    [playModel('caixa-hit', { decayScale: 1.3, equalizer: tiltSpectrum(-2.5) }), 0],
    [brushWires, 0],
  ),
  'caixa-vassourinha-brush-sweep': sweepBrush(1.5, 0.3),

  'tamborim-nylon-hit': playModel('tamborim-nylon'),
  // A finger behind the head raises the pitch and stops the ring.
  'tamborim-nylon-muted': playModel('tamborim-nylon', { pitchRatio: 1.08, dampingSeconds: 0.09 }),
  // In the virado the drum is turned, and the rising stick glances off the edge of the head.
  'tamborim-nylon-back': playModel('tamborim-nylon', {
    decayScale: 0.75,
    equalizer: shelveBelow(1700, -9),
    noiseDb: 2,
  }),
  'tamborim-nylon-finger': playModel('tamborim-nylon', {
    dampingSeconds: 0.14,
    equalizer: shelveAbove(800, -15),
    noiseDb: -3,
  }),
  'tamborim-couro-hit': playModel('tamborim-leather'),
  'tamborim-couro-open': playModel('tamborim-leather', {
    pitchRatio: 0.92,
    decayScale: 2.4,
    noiseDb: -4,
  }),
  'tamborim-couro-finger': playModel('tamborim-finger'),

  'atabaque-rum-open': rum,
  'atabaque-rum-muted': playModel('tumba-open', {
    dampingSeconds: 0.13,
    equalizer: shelveAbove(170, 9),
  }),
  'atabaque-rum-slap': slapHide(
    playModel('conga-muted', {
      dampingSeconds: 0.4,
      equalizer: [
        [150, -12],
        [600, 6],
      ],
    }),
    0.8,
    rum,
  ),
  'atabaque-rum-bass': playModel('hand-drum-bass'),
  'atabaque-rumpi-open': rumpi,
  'atabaque-rumpi-muted': playModel('conga-muted', {
    pitchRatio: 1.12,
    dampingSeconds: 0.25,
    equalizer: shelveBelow(260, -9),
  }),
  'atabaque-rumpi-slap': slapHide(
    playModel('timbal-slap', { dampingSeconds: 0.6, equalizer: shelveAbove(2000, -4) }),
    1,
    rumpi,
  ),
  'atabaque-rumpi-stick': strikeWithAguidavi(0.68, rumpi),
  'atabaque-le-open': le,
  'atabaque-le-muted': playModel('conga-muted', {
    pitchRatio: 1.55,
    dampingSeconds: 0.15,
    equalizer: shelveBelow(300, -12),
  }),
  'atabaque-le-slap': slapHide(
    playModel('repinique-slap', { pitchRatio: 1.25, equalizer: shelveAbove(700, 5) }),
    1.3,
    le,
  ),
  'atabaque-le-stick': strikeWithAguidavi(0.92, le),

  'timbal-open': playModel('timbal-open'),
  'timbal-slap': playModel('timbal-slap'),
  'timbal-bass': playModel('timbal-bass'),
  'timbal-muted': playModel('timbal-open', { dampingSeconds: 0.1, equalizer: tiltSpectrum(-1.5) }),

  'curimbo-agudo-open': curimboAgudo,
  'curimbo-agudo-slap': mixVoices(
    [playModel('repinique-slap', { pitchRatio: 0.9 }), 0],
    [playModel('clap-cupped', { pitchRatio: 1.3, dampingSeconds: 0.1 }), -3],
    [curimboAgudo, -9],
  ),
  // A second player beats sticks on the trunk.
  'curimbo-agudo-shell': mixVoices(
    [playModel('woodblock', { pitchRatio: 0.55, dampingSeconds: 0.1 }), 0],
    [playModel('clave', { pitchRatio: 0.9, decayScale: 0.5, noiseDb: 4 }), -3],
  ),
};
