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

/**
 * A connection alone does not count: phones also list the idle ports of other apps. Nor does the
 * app's own input, which never disconnects.
 */
export function selectHasControllerInUse(state: RootState): boolean {
  return selectEnabledDevices(state).some(
    ({ id, isVirtual }) => !isVirtual && state.midi.usedInputIds.includes(id),
  );
}
