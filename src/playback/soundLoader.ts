import { SOUNDS } from '../library/sounds/catalog';
import type { Sound } from '../library/sounds/types';
import type { AudioOutput } from '../ports/audioOutput';
import { SampleCache } from './sampleCache';
import { getPrimarySamplePath, listSamplePaths } from './sampleSelection';

export interface SoundLoaderListeners {
  onSampleSettled(): void;
  onError(sound: Sound): void;
}

interface LoadRequest {
  paths: string[];
  resolve(): void;
}

/** Decides which samples the cache holds, and in which order they load. */
export class SoundLoader {
  readonly cache: SampleCache;
  private primaryPaths: string[] = [];
  private allPaths: string[] = [];
  private isFullPreloadingEnabled = false;
  private readonly requests = new Set<LoadRequest>();

  constructor(output: AudioOutput, listeners: SoundLoaderListeners) {
    this.cache = new SampleCache({
      maxBytes: output.limits.sampleCacheBytes,
      loadSample: (path) => output.loadSample(path),
      onError: (path) => listeners.onError(SOUNDS.find(({ samples }) => samples.includes(path))!),
      onSettled: () => {
        this.resolveRequests();
        listeners.onSampleSettled();
      },
    });
  }

  /** `soundGroups` is in descending priority. Every primary sample loads before any other. */
  preloadSounds(soundGroups: Sound[][]): void {
    this.primaryPaths = soundGroups.flat().map(getPrimarySamplePath);
    this.allPaths = soundGroups.flatMap(listSamplePaths);
    this.updateCache();
  }

  /** Until this is called, preloading stops at the primary samples, which keeps start-up short. */
  enableFullPreloading(): void {
    if (this.isFullPreloadingEnabled) return;
    this.isFullPreloadingEnabled = true;
    this.updateCache();
  }

  arePlayable(sounds: Sound[]): boolean {
    return sounds.every((sound) => this.cache.getBuffer(getPrimarySamplePath(sound)));
  }

  loadPrimarySamples(sounds: Sound[]): Promise<void> {
    return this.loadSamples(sounds.map(getPrimarySamplePath));
  }

  loadAllSamples(sounds: Sound[]): Promise<void> {
    return this.loadSamples(listSamplePaths(sounds));
  }

  /** Resolves when each sample has loaded or failed. It takes priority over preloading. */
  private loadSamples(paths: string[]): Promise<void> {
    return new Promise((resolve) => {
      this.requests.add({ paths, resolve });
      this.updateCache();
      this.resolveRequests();
    });
  }

  private updateCache(): void {
    const requestedPaths = [...this.requests].flatMap(({ paths }) => paths);
    const otherPaths = this.isFullPreloadingEnabled ? this.allPaths : [];
    this.cache.requestSamples([...requestedPaths, ...this.primaryPaths, ...otherPaths]);
  }

  private resolveRequests(): void {
    for (const request of this.requests) {
      if (!request.paths.every((path) => this.cache.isSettled(path))) continue;
      this.requests.delete(request);
      request.resolve();
    }
  }
}
