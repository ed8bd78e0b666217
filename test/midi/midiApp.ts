import { NOTE_OFF, NOTE_ON, type MidiMessage } from '../../src/midi/message';
import { createRhythm, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';

export const BELL = createRhythm({
  id: 'bell',
  tracks: [createTrack('3... 3... 3... 3...', { soundId: 'agogo-low' })],
});

/** The audio clock is here when `createMidiApp` returns. */
export const START_TIME = 1;

/** An app with a plugged-in device. Pad 1 has the current rhythm, a caixa, and pad 2 a bell. */
export async function createMidiApp(records: Record<string, unknown> = {}) {
  const app = createTestApp(
    new MemoryStorage({
      'rhythms/rhythm-a': createRhythm(),
      'rhythms/bell': BELL,
      'settings/rhythmId': 'rhythm-a',
      'pads/0': 'rhythm-a',
      'pads/1': 'bell',
      ...records,
    }),
  );
  const { store, output, midi } = app;
  const sentMessages: MidiMessage[] = [];
  midi.watchOutput((messages) => sentMessages.push(...messages));
  midi.setPluggedIn(true);
  await output.activate();
  await flushPromises();
  output.advanceClock(START_TIME);
  await flushPromises();

  const sendBytes = (...bytes: number[]) => midi.playBytes(bytes, output.getHostTimeMs());
  return {
    ...app,
    sentMessages,
    sendBytes,
    sendNote: (noteNumber: number, velocity = 127) => sendBytes(0x90, noteNumber, velocity),
    sendProgram: (program: number) => sendBytes(0xc0, program),
    sendController: (controller: number, value: number) => sendBytes(0xb0, controller, value),
    getSettings: () => store.getState().records.settings,
    getTransport: () => store.getState().transport,
    getStatus: () => store.getState().transport.status,
    listSentNotes: () => sentMessages.filter(({ status }) => status === NOTE_ON),
  };
}

export type MidiApp = Awaited<ReturnType<typeof createMidiApp>>;

/** Lists each note for which, in time order, on and off do not alternate and end with off. */
export function listUnpairedNotes(messages: MidiMessage[]) {
  const heldNotes = new Set<string>();
  const faults: string[] = [];
  for (const { status, channel, data1 } of messages.toSorted((a, b) => a.timestamp - b.timestamp)) {
    const note = `${channel}:${data1}`;
    if (status === NOTE_ON && heldNotes.has(note)) faults.push(note);
    if (status === NOTE_ON) heldNotes.add(note);
    if (status === NOTE_OFF && !heldNotes.delete(note)) faults.push(note);
  }
  return [...faults, ...heldNotes];
}
