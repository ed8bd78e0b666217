import type { Page } from '@playwright/test';

interface SentMessage {
  bytes: number[];
  timestamp: number;
}

/** Runs in the page. Supplies a `MIDIAccess` with one device, and `midiDevice` to drive it. */
function installMidiAccess(isConnected: boolean) {
  const sentMessages: SentMessage[] = [];
  const port = {
    id: '1',
    name: 'Foot controller',
    state: isConnected ? 'connected' : 'disconnected',
  };
  const input = Object.assign(Object.create(port), { type: 'input' });
  const output = Object.assign(Object.create(port), {
    type: 'output',
    send: (bytes: number[], timestamp: number) => sentMessages.push({ bytes, timestamp }),
  });
  const access: any = { inputs: new Map([['1', input]]), outputs: new Map([['1', output]]) };
  navigator.requestMIDIAccess = async () => access;
  const midiDevice = {
    sentMessages,
    isOpen: () => !!input.onmidimessage,
    sendBytes: (bytes: number[], timeStamp = performance.now()) =>
      input.onmidimessage({ data: Uint8Array.from(bytes), timeStamp }),
    setState(state: string) {
      port.state = state;
      access.onstatechange({ port: input });
    },
  };
  Object.assign(window, { midiDevice });
}

/** Call before the app is opened. The app's own Web MIDI adapter then talks to this device. */
export async function supplyMidiDevice(page: Page, isConnected = true) {
  await page.context().grantPermissions(['midi', 'midi-sysex']);
  await page.addInitScript(installMidiAccess, isConnected);
}

export async function sendMidi(page: Page, ...bytes: number[]) {
  await page.waitForFunction('midiDevice.isOpen()', null, { polling: 20 });
  await page.evaluate(`midiDevice.sendBytes([${bytes}])`);
}

export function setMidiDeviceState(page: Page, state: 'connected' | 'disconnected') {
  return page.evaluate(`midiDevice.setState('${state}')`);
}

export async function readSentNotes(page: Page) {
  const messages: SentMessage[] = await page.evaluate('midiDevice.sentMessages');
  return messages.filter(({ bytes }) => bytes[0] >> 4 === 9);
}
