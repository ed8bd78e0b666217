import type { AudioOutput } from '../../ports/audioOutput';
import type { RenderSupport } from '../../ports/renderSupport';

/** The browser's audio output already runs at the samples' own rate. */
export function createWebRenderSupport(audio: AudioOutput): RenderSupport {
  return { loadSample: (path) => audio.loadSample(path), yieldToEventLoop };
}

/** It posts a message, because a hidden page's timers fire at most once a second. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
