import { AudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE } from '../../library/sounds/sampleRate';
import type { AudioOutput } from '../../ports/audioOutput';

const SAMPLE_TIMEOUT_MS = 20_000;
const RENDER_QUANTUM_FRAMES = 128;
/** Firefox reports a latency of 0. */
const MIN_DEVICE_BUFFER_SECONDS = 0.01;

export function createWebAudio(): AudioOutput {
  // At the samples' own rate, decoding needs no resampling.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  // Otherwise the first voice would start the clock before the rest of the downbeat is queued.
  void context.suspend();
  // The library's types describe its native class. On the web, `context` is the browser's own.
  const browserContext = context.context as unknown as globalThis.AudioContext;
  // Without this, Safari silences Web Audio while the iPhone's mute switch is on.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = 'playback';

  const isActive = (): boolean => context.state === 'running' || context.currentTime === 0;

  return {
    context,
    limits: {
      lookaheadSeconds: 4,
      minLeadSeconds: getDeviceBufferSeconds(browserContext),
      maxQueuedVoiceCount: 1200,
      sampleCacheBytes: 40_000_000,
    },
    createBus: () => context.createGain(),
    releaseSource(source) {
      source.stop();
      source.disconnect();
    },
    loadSample: (path) =>
      context.decodeAudioData(`samples/${path}`, {
        signal: AbortSignal.timeout(SAMPLE_TIMEOUT_MS),
      }),
    activate() {
      // Play acts on touch-down, but for a touch a browser allows audio to start only on release.
      window.addEventListener('pointerup', () => void context.resume(), {
        capture: true,
        once: true,
      });
      return context.resume();
    },
    isActive,
    addInterruptionListener(listener) {
      browserContext.addEventListener('statechange', () => {
        if (!isActive()) listener();
      });
    },
    readHostTimeOffset() {
      const { contextTime, performanceTime } = browserContext.getOutputTimestamp();
      if (contextTime && performanceTime) return performanceTime / 1000 - contextTime;
      // There is no timestamp until the first frame has been heard. Safari lacks `outputLatency`.
      const latency = browserContext.baseLatency + (browserContext.outputLatency ?? 0);
      return performance.now() / 1000 - context.currentTime + latency;
    },
  };
}

/** The largest step by which the audio clock advances. */
function getDeviceBufferSeconds({ baseLatency, sampleRate }: globalThis.AudioContext): number {
  const quantumSeconds = RENDER_QUANTUM_FRAMES / sampleRate;
  return (
    Math.ceil(Math.max(baseLatency, MIN_DEVICE_BUFFER_SECONDS) / quantumSeconds) * quantumSeconds
  );
}
