import type { AudioBuffer } from './audioGraph';

/** What rendering to a file needs from a platform. */
export interface RenderSupport {
  /** Decodes an entry of `Sound.samples` at the samples' own rate, whatever the device's rate. */
  loadSample(path: string): Promise<AudioBuffer>;
  /** Resolves after pending input and ticks have run. A hidden page must not delay it. */
  yieldToEventLoop(): Promise<void>;
}
