import { getKeyedRandom } from '../music/random';
import type { AudioBuffer, AudioContext } from '../ports/audioGraph';

/** Convolution cost on a phone grows with the length, so the tail is cut at about -50 dB. */
const DURATION_SECONDS = 0.75;
const DECAY_60_DB_SECONDS = 1;
const PRE_DELAY_SECONDS = 0.012;
/** Keeps the low drums out of the reverb, where they would blur the beat. */
const HIGH_PASS_HZ = 220;
/** Air and walls absorb treble first, so the low-pass cutoff falls along the tail. */
const LOW_PASS_START_HZ = 7000;
const LOW_PASS_END_HZ = 1500;

/** Builds the stereo impulse response of a medium room. */
export function createRoomImpulse(context: AudioContext): AudioBuffer {
  const { sampleRate } = context;
  const buffer = context.createBuffer(2, getImpulseFrameCount(sampleRate), sampleRate);
  for (const channelIndex of [0, 1]) {
    buffer.copyToChannel(createImpulseChannel(sampleRate, channelIndex), channelIndex);
  }
  return buffer;
}

export function getImpulseFrameCount(sampleRate: number): number {
  return Math.round(DURATION_SECONDS * sampleRate);
}

/** The result has unit energy. */
export function createImpulseChannel(
  sampleRate: number,
  channelIndex: number,
): Float32Array<ArrayBuffer> {
  const frameCount = getImpulseFrameCount(sampleRate);
  const getCoefficient = (hz: number): number => 1 - Math.exp((-2 * Math.PI * hz) / sampleRate);
  const highPassCoefficient = getCoefficient(HIGH_PASS_HZ);
  let lowPassCoefficient = getCoefficient(LOW_PASS_START_HZ);
  const lowPassDecay = (getCoefficient(LOW_PASS_END_HZ) / lowPassCoefficient) ** (1 / frameCount);
  const amplitudeDecay = 0.001 ** (1 / (DECAY_60_DB_SECONDS * sampleRate));

  const tail = new Float32Array(frameCount);
  let amplitude = 1;
  let lowPassed = 0;
  let bass = 0;
  let energy = 0;
  for (let frame = Math.round(PRE_DELAY_SECONDS * sampleRate); frame < frameCount; frame++) {
    const noise = getKeyedRandom(channelIndex * frameCount + frame) - 0.5;
    lowPassed += lowPassCoefficient * (noise - lowPassed);
    bass += highPassCoefficient * (lowPassed - bass);
    const value = (lowPassed - bass) * amplitude;
    tail[frame] = value;
    energy += value * value;
    amplitude *= amplitudeDecay;
    lowPassCoefficient *= lowPassDecay;
  }
  const scale = 1 / Math.sqrt(energy);
  return tail.map((value) => value * scale);
}
