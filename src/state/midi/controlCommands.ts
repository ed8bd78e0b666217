import { SOUND_SETS } from '../../library/sounds/soundSets';
import { PAD_ACTIONS, type MidiAction, type ValueControl } from '../../midi/controlMap';
import { MAX_DATA_VALUE } from '../../midi/message';
import { pressPad } from '../pads/padCommands';
import { setCurrentRhythm } from '../rhythms/rhythmCommands';
import { selectBankRhythms } from '../rhythms/rhythmSelectors';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';
import { BROWSER_BANK_IDS, CURRENT_RHYTHM_SOUND_SET_ID } from '../settings/settingsSchema';
import { pickSong } from '../songs/songCommands';
import { selectCurrentSong, selectOrderedSongIds } from '../songs/songSelectors';
import {
  playSong,
  requestEnding,
  requestFill,
  startOrEnd,
  startWithIntro,
  togglePlayback,
} from '../transport/transportCommands';
import { fillNextChangeSet } from '../transport/transportSlice';

const CURRENT_RHYTHM_PROGRAM = 0;

export function performAction(action: MidiAction): Command {
  switch (action) {
    case 'playOrStop':
      return togglePlayback();
    case 'introOrEnd':
      return startOrEnd();
    case 'intro':
      return startWithIntro();
    case 'end':
      return requestEnding();
    case 'fill':
      return requestFill();
    case 'fillNextChange':
      return (dispatch) => void dispatch(fillNextChangeSet(true));
    case 'fillEveryChange':
      return toggleFillEveryChange();
    case 'previewSong':
      return previewSong();
    case 'nextSong':
      return pickNextSong();
    default:
      return pressPad(PAD_ACTIONS.indexOf(action));
  }
}

/** `value` is 0 to 127. */
export function setControlValue(control: ValueControl, value: number): Command {
  switch (control) {
    case 'volume':
      return changeSetting('masterVolume', value);
    case 'swing':
    case 'reverb':
      return changeSetting(control, Math.round((100 * value) / MAX_DATA_VALUE));
    case 'bank':
      return changeSetting('bankId', getClampedItem(BROWSER_BANK_IDS, value)!);
    case 'rhythm':
      return pickBankRhythm(value);
  }
}

/** A program without a sound set has no effect. */
export function pickSoundSet(program: number): Command {
  return (dispatch) => {
    const soundSetId =
      program === CURRENT_RHYTHM_PROGRAM
        ? CURRENT_RHYTHM_SOUND_SET_ID
        : SOUND_SETS.find(({ midiProgram }) => midiProgram === program)?.id;
    if (soundSetId) dispatch(changeSetting('soundSetId', soundSetId));
  };
}

function toggleFillEveryChange(): Command {
  return (dispatch, getState) =>
    dispatch(changeSetting('fillEveryChange', !getState().records.settings.fillEveryChange));
}

/** Without a selected song, it plays the first. */
function previewSong(): Command {
  return (dispatch, getState) => {
    const songId = selectCurrentSong(getState())?.id ?? selectOrderedSongIds(getState())[0];
    if (songId === undefined) return;
    dispatch(pickSong(songId));
    dispatch(playSong(songId));
  };
}

/** The first song follows the last. */
function pickNextSong(): Command {
  return (dispatch, getState) => {
    const songIds = selectOrderedSongIds(getState());
    const currentIndex = songIds.findIndex((id) => id === getState().transport.selectedSongId);
    const songId = songIds[(currentIndex + 1) % songIds.length];
    if (songId !== undefined) dispatch(pickSong(songId));
  };
}

/** Unlike a tap, it plays no audition, which would be heard on stage. */
function pickBankRhythm(index: number): Command {
  return (dispatch, getState) => {
    const state = getState();
    const rhythm = getClampedItem(selectBankRhythms(state, state.records.settings.bankId), index);
    if (rhythm) dispatch(setCurrentRhythm(rhythm));
  };
}

function getClampedItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[Math.min(index, items.length - 1)];
}
