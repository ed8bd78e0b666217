import { vi } from 'vitest';
import type { NativeAudioStatus } from '../../../src/platform/phone/specs/NativeAudioDevice';

/** A TurboModule event: calling it subscribes, and `emit` is the native side. */
export function createEventEmitter<Payload = void>() {
  const listeners: ((payload: Payload) => void)[] = [];
  const subscribe = (listener: (payload: Payload) => void): any => listeners.push(listener);
  const emit = (payload: Payload) => listeners.forEach((listener) => listener(payload));
  return Object.assign(subscribe, { emit });
}

export class FakeAudioDevice {
  readonly onStatusChange = createEventEmitter<NativeAudioStatus>();
  readonly publishOutput = vi.fn();
  readonly setPreferredBufferFrames = vi.fn();
  private status: NativeAudioStatus = {
    offeredProtocol: 'interAppAudio',
    connectedProtocol: 'none',
    isInHostSession: false,
    sampleRate: 48_000,
    bufferFrames: 1024,
    canSetBufferSize: true,
    outputLatencySeconds: 0,
  };

  getStatus() {
    return this.status;
  }

  changeStatus(changes: Partial<NativeAudioStatus>) {
    this.status = { ...this.status, ...changes };
    this.onStatusChange.emit(this.status);
  }
}

/** Its tickers run on the global timers, which a test can fake. */
export class FakeBackgroundPlayback {
  readonly onTick = createEventEmitter<number>();
  readonly onStopRequest = createEventEmitter();
  readonly onInterruption = createEventEmitter();
  readonly timersByTickerId = new Map<number, NodeJS.Timeout>();
  isServiceRunning = false;

  startService() {
    this.isServiceRunning = true;
  }

  stopService() {
    this.isServiceRunning = false;
  }

  startTicker(tickerId: number, intervalMs: number) {
    const timer = setInterval(() => this.onTick.emit(tickerId), intervalMs);
    this.timersByTickerId.set(tickerId, timer);
  }

  stopTicker(tickerId: number) {
    clearInterval(this.timersByTickerId.get(tickerId));
    this.timersByTickerId.delete(tickerId);
  }
}
