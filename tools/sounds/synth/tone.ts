import { convertDbToGain } from '../../../src/music/math';
import { drawNormal, type Random } from '../dsp/random';
import { countFrames, SAMPLE_RATE } from '../dsp/signal';
import type { Tone } from '../model/types';

const ATTACK_SECONDS = 0.002;
/** Standard deviation of each period: stick-slip friction and breath never repeat exactly. */
const PERIOD_JITTER = 0.004;
/** Standard deviation of the pitch drift over a whole stroke, as the player's pressure varies. */
const PITCH_DRIFT = 0.012;

export function countToneFrames(tone: Tone): number {
  return Math.floor(tone.pitchesHz.length * tone.stepSeconds * SAMPLE_RATE);
}

/** Adds phase-locked harmonics that follow the tone's pitch and levels. */
export function addTone(output: Float32Array, tone: Tone, random: Random): void {
  const gains = tone.levelsDb.map((row) => row.map(convertDbToGain));
  const silence = gains[0]!.map(() => 0);
  const frameCount = Math.min(output.length, countToneFrames(tone));
  const drift = PITCH_DRIFT * drawNormal(random);
  let jitter = 0;
  let cycle = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const position = frame / (tone.stepSeconds * SAMPLE_RATE);
    const step = Math.floor(position);
    const fraction = position - step;
    const startGains = gains[step]!;
    const endGains = gains[step + 1] ?? silence;

    // sin((n + 1)x) = 2 cos(x) sin(nx) - sin((n - 1)x)
    const twiceCosine = 2 * Math.cos(2 * Math.PI * cycle);
    let harmonic = Math.sin(2 * Math.PI * cycle);
    let previousHarmonic = 0;
    let sum = 0;
    for (let index = 0; index < startGains.length; index++) {
      sum += harmonic * (startGains[index]! + fraction * (endGains[index]! - startGains[index]!));
      const nextHarmonic = twiceCosine * harmonic - previousHarmonic;
      previousHarmonic = harmonic;
      harmonic = nextHarmonic;
    }
    output[frame]! += sum * Math.min(1, frame / countFrames(ATTACK_SECONDS));

    const startHz = tone.pitchesHz[step]!;
    const pitchHz = startHz + fraction * ((tone.pitchesHz[step + 1] ?? startHz) - startHz);
    cycle += (pitchHz * (1 + jitter + (drift * frame) / frameCount)) / SAMPLE_RATE;
    if (cycle >= 1) {
      cycle -= 1;
      jitter = PERIOD_JITTER * drawNormal(random);
    }
  }
}
