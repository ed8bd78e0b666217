import { DEFAULT_MIX_STRIP, type MixStrip } from '../../playback/instrumentMix';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';

export function changeMixStrip(stripId: string, changes: Partial<MixStrip>): Command {
  return (dispatch, getState) => {
    const { mixStrips } = getState().records.settings;
    const strip = { ...DEFAULT_MIX_STRIP, ...mixStrips[stripId], ...changes };
    dispatch(changeSetting('mixStrips', { ...mixStrips, [stripId]: strip }));
  };
}

export function setStripSolo(stripId: string, isSolo: boolean): Command {
  return (dispatch, getState) => {
    const otherIds = getState().records.settings.soloStripIds.filter((id) => id !== stripId);
    dispatch(changeSetting('soloStripIds', isSolo ? [...otherIds, stripId] : otherIds));
  };
}

export function resetMix(): Command {
  return (dispatch) => {
    dispatch(changeSetting('mixStrips', {}));
    dispatch(changeSetting('soloStripIds', []));
  };
}
