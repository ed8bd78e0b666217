import { shelveAbove, shelveBelow, tiltSpectrum } from '../model/equalizers';
import { mixVoices, playModel, type Recipes, type Voice } from '../synth/voice';
import { brushWires, sweepBrush } from './brushes';

/** Light wires barely move a cymbal's low modes, and raise more wash than ping. */
function brushCymbal(name: string, decayScale: number): Voice {
  return mixVoices(
    [
      playModel(name, {
        decayScale,
        dampingSeconds: 6,
        equalizer: shelveBelow(3500, -9),
        noiseDb: 2,
      }),
      0,
    ],
    [brushWires, -5],
  );
}

/** Wires hardly stretch a head, so there is little glide, and they stay on it and damp it. */
function brushTom(name: string): Voice {
  return mixVoices(
    [playModel(name, { dampingSeconds: 1.6, equalizer: tiltSpectrum(-2), glideScale: 0.3 }), 0],
    [brushWires, -9],
  );
}

export const DRUM_KIT_RECIPES: Recipes = {
  'kick-hit': playModel('kick'),
  'snare-hit': playModel('snare-hit'),
  'snare-rimshot': playModel('snare-rimshot'),
  'snare-cross-stick': playModel('snare-cross-stick'),
  'snare-buzz': playModel('snare-buzz'),
  'hihat-closed': playModel('hihat-closed'),
  'hihat-open': playModel('hihat-open'),
  'hihat-pedal': playModel('hihat-pedal'),
  'ride-bow': playModel('ride-bow'),
  'ride-bell': playModel('ride-bell'),
  'crash-hit': playModel('crash'),
  'rack-tom-high': playModel('tom-high'),
  'floor-tom-low': playModel('tom-low'),

  // A lambswool beater on a slacker, muffled head.
  'brush-kick-hit': playModel('kick', {
    pitchRatio: 0.86,
    dampingSeconds: 0.55,
    equalizer: shelveAbove(900, -10),
  }),
  'brush-snare-brush-tap': playModel('brush-tap'),
  'brush-snare-brush-sweep': sweepBrush(1, 0.6),
  // The whole fan of wires lands flat and stays down.
  'brush-snare-slap': mixVoices(
    [brushWires, 0],
    [playModel('snare-hit', { dampingSeconds: 0.2, noiseDb: 4 }), -1],
  ),
  'brush-hihat-closed': brushCymbal('hihat-closed', 1.1),
  'brush-hihat-open': brushCymbal('hihat-open', 0.4),
  'brush-ride-bow': brushCymbal('ride-bow', 0.7),
  'brush-rack-tom-high': brushTom('tom-high'),
  'brush-floor-tom-low': brushTom('tom-low'),
};
