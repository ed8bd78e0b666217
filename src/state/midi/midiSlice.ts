import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MidiAction, MidiTrigger } from '../../midi/controlMap';
import type { MidiDevice, MidiOpenResult } from '../../ports/midiPort';

/** The last message that an enabled input sent. */
export interface MidiActivity {
  deviceId: string;
  channel: number;
  /** Null for a message that cannot control the app, such as clock. */
  trigger: MidiTrigger | null;
  timestamp: number;
}

interface MidiState {
  access: 'closed' | 'opening' | MidiOpenResult;
  /** Names are unique for each direction. */
  devices: MidiDevice[];
  activity: MidiActivity | null;
  /** The action that the next note, program or controller is assigned to. */
  learningAction: MidiAction | null;
}

const initialState: MidiState = {
  access: 'closed',
  devices: [],
  activity: null,
  learningAction: null,
};

export const midiSlice = createSlice({
  name: 'midi',
  initialState,
  reducers: {
    midiAccessChanged(state, { payload }: PayloadAction<MidiState['access']>) {
      state.access = payload;
    },
    midiDevicesChanged(state, { payload }: PayloadAction<MidiDevice[]>) {
      state.devices = numberRepeatedNames(payload);
    },
    midiActivitySeen(state, { payload }: PayloadAction<MidiActivity>) {
      state.activity = payload;
    },
    learningActionSet(state, { payload }: PayloadAction<MidiAction | null>) {
      state.learningAction = payload;
    },
  },
});

export const { midiAccessChanged, midiDevicesChanged, midiActivitySeen, learningActionSet } =
  midiSlice.actions;

/** Devices are remembered by name, so two of one model need different names. */
function numberRepeatedNames(devices: MidiDevice[]): MidiDevice[] {
  return devices.map((device, index) => {
    const repeatCount = devices
      .slice(0, index)
      .filter(
        ({ name, direction }) => name === device.name && direction === device.direction,
      ).length;
    return repeatCount === 0 ? device : { ...device, name: `${device.name} (${repeatCount + 1})` };
  });
}
