import { getKeyedRandom } from '../../src/music/random';
import type { MidiApp } from './midiApp';

/** Plays a DAW that sends clock to `app`, with uniform timing errors of up to `jitterMs`. */
export function createClockSender(app: MidiApp, jitterMs = 0, seed = 0) {
  let nextPulseTime = app.output.context.currentTime + 0.01;
  let pulseCount = 0;
  /** The exact time of each pulse, in seconds. */
  const pulseTimes: number[] = [];

  function sendBeats(beatCount: number, bpm: number) {
    for (let index = 0; index < beatCount * 24; index++) {
      const errorSeconds = ((2 * getKeyedRandom(seed, pulseCount++) - 1) * jitterMs) / 1000;
      app.output.advanceClock(nextPulseTime + errorSeconds);
      app.sendBytes(0xf8);
      pulseTimes.push(nextPulseTime);
      nextPulseTime += 60 / bpm / 24;
    }
  }

  return { sendBeats, pulseTimes };
}
