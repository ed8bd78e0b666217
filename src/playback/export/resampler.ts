/**
 * With a Blackman window the transition band is about 4 kHz wide. From 48 to 44.1 kHz, the
 * response is flat to 20 kHz, and aliases below 20 kHz are at least 70 dB down.
 */
const TAP_COUNT = 64;
const HALF_TAP_COUNT = TAP_COUNT / 2;

/** A polyphase windowed-sinc filter that lowers the sample rate without delaying the signal. */
export class Resampler {
  /** Output frame `n` lies at input frame `n * inputStep / phases.length`. */
  private readonly inputStep: number;
  private readonly phases: Float64Array[];

  constructor(inputRate: number, outputRate: number) {
    const divisor = getGreatestCommonDivisor(inputRate, outputRate);
    const phaseCount = outputRate / divisor;
    this.inputStep = inputRate / divisor;
    this.phases = Array.from({ length: phaseCount }, (_, phaseIndex) =>
      createTaps(phaseIndex / phaseCount, outputRate / inputRate),
    );
  }

  resample(input: Float32Array): Float32Array {
    const { inputStep, phases } = this;
    const padded = new Float32Array(input.length + TAP_COUNT);
    padded.set(input, HALF_TAP_COUNT - 1);
    const output = new Float32Array(Math.ceil((input.length * phases.length) / inputStep));
    for (let frame = 0; frame < output.length; frame++) {
      const position = frame * inputStep;
      const firstIndex = Math.floor(position / phases.length);
      const taps = phases[position % phases.length]!;
      let sum = 0;
      for (let tap = 0; tap < TAP_COUNT; tap++) sum += taps[tap]! * padded[firstIndex + tap]!;
      output[frame] = sum;
    }
    return output;
  }
}

/** `fraction` is the position between two input frames. `cutoff` is relative to their Nyquist rate. */
function createTaps(fraction: number, cutoff: number): Float64Array {
  return Float64Array.from({ length: TAP_COUNT }, (_, tap) => {
    const angle = Math.PI * (tap - (HALF_TAP_COUNT - 1) - fraction);
    const sinc = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
    const windowAngle = angle / HALF_TAP_COUNT;
    return sinc * (0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle));
  });
}

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}
