import { createSelector } from '@reduxjs/toolkit';
import type { MidiDevice } from '../../ports/midiPort';
import type { RootState } from '../rootReducer';
import { createSettingSelector } from '../settings/settingsSelectors';

/** Ids change when a device is plugged in again, so it is remembered by name. */
export function getDeviceKey({ direction, name }: MidiDevice): string {
  return `${direction}/${name}`;
}

export const selectEnabledDevices = createSelector(
  [(state: RootState) => state.midi.devices, createSettingSelector('disabledMidiDevices')],
  (devices, disabledKeys) =>
    devices.filter((device) => !disabledKeys.includes(getDeviceKey(device))),
);

export const selectEnabledOutputs = createSelector([selectEnabledDevices], (devices) =>
  devices.filter(({ direction }) => direction === 'output'),
);
