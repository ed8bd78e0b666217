import { encodeMessage } from '../../midi/message';
import { MidiParser } from '../../midi/parser';
import type { MidiDevice, MidiPort, MidiPortListener } from '../../ports/midiPort';

const REFUSAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

export function createWebMidi(): MidiPort {
  let outputs = new Map<string, MIDIOutput>();

  function watchDevices(access: MIDIAccess, listener: MidiPortListener): void {
    const updateDevices = (): void => {
      const inputs = listConnectedPorts(access.inputs);
      outputs = new Map(
        listConnectedPorts(access.outputs).map((port) => [getDeviceId(port), port]),
      );
      for (const input of inputs) listenToInput(input, listener);
      listener.onDevicesChange([...inputs, ...outputs.values()].map(describePort));
    };
    access.onstatechange = updateDevices;
    updateDevices();
  }

  return {
    async canOpenSilently() {
      if (!navigator.requestMIDIAccess) return true;
      const permission = await navigator.permissions.query({ name: 'midi' });
      return permission.state !== 'prompt';
    },
    async open(listener) {
      if (!navigator.requestMIDIAccess) return 'unsupported';
      try {
        watchDevices(await navigator.requestMIDIAccess(), listener);
        return 'open';
      } catch (error) {
        return REFUSAL_ERROR_NAMES.includes((error as Error).name) ? 'denied' : 'failed';
      }
    },
    sendMessages(deviceId, messages) {
      const output = outputs.get(deviceId);
      // `send` throws for a port that was unplugged before its event arrived.
      if (!output || output.state === 'disconnected') return;
      for (const message of messages) output.send(encodeMessage(message), message.timestamp);
    },
  };
}

function listConnectedPorts<Port extends MIDIPort>(ports: ReadonlyMap<string, Port>): Port[] {
  return [...ports.values()].filter(({ state }) => state !== 'disconnected');
}

/** Assigning the handler also opens the port. */
function listenToInput(input: MIDIInput, listener: MidiPortListener): void {
  const parser = new MidiParser();
  const deviceId = getDeviceId(input);
  input.onmidimessage = ({ data, timeStamp }) => {
    for (const message of parser.parseChunk(data ?? [], timeStamp)) {
      listener.onMessage(message, deviceId);
    }
  };
}

function getDeviceId(port: MIDIPort): string {
  return `${port.type}:${port.id}`;
}

function describePort(port: MIDIPort): MidiDevice {
  return { id: getDeviceId(port), name: port.name ?? port.id, direction: port.type };
}
