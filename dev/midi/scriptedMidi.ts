import type { MidiMessage } from '../../src/midi/message';
import { MidiParser } from '../../src/midi/parser';
import type {
  MidiDevice,
  MidiOpenResult,
  MidiPort,
  MidiPortListener,
} from '../../src/ports/midiPort';

const INPUT: MidiDevice = { id: 'stand-in:input', name: 'Stand-in', direction: 'input' };
const OUTPUT: MidiDevice = { id: 'stand-in:output', name: 'Stand-in', direction: 'output' };

/** A stand-in for one MIDI device with an input and an output. It starts unplugged. */
export class ScriptedMidi implements MidiPort {
  private onOutput: (messages: MidiMessage[]) => void = () => {};
  private listener: MidiPortListener | null = null;
  private isPluggedIn = false;
  private readonly parser = new MidiParser();

  async canOpenSilently(): Promise<boolean> {
    return true;
  }

  async open(listener: MidiPortListener): Promise<MidiOpenResult> {
    this.listener = listener;
    this.setPluggedIn(this.isPluggedIn);
    return 'open';
  }

  sendMessages(deviceId: string, messages: MidiMessage[]): void {
    if (this.isPluggedIn && deviceId === OUTPUT.id) this.onOutput(messages);
  }

  /** `listener` receives what the app sends while the device is plugged in. */
  watchOutput(listener: (messages: MidiMessage[]) => void): void {
    this.onOutput = listener;
  }

  setPluggedIn(isPluggedIn: boolean): void {
    this.isPluggedIn = isPluggedIn;
    this.listener?.onDevicesChange(isPluggedIn ? [INPUT, OUTPUT] : []);
  }

  /** Delivers `bytes` to the app as if the device had sent them. */
  playBytes(bytes: number[], timestamp: number): void {
    if (!this.isPluggedIn) return;
    for (const message of this.parser.parseChunk(bytes, timestamp)) {
      this.listener?.onMessage(message, INPUT.id);
    }
  }
}
