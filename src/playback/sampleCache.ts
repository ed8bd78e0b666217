import type { AudioBuffer } from '../ports/audioGraph';

/** Enough to load one sample of each of a rhythm's sounds in a single batch. */
const MAX_URGENT_LOADS = 24;
/** Starting a load takes about 1 ms of the JavaScript thread, often while it handles a tap. */
const MAX_BACKGROUND_LOADS = 3;

export interface SampleCacheOptions {
  maxBytes: number;
  loadSample(path: string): Promise<AudioBuffer>;
  /** Called after each attempt, whether it succeeded or failed. */
  onSettled(path: string): void;
  /** Called on the first failure of a path. */
  onError(path: string): void;
}

/** Loads decoded samples in priority order. Only required samples can take it past `maxBytes`. */
export class SampleCache {
  /** Ordered from least to most recently requested. */
  private readonly buffers = new Map<string, AudioBuffer>();
  private readonly loadingPaths = new Set<string>();
  private readonly failedPaths = new Set<string>();
  /** Kept after eviction, so that a sample which does not fit is not loaded again and again. */
  private readonly byteCountsByPath = new Map<string, number>();
  private requestedPaths: string[] = [];
  private urgentCount = 0;
  private requiredCount = 0;
  private nextRequestIndex = 0;
  private byteCount = 0;

  constructor(private readonly options: SampleCacheOptions) {}

  getBuffer(path: string): AudioBuffer | undefined {
    return this.buffers.get(path);
  }

  /** False while a first attempt to load `path` is queued or in progress. */
  isSettled(path: string): boolean {
    return (
      this.buffers.has(path) || this.failedPaths.has(path) || !this.requestedPaths.includes(path)
    );
  }

  /**
   * Replaces the request lists, which are in descending priority. Failed paths are retried. Playback
   * waits for the first `urgentCount` distinct paths, so more of those load at a time.
   */
  requestSamples(requiredPaths: string[], optionalPaths: string[], urgentCount = 0): void {
    this.urgentCount = urgentCount;
    this.requiredCount = new Set(requiredPaths).size;
    this.requestedPaths = this.trimToCapacity([...new Set([...requiredPaths, ...optionalPaths])]);
    this.nextRequestIndex = 0;
    for (const path of this.requestedPaths) this.markAsRecent(path);
    this.startLoads();
  }

  private trimToCapacity(paths: string[]): string[] {
    let totalByteCount = 0;
    return paths.filter((path, index) => {
      totalByteCount += this.byteCountsByPath.get(path) ?? 0;
      return index < this.requiredCount || totalByteCount <= this.options.maxBytes;
    });
  }

  private markAsRecent(path: string): void {
    const buffer = this.buffers.get(path);
    if (!buffer) return;
    this.buffers.delete(path);
    this.buffers.set(path, buffer);
  }

  private startLoads(): void {
    while (this.nextRequestIndex < this.requestedPaths.length) {
      const isUrgent = this.nextRequestIndex < this.urgentCount;
      if (this.loadingPaths.size >= (isUrgent ? MAX_URGENT_LOADS : MAX_BACKGROUND_LOADS)) return;
      const path = this.requestedPaths[this.nextRequestIndex]!;
      this.nextRequestIndex++;
      if (!this.buffers.has(path) && !this.loadingPaths.has(path)) void this.loadSample(path);
    }
  }

  private async loadSample(path: string): Promise<void> {
    this.loadingPaths.add(path);
    try {
      this.storeBuffer(path, await this.options.loadSample(path));
      this.failedPaths.delete(path);
    } catch {
      if (!this.failedPaths.has(path)) this.options.onError(path);
      this.failedPaths.add(path);
    }
    this.loadingPaths.delete(path);
    this.options.onSettled(path);
    this.startLoads();
  }

  private storeBuffer(path: string, buffer: AudioBuffer): void {
    this.buffers.set(path, buffer);
    this.byteCountsByPath.set(path, getByteCount(buffer));
    this.byteCount += getByteCount(buffer);
    if (this.isOverLimit()) this.evictBuffers();
  }

  /** Evicts unrequested samples first, then drops the optional requests with the lowest priority. */
  private evictBuffers(): void {
    const requestedPaths = new Set(this.requestedPaths);
    for (const path of this.buffers.keys()) {
      if (!this.isOverLimit()) return;
      if (!requestedPaths.has(path)) this.deleteBuffer(path);
    }
    while (this.isOverLimit() && this.requestedPaths.length > this.requiredCount) {
      this.deleteBuffer(this.requestedPaths.pop()!);
    }
  }

  private deleteBuffer(path: string): void {
    const buffer = this.buffers.get(path);
    if (buffer) this.byteCount -= getByteCount(buffer);
    this.buffers.delete(path);
  }

  private isOverLimit(): boolean {
    return this.byteCount > this.options.maxBytes;
  }
}

function getByteCount(buffer: AudioBuffer): number {
  return buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT;
}
