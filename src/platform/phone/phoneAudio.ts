import { AudioContext, AudioManager, GainNode } from 'react-native-audio-api';
import type { AudioLimits, AudioOutput } from '../../ports/audioOutput';
import { loadBundledSample } from './bundledSamples';

const PHONE_LIMITS: AudioLimits = {
  // Each native voice copies its sample, and the native event queues hold 1,024 entries.
  lookaheadSeconds: 1,
  maxQueuedVoiceCount: 200,
  // The default iOS buffer is 1,024 frames.
  minLeadSeconds: 0.024,
  sampleCacheBytes: 64_000_000,
};

export function createPhoneAudio(): AudioOutput {
  // The playback category sounds even while the mute switch is on.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  const context = new AudioContext();

  // The native graph disables a node whose inputs have all ended. A convolver in that state cuts
  // out even if playback has resumed, so each bus gets an input that never ends.
  function createBus(): GainNode {
    // In any other channel mode a native node overwrites its input's buffer, which breaks fan-out.
    const bus = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    const silence = context.createConstantSource();
    silence.offset.value = 0;
    silence.connect(bus);
    silence.start();
    return bus;
  }

  const mutedBus = createBus();
  mutedBus.gain.value = 0;
  mutedBus.connect(context.destination);

  // The context can run without the audio session, so its state alone does not show a call.
  let hasSession = false;

  return {
    context,
    limits: PHONE_LIMITS,
    createBus,
    releaseSource(source) {
      source.stop();
      source.disconnect();
      // A native source is freed only after the graph has processed it past its start time.
      source.connect(mutedBus);
    },
    loadSample: (path) => loadBundledSample(context, path),
    async activate() {
      // On Android this also requests the audio focus, which an interruption takes away.
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
      await context.resume();
      hasSession = true;
    },
    isActive: () => hasSession && context.state === 'running',
    readHostTimeOffset: () => performance.now() / 1000 - context.currentTime,
    addInterruptionListener(listener) {
      const handleInterruption = (): void => {
        hasSession = false;
        listener();
      };
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') handleInterruption();
      });
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') handleInterruption();
      });
    },
  };
}
