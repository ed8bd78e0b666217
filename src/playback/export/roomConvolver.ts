import FFT from 'fft.js';
import { createImpulseChannel, getImpulseFrameCount } from '../roomImpulse';
import type { ExportTask } from './exportTask';
import type { StereoChunk } from './stereoChunk';

/** A larger size takes less time in all, but one transform blocks the thread for longer. */
const FFT_SIZE = 131_072;

/** The number of new frames that one transform can convolve. */
export function getChunkFrameCount(sampleRate: number): number {
  return FFT_SIZE - getImpulseFrameCount(sampleRate);
}

/**
 * The mixer's reverb, by overlap-save convolution. Left and right are the real and imaginary parts
 * of one signal, so that a chunk takes two transforms and not four. Arrays interleave both parts.
 */
export class RoomConvolver {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly history = new Float64Array(2 * FFT_SIZE);
  private readonly spectrum = new Float64Array(2 * FFT_SIZE);
  private readonly product = new Float64Array(2 * FFT_SIZE);
  /** The spectra of (left + right) / 2 and (left - right) / 2 of the impulse. */
  private readonly midResponse = new Float64Array(2 * FFT_SIZE);
  private readonly sideResponse = new Float64Array(2 * FFT_SIZE);

  private constructor(private readonly task: ExportTask) {}

  static async create(sampleRate: number, gain: number, task: ExportTask): Promise<RoomConvolver> {
    const convolver = new RoomConvolver(task);
    const left = createImpulseChannel(sampleRate, 0);
    const right = createImpulseChannel(sampleRate, 1);
    const mid = left.map((value, frame) => (gain * (value + right[frame]!)) / 2);
    const side = left.map((value, frame) => (gain * (value - right[frame]!)) / 2);
    await convolver.transformImpulse(convolver.midResponse, mid);
    await convolver.transformImpulse(convolver.sideResponse, side);
    return convolver;
  }

  /** Adds the reverb of `input` to `output`, which may be the same chunk. */
  async addReverb(input: StereoChunk, output: StereoChunk): Promise<void> {
    this.appendToHistory(input);
    await this.task.yieldIfDue();
    this.fft.transform(this.spectrum, this.history);
    await this.task.yieldIfDue();
    this.multiplyByResponses();
    await this.task.yieldIfDue();
    this.fft.inverseTransform(this.spectrum, this.product);
    await this.task.yieldIfDue();
    addLastFrames(this.spectrum, output);
  }

  private async transformImpulse(response: Float64Array, impulse: Float32Array): Promise<void> {
    await this.task.yieldIfDue();
    const signal = new Float64Array(2 * FFT_SIZE);
    for (let frame = 0; frame < impulse.length; frame++) signal[2 * frame] = impulse[frame]!;
    this.fft.transform(response, signal);
  }

  private appendToHistory([left, right]: StereoChunk): void {
    const { history } = this;
    const frameCount = left.length;
    history.copyWithin(0, 2 * frameCount);
    let index = 2 * (FFT_SIZE - frameCount);
    for (let frame = 0; frame < frameCount; frame++) {
      history[index++] = left[frame]!;
      history[index++] = right[frame]!;
    }
  }

  /** product[k] = spectrum[k] * mid[k] + conjugate(spectrum[-k]) * side[k] */
  private multiplyByResponses(): void {
    const { spectrum, product, midResponse, sideResponse } = this;
    const length = 2 * FFT_SIZE;
    for (let index = 0; index < length; index += 2) {
      const mirrorIndex = index === 0 ? 0 : length - index;
      const re = spectrum[index]!;
      const im = spectrum[index + 1]!;
      const mirrorRe = spectrum[mirrorIndex]!;
      const mirrorIm = -spectrum[mirrorIndex + 1]!;
      const midRe = midResponse[index]!;
      const midIm = midResponse[index + 1]!;
      const sideRe = sideResponse[index]!;
      const sideIm = sideResponse[index + 1]!;
      product[index] = re * midRe - im * midIm + mirrorRe * sideRe - mirrorIm * sideIm;
      product[index + 1] = re * midIm + im * midRe + mirrorRe * sideIm + mirrorIm * sideRe;
    }
  }
}

/** Only the end of a circular convolution is free of wrapped values. */
function addLastFrames(signal: Float64Array, [left, right]: StereoChunk): void {
  const frameCount = left.length;
  let index = signal.length - 2 * frameCount;
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame]! += signal[index++]!;
    right[frame]! += signal[index++]!;
  }
}
