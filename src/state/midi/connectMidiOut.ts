import type { EchoFilter } from '../../midi/echoFilter';
import { CONTROL_CHANGE, type MidiMessage } from '../../midi/message';
import type { AppStore, CommandDependencies, RootState } from '../rootReducer';
import { watchValues } from '../watchValues';
import { getDeviceKey, selectEnabledOutputs } from './midiSelectors';

const ALL_NOTES_OFF_CONTROLLER = 123;

export function connectMidiOut(
  store: AppStore,
  { player, services }: CommandDependencies,
  echoFilter: EchoFilter,
): void {
  /** The channel of the last note sent to each output, by device key. */
  const noteChannels = new Map<string, number>();

  function sendMessages(messages: MidiMessage[]): void {
    const outputs = selectEnabledOutputs(store.getState());
    const noteChannel = messages.find(({ channel }) => channel !== 0)?.channel;
    if (outputs.length > 0) echoFilter.recordMessages(messages);
    for (const output of outputs) {
      services.midi.sendMessages(output.id, messages);
      if (noteChannel) noteChannels.set(getDeviceKey(output), noteChannel);
    }
  }

  watchValues(store, listOutputSettings, ({ records: { settings } }) => {
    const { midiOutOn, midiOutChannel: channel, noteMapId } = settings;
    const notes = midiOutOn ? { channel, noteMapId } : null;
    const sendsClock = settings.midiClock === 'send';
    player.setMidiOut(notes || sendsClock ? { notes, sendsClock, sendMessages } : null);
  });

  // A cable pulled between a note-on and its note-off leaves that note held in the instrument.
  let connectedKeys: string[] = [];
  watchValues(
    store,
    ({ midi }) => [midi.devices],
    ({ midi }) => {
      for (const device of midi.devices) {
        const channel = noteChannels.get(getDeviceKey(device));
        if (!channel || connectedKeys.includes(getDeviceKey(device))) continue;
        const timestamp = services.ticker.getHostTimeMs();
        services.midi.sendMessages(device.id, [
          { status: CONTROL_CHANGE, data1: ALL_NOTES_OFF_CONTROLLER, data2: 0, channel, timestamp },
        ]);
      }
      connectedKeys = midi.devices.map(getDeviceKey);
    },
  );
}

function listOutputSettings({ records: { settings } }: RootState): unknown[] {
  return [settings.midiOutOn, settings.midiOutChannel, settings.noteMapId, settings.midiClock];
}
