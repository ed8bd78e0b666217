import type { MidiMessage } from '../midi/message';

export interface MidiDevice {
  /** Unique while the device stays connected. It can change when it is plugged in again. */
  id: string;
  name: string;
  /** The app receives from an input and sends to an output. */
  direction: 'input' | 'output';
  /** True for the ports that the app itself offers to other apps. */
  isVirtual?: boolean;
}

export interface MidiPortListener {
  /** Receives the whole list: once when the port opens, and after each change. */
  onDevicesChange(devices: MidiDevice[]): void;
  onMessage(message: MidiMessage, deviceId: string): void;
}

/** `denied` is the user's or the browser's refusal. `failed` is an error of the MIDI system. */
export type MidiOpenResult = 'open' | 'unsupported' | 'denied' | 'failed';

export interface MidiPort {
  /** False when `open` would show a permission prompt. */
  canOpenSilently(): Promise<boolean>;
  /** Listens to every input. It may be called again after any result but `open`. */
  open(listener: MidiPortListener): Promise<MidiOpenResult>;
  /** Each message leaves at its timestamp. A disconnected device is ignored. */
  sendMessages(deviceId: string, messages: MidiMessage[]): void;
  /** Shows the system's Bluetooth MIDI pairing screen, on platforms that have one. */
  showBluetoothPairing?(): void;
}
