import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MidiAction, MidiTrigger } from '../../midi/controlMap';
import type { MidiDevice, MidiOpenResult } from '../../ports/midiPort';

/** The last note, program or controller that an enabled input sent. */
export interface MidiActivity {
  channel: number;
  trigger: MidiTrigger;
  timestamp: number;
}

interface MidiState {
  access: 'closed' | 'opening' | MidiOpenResult;
  hasPairingScreen: boolean;
  /** Names are unique for each direction. */
  devices: MidiDevice[];
  /** The inputs that have sent a channel message since launch. */
  usedInputIds: string[];
  activity: MidiActivity | null;
  /** The action that the next note, program or controller is assigned to. */
  learningAction: MidiAction | null;
}

const initialState: MidiState = {
  access: 'closed',
  hasPairingScreen: false,
  devices: [],
  usedInputIds: [],
  activity: null,
  learningAction: null,
};

export const midiSlice = createSlice({
  name: 'midi',
  initialState,
  reducers: {
    midiOpenRequested(state) {
      state.access = 'opening';
    },
    midiOpenFinished: (
      state,
      { payload }: PayloadAction<Pick<MidiState, 'access' | 'hasPairingScreen'>>,
    ) => ({ ...state, ...payload }),
    midiDevicesChanged(state, { payload }: PayloadAction<MidiDevice[]>) {
      state.devices = numberRepeatedNames(payload);
    },
    midiInputUsed(state, { payload }: PayloadAction<string>) {
      state.usedInputIds.push(payload);
    },
    midiActivitySeen(state, { payload }: PayloadAction<MidiActivity>) {
      state.activity = payload;
    },
    learningActionSet(state, { payload }: PayloadAction<MidiAction | null>) {
      state.learningAction = payload;
    },
  },
});

export const {
  midiOpenRequested,
  midiOpenFinished,
  midiDevicesChanged,
  midiInputUsed,
  midiActivitySeen,
  learningActionSet,
} = midiSlice.actions;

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
