import { areTriggersEqual, type MidiAction, type MidiTrigger } from '../../midi/controlMap';
import type { MidiDevice } from '../../ports/midiPort';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';
import { getDeviceKey } from './midiSelectors';
import { learningActionSet } from './midiSlice';

export function setDeviceEnabled(device: MidiDevice, isEnabled: boolean): Command {
  return (dispatch, getState) => {
    const key = getDeviceKey(device);
    const otherKeys = getState().records.settings.disabledMidiDevices.filter(
      (other) => other !== key,
    );
    dispatch(changeSetting('disabledMidiDevices', isEnabled ? otherKeys : [...otherKeys, key]));
  };
}

/** An action has at most one learned trigger, and a trigger at most one action. */
export function learnTrigger(action: MidiAction, trigger: MidiTrigger): Command {
  return (dispatch, getState) => {
    const otherBindings = getState().records.settings.learnedBindings.filter(
      (binding) => binding.action !== action && !areTriggersEqual(binding.trigger, trigger),
    );
    dispatch(changeSetting('learnedBindings', [...otherBindings, { action, trigger }]));
    dispatch(learningActionSet(null));
  };
}

export function forgetTrigger(action: MidiAction): Command {
  return (dispatch, getState) => {
    const { learnedBindings } = getState().records.settings;
    const otherBindings = learnedBindings.filter((binding) => binding.action !== action);
    dispatch(changeSetting('learnedBindings', otherBindings));
  };
}

export function showBluetoothPairing(): Command {
  return (_dispatch, _getState, { services }) => services.midi.showBluetoothPairing?.();
}
