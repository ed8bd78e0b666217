import { SOUNDS } from '../library/sounds/catalog';
import type { Sound } from '../library/sounds/types';
import type { AudioOutput } from '../ports/audioOutput';
import { SampleCache } from './sampleCache';
import { getPrimarySamplePath, listSamplePaths } from './sampleSelection';

const PRIMARY_PATHS = new Set(SOUNDS.map(getPrimarySamplePath));

export interface SoundLoaderListeners {
  onPrimarySampleSettled(): void;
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
  private activePaths: string[] = [];
  private standbyPaths: string[] = [];
  private isFullPreloadingEnabled = false;
  private readonly requests = new Set<LoadRequest>();

  constructor(output: AudioOutput, listeners: SoundLoaderListeners) {
    this.cache = new SampleCache({
      maxBytes: output.limits.sampleCacheBytes,
      loadSample: (path) => output.loadSample(path),
      onError: (path) => listeners.onError(SOUNDS.find(({ samples }) => samples.includes(path))!),
      onSettled: (path) => {
        this.resolveRequests();
        if (PRIMARY_PATHS.has(path)) listeners.onPrimarySampleSettled();
      },
    });
  }

  /**
   * Every primary sample loads before any other. `activeSounds` get all their layers and round
   * robins, and `standbySounds` as many as the cache has room for.
   */
  preloadSounds(activeSounds: Sound[], standbySounds: Sound[]): void {
    this.primaryPaths = [...activeSounds, ...standbySounds].map(getPrimarySamplePath);
    this.activePaths = listSamplePaths(activeSounds);
    this.standbyPaths = listSamplePaths(standbySounds);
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

  /** Resolves when each sample has loaded or failed. It takes priority over preloading. */
  loadPrimarySamples(sounds: Sound[]): Promise<void> {
    const paths = sounds.map(getPrimarySamplePath);
    return new Promise((resolve) => {
      this.requests.add({ paths, resolve });
      this.updateCache();
      this.resolveRequests();
    });
  }

  private updateCache(): void {
    const requestedPaths = [...this.requests].flatMap(({ paths }) => paths);
    const firstPaths = [...requestedPaths, ...this.primaryPaths];
    const urgentCount = new Set(firstPaths).size;
    if (this.isFullPreloadingEnabled) {
      this.cache.requestSamples(
        [...firstPaths, ...this.activePaths],
        this.standbyPaths,
        urgentCount,
      );
    } else {
      this.cache.requestSamples(firstPaths, [], urgentCount);
    }
  }

  private resolveRequests(): void {
    for (const request of this.requests) {
      if (!request.paths.every((path) => this.cache.isSettled(path))) continue;
      this.requests.delete(request);
      request.resolve();
    }
  }
}
