import { Platform } from 'react-native';
import { encodeMessage } from '../../midi/message';
import { MidiParser } from '../../midi/parser';
import { createClockOffsetReader } from '../../ports/clockOffset';
import type { MidiDevice, MidiOpenResult, MidiPort, MidiPortListener } from '../../ports/midiPort';
import NativeMidi, { type NativeMidiChunk, type NativeMidiDevice } from './specs/NativeMidi';

const VIRTUAL_DEVICE_IDS = ['virtual:input', 'virtual:output'];

export function createPhoneMidi(): MidiPort {
  const readClockOffsetMs = createClockOffsetReader(
    () => performance.now(),
    () => NativeMidi.getCurrentTime(),
  );
  let parsersByInputId = new Map<string, MidiParser>();
  let outputIds = new Set<string>();

  function updateDevices(devices: NativeMidiDevice[], listener: MidiPortListener): void {
    const inputIds = devices.filter(({ isInput }) => isInput).map(({ id }) => id);
    parsersByInputId = new Map(
      inputIds.map((id) => [id, parsersByInputId.get(id) ?? new MidiParser()]),
    );
    outputIds = new Set(devices.filter(({ isInput }) => !isInput).map(({ id }) => id));
    listener.onDevicesChange(devices.map(describeDevice));
  }

  function receiveChunk(chunk: NativeMidiChunk, listener: MidiPortListener): void {
    const parser = parsersByInputId.get(chunk.deviceId);
    // A chunk can arrive after its device has left the list.
    if (!parser) return;
    for (const message of parser.parseChunk(chunk.bytes, chunk.timestamp + readClockOffsetMs())) {
      listener.onMessage(message, chunk.deviceId);
    }
  }

  return {
    canOpenSilently: async () => true,
    async open(listener) {
      // The first device list can be emitted before `start` resolves.
      const subscriptions = [
        NativeMidi.onDevicesChange(({ devices }) => updateDevices(devices, listener)),
        NativeMidi.onChunk((chunk) => receiveChunk(chunk, listener)),
      ];
      const result = await startNativeModule();
      if (result !== 'open') for (const subscription of subscriptions) subscription.remove();
      return result;
    },
    sendMessages(deviceId, messages) {
      if (!outputIds.has(deviceId)) return;
      const offsetMs = readClockOffsetMs();
      for (const message of messages) {
        NativeMidi.sendMessage(deviceId, encodeMessage(message), message.timestamp - offsetMs);
      }
    },
    showBluetoothPairing:
      Platform.OS === 'ios' ? () => NativeMidi.showBluetoothPairing() : undefined,
  };
}

async function startNativeModule(): Promise<MidiOpenResult> {
  try {
    return (await NativeMidi.start()) ? 'open' : 'unsupported';
  } catch {
    return 'failed';
  }
}

function describeDevice({ id, name, isInput }: NativeMidiDevice): MidiDevice {
  const direction = isInput ? 'input' : 'output';
  return { id, name, direction, isVirtual: VIRTUAL_DEVICE_IDS.includes(id) };
}
