import type {
  NativeMidiChunk,
  NativeMidiDevice,
  Spec,
} from '../../src/platform/phone/specs/NativeMidi';

type Subscription = ReturnType<Spec['onChunk']>;

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener): Subscription {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) } as Subscription;
}

/** Stands in for the CoreMIDI and Android modules. */
export class FakeNativeMidi implements Spec {
  /** The native clock minus `performance.now()`. */
  clockOffsetMs = 0;
  sentMessages: NativeMidiChunk[] = [];
  private readonly chunkListeners = new Set<(chunk: NativeMidiChunk) => void>();
  private readonly deviceListeners = new Set<(event: { devices: NativeMidiDevice[] }) => void>();

  onChunk: Spec['onChunk'] = (listener) => subscribe(this.chunkListeners, listener);
  onDevicesChange: Spec['onDevicesChange'] = (listener) =>
    subscribe(this.deviceListeners, listener);

  async start(): Promise<boolean> {
    return true;
  }

  getCurrentTime(): number {
    return performance.now() + this.clockOffsetMs;
  }

  sendMessage(deviceId: string, bytes: number[], timestamp: number): void {
    this.sentMessages.push({ deviceId, bytes, timestamp });
  }

  showBluetoothPairing(): void {}

  emitDevices(devices: NativeMidiDevice[]): void {
    for (const listener of this.deviceListeners) listener({ devices });
  }

  emitChunk(deviceId: string, bytes: number[], timestamp = this.getCurrentTime()): void {
    for (const listener of this.chunkListeners) listener({ deviceId, bytes, timestamp });
  }

  reset(): void {
    this.clockOffsetMs = 0;
    this.sentMessages = [];
    this.chunkListeners.clear();
    this.deviceListeners.clear();
  }
}
