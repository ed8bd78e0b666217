import type { RenderSupport } from '../../ports/renderSupport';

/** Far below the shortest lookahead of live playback, which shares the thread. */
const TIME_SLICE_MS = 12;

export type ExportFailure = 'cancelled' | 'sampleLoadFailed';

export class ExportError extends Error {
  constructor(
    readonly failure: ExportFailure,
    message: string,
  ) {
    super(message);
  }
}

export interface ExportObserver {
  signal?: { readonly aborted: boolean };
  /** `share` rises from 0 to 1. */
  onProgress?(share: number): void;
}

/** One run of an export: its platform, its cancellation and its use of the thread. */
export class ExportTask {
  private sliceStartMs = Date.now();

  constructor(
    readonly support: RenderSupport,
    private readonly observer: ExportObserver = {},
  ) {}

  /** Call between units of work. It throws an `ExportError` once the export is cancelled. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await this.support.yieldToEventLoop();
      this.sliceStartMs = Date.now();
    }
    if (this.observer.signal?.aborted) throw new ExportError('cancelled', 'signal was aborted.');
  }

  reportProgress(share: number): void {
    this.observer.onProgress?.(Math.min(1, share));
  }
}
