import { AudioContext } from 'react-native-audio-api';
import type { AudioOutput } from '../../ports/audioOutput';

const SAMPLE_TIMEOUT_MS = 20_000;

export function createWebAudio(): AudioOutput {
  const context = new AudioContext();
  // Play acts on touch-down, but for a touch a browser allows audio to start only on release.
  window.addEventListener('pointerup', () => void context.resume(), { capture: true });
  // Without this, Safari silences Web Audio while the iPhone's mute switch is on.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = 'playback';

  return {
    context,
    limits: { lookaheadSeconds: 4, maxQueuedVoiceCount: 1200, sampleCacheBytes: 40_000_000 },
    createBus: () => context.createGain(),
    releaseSource(source) {
      source.stop();
      source.disconnect();
    },
    loadSample: (path) =>
      context.decodeAudioData(`samples/${path}`, {
        signal: AbortSignal.timeout(SAMPLE_TIMEOUT_MS),
      }),
    activate: () => context.resume(),
    isActive: () => context.state === 'running',
  };
}
