import { MidiClockSource } from '../../midi/clockSource';
import { getMessageTrigger } from '../../midi/controlMap';
import { EchoFilter } from '../../midi/echoFilter';
import type { MidiMessage } from '../../midi/message';
import type { MidiPortListener } from '../../ports/midiPort';
import type { AppStore, CommandDependencies, RootState } from '../rootReducer';
import { selectSyncMode } from '../settings/settingsSelectors';
import { joinTempoSource, stopPlayback } from '../transport/transportCommands';
import { watchValues } from '../watchValues';
import { connectMidiOut } from './connectMidiOut';
import { MidiReceiver } from './midiReceiver';
import { selectEnabledDevices } from './midiSelectors';
import {
  midiActivitySeen,
  midiDevicesChanged,
  midiInputUsed,
  midiOpenFinished,
  midiOpenRequested,
} from './midiSlice';

const ACTIVITY_INTERVAL_MS = 100;

export function connectMidi(store: AppStore, dependencies: CommandDependencies): void {
  const { player } = dependencies;
  const echoFilter = new EchoFilter();
  const receiver = new MidiReceiver(store, player);
  const getClockSource = connectClockSource(store, dependencies);
  connectMidiOut(store, dependencies, echoFilter);

  watchValues(
    store,
    ({ records }) => [records.settings.soundModuleOn],
    ({ records }) => {
      if (records.settings.soundModuleOn) player.notes.prepareForNotes();
    },
  );

  openPortOnDemand(store, dependencies, {
    onDevicesChange: (devices) => store.dispatch(midiDevicesChanged(devices)),
    onMessage(message, deviceId) {
      const isEnabled = selectEnabledDevices(store.getState()).some(({ id }) => id === deviceId);
      if (!isEnabled || echoFilter.isEcho(message)) return;
      if (message.channel === 0) return getClockSource()?.handleMessage(message, deviceId);
      receiver.handleMessage(message);
      reportActivity(store, message);
      reportInputUse(store, deviceId);
    },
  });
}

/** A browser's permission prompt waits until the user opens a screen that shows MIDI. */
function openPortOnDemand(
  store: AppStore,
  { services: { midi } }: CommandDependencies,
  listener: MidiPortListener,
): void {
  const openIfClosed = (): void => {
    if (store.getState().midi.access === 'closed') store.dispatch(midiOpenRequested());
  };
  watchValues(
    store,
    (state) => [state.midi.access],
    async (state) => {
      if (state.midi.access !== 'opening') return;
      const access = await midi.open(listener);
      store.dispatch(midiOpenFinished({ access, hasPairingScreen: !!midi.showBluetoothPairing }));
    },
  );
  watchValues(
    store,
    ({ transport }) => [transport.activeTab],
    ({ transport }) => {
      if (transport.activeTab === 'pads' || transport.activeTab === 'settings') openIfClosed();
    },
  );
  void midi.canOpenSilently().then((canOpen) => canOpen && openIfClosed());
}

/** Returns a function that gives the clock source while MIDI clock is followed, and otherwise null. */
function connectClockSource(
  store: AppStore,
  { player, services }: CommandDependencies,
): () => MidiClockSource | null {
  let clockSource: MidiClockSource | null = null;
  const isFollowed = (state: RootState): boolean => selectSyncMode(state) === 'midiClock';
  watchValues(
    store,
    (state) => [isFollowed(state)],
    (state) => {
      if (clockSource) player.removeTempoSource(clockSource);
      clockSource = null;
      if (!isFollowed(state)) return;
      clockSource = new MidiClockSource({
        getHostTimeMs: () => services.ticker.getHostTimeMs(),
        getCurrentBpm: () => store.getState().records.settings.bpm,
        onStart: () => store.dispatch(joinTempoSource()),
        onStop: () => store.dispatch(stopPlayback()),
      });
      player.setTempoSource(clockSource);
    },
  );
  return () => clockSource;
}

/** Only Settings shows activity, so elsewhere a message costs no dispatch. */
function reportActivity(store: AppStore, message: MidiMessage): void {
  const { midi, transport } = store.getState();
  const trigger = getMessageTrigger(message);
  const { channel, timestamp } = message;
  if (!trigger || transport.activeTab !== 'settings') return;
  if (midi.activity && timestamp - midi.activity.timestamp < ACTIVITY_INTERVAL_MS) return;
  store.dispatch(midiActivitySeen({ channel, trigger, timestamp }));
}

/** Sound-module mode has background audio anyway, and its notes must cause no dispatch. */
function reportInputUse(store: AppStore, deviceId: string): void {
  const { midi, records } = store.getState();
  if (records.settings.soundModuleOn || midi.usedInputIds.includes(deviceId)) return;
  store.dispatch(midiInputUsed(deviceId));
}
