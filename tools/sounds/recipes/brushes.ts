import { keepAbove } from '../model/equalizers';
import { shakeModel } from '../synth/shaker';
import { playModel, type Voice } from '../synth/voice';

/** The wires of a brush landing, without the drum under them. */
export const brushWires = playModel('brush-tap', {
  dampingSeconds: 0.5,
  equalizer: keepAbove(1800),
});

/** One accent of a stir. The model is steady, and `seconds` is the T60 of the accent. */
export function sweepBrush(pitchRatio: number, seconds: number): Voice {
  return shakeModel('brush-sweep', {
    collisionsPerSecond: 12_000,
    pitchRatio,
    dampingSeconds: seconds,
  });
}
