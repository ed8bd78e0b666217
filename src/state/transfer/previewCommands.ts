import type { Command } from '../rootReducer';
import { playSong, startPlayback, stopPlayback } from '../transport/transportCommands';
import { previewSet, type Preview } from './transferSlice';

/** Plays the preview's song or, without one, loops its first rhythm. */
export function playPreview(preview: Preview): Command {
  return (dispatch) => {
    dispatch(previewSet(preview));
    const [rhythmId] = Object.keys(preview.rhythms);
    if (preview.song) dispatch(playSong(preview.song.id));
    else if (rhythmId !== undefined)
      dispatch(
        startPlayback({ type: 'rhythm', cue: { rhythmId, padIndex: null }, section: 'groove' }),
      );
  };
}

/** Stops playback only if the preview has been started. */
export function stopPreview(): Command {
  return (dispatch, getState) => {
    if (!getState().transfer.preview) return;
    dispatch(stopPlayback());
    dispatch(previewSet(null));
  };
}
