import { measurePeak } from '../dsp/signal';
import type { Voice } from './voice';

/** Input level of the peak. It comes out 3.6 dB lower, relative to the tail. */
const DRIVE = 1.3;

/**
 * Rounds off the first cycles of a low drum. That adds harmonics within the range of a phone's
 * speaker, and lets the ring play louder for the same peak.
 */
export function saturateVoice(voice: Voice): Voice {
  return (take) => {
    const samples = voice(take);
    const gain = DRIVE / measurePeak(samples);
    return samples.map((sample) => Math.tanh(gain * sample));
  };
}
