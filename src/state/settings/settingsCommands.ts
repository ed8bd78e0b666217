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

/** Takes the tempo of a rhythm or song, unless it is locked or an external clock sets it. */
export function suggestTempo(bpm: number): Command {
  return (dispatch, getState) => {
    const { records, transport } = getState();
    if (!records.settings.tempoLock && !transport.status.isFollowing) dispatch(changeTempo(bpm));
  };
}

export function adjustTempo(deltaBpm: number): Command {
  return (dispatch, getState) => dispatch(changeTempo(getState().records.settings.bpm + deltaBpm));
}

export function setLinkEnabled(isEnabled: boolean): Command {
  return (dispatch, getState) => {
    const isFollowingMidiClock = getState().records.settings.midiClock === 'follow';
    if (isEnabled && isFollowingMidiClock) dispatch(changeSetting('midiClock', 'off'));
    dispatch(changeSetting('syncOn', isEnabled));
  };
}

export function setMidiClockMode(mode: Settings['midiClock']): Command {
  return (dispatch) => {
    if (mode === 'follow') dispatch(changeSetting('syncOn', false));
    dispatch(changeSetting('midiClock', mode));
  };
}
