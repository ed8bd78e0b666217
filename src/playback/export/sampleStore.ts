import { SAMPLE_RATE } from '../../library/sounds/sampleRate';
import { ExportError, type ExportTask } from './exportTask';
import { Resampler } from './resampler';

const MAX_CACHE_BYTES = 48_000_000;

/**
 * The samples of one export, at its rate. Unlike playback's cache, it waits for the exact sample
 * and never substitutes another.
 */
export class SampleStore {
  /** Ordered from least to most recently used. */
  private readonly samples = new Map<string, Float32Array>();
  private readonly resampler: Resampler | null;
  private byteCount = 0;

  constructor(
    sampleRate: number,
    private readonly task: ExportTask,
  ) {
    this.resampler = sampleRate === SAMPLE_RATE ? null : new Resampler(SAMPLE_RATE, sampleRate);
  }

  /** Returns the sample of each path, in order. */
  async loadSamples(paths: string[]): Promise<Float32Array[]> {
    const missingPaths = [...new Set(paths)].filter((path) => !this.samples.has(path));
    const decodedSamples = await Promise.all(missingPaths.map((path) => this.decodeSample(path)));
    for (const [index, decoded] of decodedSamples.entries()) {
      const sample = this.resampler?.resample(decoded) ?? decoded;
      this.samples.set(missingPaths[index]!, sample);
      this.byteCount += sample.byteLength;
      await this.task.yieldIfDue();
    }
    const samples = paths.map((path) => this.markAsRecent(path));
    this.evictSamples();
    return samples;
  }

  private async decodeSample(path: string): Promise<Float32Array> {
    try {
      // On a phone the channel is native memory that belongs to the buffer, so it is copied.
      return (await this.task.support.loadSample(path)).getChannelData(0).slice();
    } catch (error) {
      throw new ExportError('sampleLoadFailed', `Cannot load sample "${path}": ${String(error)}`);
    }
  }

  private markAsRecent(path: string): Float32Array {
    const sample = this.samples.get(path)!;
    this.samples.delete(path);
    this.samples.set(path, sample);
    return sample;
  }

  private evictSamples(): void {
    for (const [path, sample] of this.samples) {
      if (this.byteCount <= MAX_CACHE_BYTES) return;
      this.samples.delete(path);
      this.byteCount -= sample.byteLength;
    }
  }
}
