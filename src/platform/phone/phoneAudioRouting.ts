import { audiobusApiKey } from '../../../app.json';
import type { AudioRouting, AudioRoutingStatus } from '../../ports/audioRouting';
import type { Spec as AudioDeviceModule } from './specs/NativeAudioDevice';

const RENDER_QUANTUM_FRAMES = 128;
/** Time for JavaScript to queue a downbeat, however small the buffer is. */
const MIN_LEAD_SECONDS = 0.012;

export interface PhoneAudioRouting extends AudioRouting {
  publishOutput(): void;
  getMinLeadSeconds(): number;
  /** The time from the end of a render callback until its last frame is heard. */
  getOutputLatencySeconds(): number;
}

export function createPhoneAudioRouting(deviceModule: AudioDeviceModule): PhoneAudioRouting {
  // Cached, because the scheduler reads the lead for each voice.
  let nativeStatus = deviceModule.getStatus();
  const listeners: ((status: AudioRoutingStatus) => void)[] = [];

  function getStatus(): AudioRoutingStatus {
    const { offeredProtocol, connectedProtocol, bufferFrames, sampleRate } = nativeStatus;
    return {
      offeredProtocol: parseProtocol<'offeredProtocol'>(offeredProtocol),
      connectedProtocol: parseProtocol<'connectedProtocol'>(connectedProtocol),
      isInHostSession: nativeStatus.isInHostSession,
      buffer: { frameCount: bufferFrames, sampleRate },
      canSetBufferSize: nativeStatus.canSetBufferSize,
    };
  }

  deviceModule.onStatusChange((status) => {
    nativeStatus = status;
    for (const listener of listeners) listener(getStatus());
  });

  return {
    getStatus,
    addStatusListener: (listener) => void listeners.push(listener),
    setPreferredBufferFrames: (frameCount) => deviceModule.setPreferredBufferFrames(frameCount),
    publishOutput: () => deviceModule.publishOutput(audiobusApiKey),
    getMinLeadSeconds() {
      // The graph renders whole quanta, so one callback can advance the clock by an extra one.
      const { bufferFrames, sampleRate } = nativeStatus;
      return Math.max(MIN_LEAD_SECONDS, (bufferFrames + RENDER_QUANTUM_FRAMES) / sampleRate);
    },
    getOutputLatencySeconds() {
      // A rendered buffer waits for the previous one to play, and then takes as long itself.
      const { bufferFrames, sampleRate, outputLatencySeconds } = nativeStatus;
      return (2 * bufferFrames) / sampleRate + outputLatencySeconds;
    },
  };
}

function parseProtocol<Field extends keyof AudioRoutingStatus>(
  name: string,
): AudioRoutingStatus[Field] {
  return (name === 'none' ? null : name) as AudioRoutingStatus[Field];
}
