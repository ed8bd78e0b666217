import { clampTempo } from '../../music/tempo';
import type { Command } from '../rootReducer';
import { recordsChanged } from '../storage/recordsSlice';
import type { Settings } from './settingsSchema';

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Command {
  return (dispatch, getState) => {
    if (getState().records.settings[name] === value) return;
    dispatch(recordsChanged([{ collection: 'settings', id: name, value }]));
  };
}

export function changeTempo(bpm: number): Command {
  return changeSetting('bpm', clampTempo(bpm));
}

export function adjustTempo(deltaBpm: number): Command {
  return (dispatch, getState) => dispatch(changeTempo(getState().records.settings.bpm + deltaBpm));
}
