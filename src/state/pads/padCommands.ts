import { selectBankRhythms } from '../rhythms/rhythmSelectors';
import type { Command } from '../rootReducer';
import type { BrowserBankId } from '../settings/settingsSchema';
import { recordsChanged, type RecordChange } from '../storage/recordsSlice';
import { applyRhythmTempo, switchRhythm } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { fillNextChangeSet, padSelected, playTabSet } from '../transport/transportSlice';
import { PAD_INDICES, selectPadRhythm } from './padSelectors';

/** Selects the pad and, while playing, switches to it. An empty pad leaves playback as it is. */
export function pressPad(padIndex: number): Command {
  return (dispatch, getState) => {
    const state = getState();
    const rhythm = selectPadRhythm(state, padIndex);
    dispatch(padSelected(padIndex));
    if (!rhythm) return;
    dispatch(playTabSet('pads'));
    if (!selectIsPlaying(state)) return dispatch(applyRhythmTempo(rhythm));

    const withFill = state.transport.fillNextChange || state.records.settings.fillEveryChange;
    dispatch(switchRhythm({ rhythmId: rhythm.id, padIndex }, withFill));
    if (getState().transport.status.queuedCue) dispatch(fillNextChangeSet(false));
  };
}

/** A null `rhythmId` empties the pad. Playback is not affected. */
export function assignPad(padIndex: number, rhythmId: string | null): Command {
  return (dispatch) => {
    dispatch(recordsChanged([createPadChange(padIndex, rhythmId)]));
  };
}

/** Assigns the bank's first rhythms in order. Pads beyond the bank's size keep their rhythms. */
export function assignPadsFromBank(bankId: BrowserBankId): Command {
  return (dispatch, getState) => {
    const rhythms = selectBankRhythms(getState(), bankId).slice(0, PAD_INDICES.length);
    dispatch(
      recordsChanged(rhythms.map((rhythm, padIndex) => createPadChange(padIndex, rhythm.id))),
    );
  };
}

function createPadChange(padIndex: number, rhythmId: string | null): RecordChange {
  return { collection: 'pads', id: String(padIndex), value: rhythmId };
}
