import { Platform } from 'react-native';
import { AudioContext, AudioManager, GainNode } from 'react-native-audio-api';
import type { AudioOutput } from '../../ports/audioOutput';
import { loadBundledSample } from './bundledSamples';
import type { PhoneAudioRouting } from './phoneAudioRouting';
import type { Spec as BackgroundPlaybackModule } from './specs/NativeBackgroundPlayback';

const START_POLL_INTERVAL_MS = 5;
export const START_TIMEOUT_MS = 2000;

export interface PhoneAudio extends AudioOutput {
  /** Stops the audio device until the next `activate`, so that the system can suspend the app. */
  releaseDevice(): Promise<void>;
}

export function createPhoneAudio(
  routing: PhoneAudioRouting,
  backgroundModule: BackgroundPlaybackModule | null,
): PhoneAudio {
  // The playback category sounds even while the mute switch is on.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  // On Android this would request the audio focus, which pauses other music apps.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true);
  const context = new AudioContext();

  // The native graph disables a node whose inputs have all ended. A convolver in that state cuts
  // out even if playback has resumed, so each bus gets an input that never ends.
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  let hasStartedSilence = false;

  function createBus(): GainNode {
    // In any other channel mode a native node overwrites its input's buffer, which breaks fan-out.
    const bus = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    silence.connect(bus);
    return bus;
  }

  const mutedBus = createBus();
  mutedBus.gain.value = 0;
  mutedBus.connect(context.destination);

  // The context can run without the audio session, so its state alone does not show a call.
  let hasSession = false;

  async function activate(): Promise<void> {
    await AudioManager.setAudioSessionActivity(true);
    // The first source to start opens the device. Any earlier, `mixWithOthers` may not apply yet.
    if (!hasStartedSilence) silence.start();
    hasStartedSilence = true;
    await context.resume();
    await waitUntilRunning(context);
    hasSession = true;
    routing.publishOutput();
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') hasSession = false;
    // The transport stays stopped, but a host or sound-module mode needs the device again.
    else void Promise.allSettled([activate()]);
  });

  return {
    context,
    limits: {
      // Each native voice copies its sample, and the native event queues hold 1,024 entries.
      lookaheadSeconds: 1,
      maxQueuedVoiceCount: 200,
      get minLeadSeconds() {
        return routing.getMinLeadSeconds();
      },
      sampleCacheBytes: 64_000_000,
    },
    createBus,
    releaseSource(source) {
      source.stop();
      source.disconnect();
      // A native source is freed only after the graph has processed it past its start time.
      source.connect(mutedBus);
    },
    loadSample: (path) => loadBundledSample(context, path),
    activate,
    releaseDevice() {
      hasSession = false;
      // Deactivating the iOS session too would replace the engine to which a host connects.
      return context.suspend();
    },
    isActive: () => hasSession && context.state === 'running',
    readHostTimeOffset() {
      // In this order, a render callback between the two readings cannot lower the result.
      const audioTime = context.currentTime;
      return performance.now() / 1000 - audioTime + routing.getOutputLatencySeconds();
    },
    addInterruptionListener(listener) {
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      });
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') listener();
      });
      backgroundModule?.onInterruption(listener);
    },
  };
}

/** On Android, `resume` resolves once the start is requested, while `state` is still `suspended`. */
async function waitUntilRunning(context: AudioContext): Promise<void> {
  const deadlineMs = performance.now() + START_TIMEOUT_MS;
  while (context.state !== 'running' && performance.now() < deadlineMs)
    await new Promise<void>((resolve) => setTimeout(resolve, START_POLL_INTERVAL_MS));
}
