import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeMidiDevice = {
  /** The app's own ports are `virtual:input` and `virtual:output`. */
  id: string;
  name: string;
  /** True if the app receives from the device, and false if it sends to it. */
  isInput: boolean;
};

export type NativeMidiChunk = {
  deviceId: string;
  /** Part of a MIDI 1.0 byte stream. It may start or end inside a message. */
  bytes: number[];
  /** Milliseconds on the clock of `getCurrentTime`. */
  timestamp: number;
};

export interface Spec extends TurboModule {
  /** Listens to every input. Resolves to false on a phone without MIDI. No event precedes it. */
  start(): Promise<boolean>;
  /** Milliseconds on the MIDI system's clock. */
  getCurrentTime(): number;
  /** Sends one message of 1 to 3 bytes at `timestamp`. An unknown `deviceId` is ignored. */
  sendMessage(deviceId: string, bytes: number[], timestamp: number): void;
  /** Does nothing on Android, which has no system screen for it. */
  showBluetoothPairing(): void;
  /** The whole list: once after `start`, and after each change. */
  readonly onDevicesChange: CodegenTypes.EventEmitter<{ devices: NativeMidiDevice[] }>;
  readonly onChunk: CodegenTypes.EventEmitter<NativeMidiChunk>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Midi');
