import type { Command, RootState } from '../rootReducer';
import { playSong, startPlayback, stopPlayback } from '../transport/transportCommands';
import { previewSet, type Preview } from './transferSlice';

/** False once other music has taken over, as a MIDI controller can make it do. */
export function selectIsPreviewPlaying({ transfer: { preview }, transport }: RootState): boolean {
  const { isStarting, playingCue, queuedCue, song } = transport.status;
  if (!preview || queuedCue) return false;
  if (song) return song.songId === preview.song?.id;
  return playingCue ? playingCue.rhythmId in preview.rhythms : isStarting;
}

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

/** Other music keeps playing. */
export function stopPreview(): Command {
  return (dispatch, getState) => {
    if (!getState().transfer.preview) return;
    if (selectIsPreviewPlaying(getState())) dispatch(stopPlayback());
    dispatch(previewSet(null));
  };
}
