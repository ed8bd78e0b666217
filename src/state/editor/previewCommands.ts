import { resolveStroke } from '../../library/sounds/catalog';
import type { Command } from '../rootReducer';
import { auditionSound, requestEnding, switchRhythm } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { playTabSet } from '../transport/transportSlice';
import { barLoopingSet, selectionChanged } from './editorSlice';

/** Has no effect while playing, where a stroke out of time would disturb the music. */
export function auditionSelectedRow(stroke: string | null, stepVelocity?: number): Command {
  return (dispatch, getState) => {
    const { document } = getState().editor;
    const track = document?.rhythm.tracks[document.selection.rowIndex];
    const sound = track && resolveStroke(track.soundId, stroke);
    if (sound && !selectIsPlaying(getState())) dispatch(auditionSound(sound.id, stepVelocity));
  };
}

export function chooseRow(rowIndex: number): Command {
  return (dispatch) => {
    dispatch(selectionChanged({ rowIndex }));
    dispatch(auditionSelectedRow(null));
  };
}

export function chooseStroke(stroke: string): Command {
  return (dispatch) => {
    dispatch(selectionChanged({ stroke }));
    dispatch(auditionSelectedRow(stroke));
  };
}

/** Switches from whatever is playing to the open rhythm at the next bar line. */
export function switchToDraft(): Command {
  return (dispatch, getState) => {
    const { draft } = getState().editor;
    if (!draft) return;
    dispatch(playTabSet('editor'));
    dispatch(switchRhythm({ rhythmId: draft.id, padIndex: null }));
  };
}

/** Plays the selected fill or intro into the groove, or one bar of the groove into the ending. */
export function previewPattern(): Command<Promise<void>> {
  return async (dispatch, getState, { player }) => {
    const { document } = getState().editor;
    if (!document) return;
    const isEnding = document.selection.patternId === 'ending';
    const cue = { rhythmId: document.rhythm.id, padIndex: null };
    dispatch(barLoopingSet(false));
    await player.start({ type: 'rhythm', cue, section: isEnding ? 'groove' : 'intro' });
    if (isEnding) dispatch(requestEnding());
  };
}
