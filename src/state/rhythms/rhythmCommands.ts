import type { Rhythm } from '../../music/rhythm';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';
import { recordsChanged } from '../storage/recordsSlice';
import { applyRhythmTempo, auditionRhythm, switchRhythm } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { playTabSet } from '../transport/transportSlice';
import { selectIsFavourite } from './rhythmSelectors';

/** Makes the rhythm current and, while stopped, auditions one bar. */
export function pickRhythm(rhythm: Rhythm): Command {
  return (dispatch) => {
    dispatch(setCurrentRhythm(rhythm));
    dispatch(auditionRhythm(rhythm.id));
  };
}

/** While playing, switches at the next bar line. */
export function setCurrentRhythm(rhythm: Rhythm): Command {
  return (dispatch, getState) => {
    dispatch(changeSetting('rhythmId', rhythm.id));
    dispatch(playTabSet('grooves'));
    if (selectIsPlaying(getState())) {
      dispatch(switchRhythm({ rhythmId: rhythm.id, padIndex: null }));
    } else {
      dispatch(applyRhythmTempo(rhythm));
    }
  };
}

export function toggleFavourite(rhythm: Rhythm): Command {
  return (dispatch, getState) => {
    const favourite = !selectIsFavourite(getState(), rhythm);
    dispatch(
      recordsChanged([
        rhythm.builtIn
          ? { collection: 'stars', id: rhythm.id, value: favourite ? true : null }
          : { collection: 'rhythms', id: rhythm.id, value: { ...rhythm, favourite } },
      ]),
    );
  };
}
