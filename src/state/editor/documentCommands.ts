import { nanoid } from '@reduxjs/toolkit';
import { addInstrumentRow } from '../../library/randomizers/instrumentRows';
import type { Rhythm } from '../../music/rhythm';
import { createCopyName } from '../copyName';
import { selectPlayableRhythm, selectUserRhythms } from '../rhythms/rhythmSelectors';
import { selectSoundSetSoundIds } from '../midi/soundModuleSelectors';
import type { Command } from '../rootReducer';
import { recordsChanged } from '../storage/recordsSlice';
import { applyRhythmTempo, stopPlayback } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { playTabSet } from '../transport/transportSlice';
import { selectStoredDrafts } from './editorSelectors';
import { documentClosed, documentOpened, documentSaved } from './editorSlice';

/** Opens an empty rhythm with the rows of the sound set. Nothing is stored before the first edit. */
export function editNewRhythm(provisionalName: string): Command {
  return (dispatch, getState) => {
    const emptyRhythm: Rhythm = {
      ...createUserFields(provisionalName),
      timeSig: '4/4',
      stepsPerBar: 16,
      tracks: [],
      fills: [],
      intro: null,
      ending: null,
      tempo: getState().records.settings.bpm,
    };
    const rhythm = selectSoundSetSoundIds(getState()).reduce(addInstrumentRow, emptyRhythm);
    dispatch(openDocument(rhythm, rhythm));
  };
}

/**
 * Opens a user rhythm, with its stored draft if it has one. A built-in rhythm is read-only, so it
 * is first copied into the User bank.
 */
export function editRhythm(rhythm: Rhythm): Command {
  return (dispatch, getState) => {
    if (rhythm.builtIn) return dispatch(editCopy(rhythm));
    const { drafts, rhythms } = getState().records;
    const savedRhythm = rhythms[rhythm.id] ?? null;
    dispatch(openDocument(drafts[rhythm.id] ?? savedRhythm ?? rhythm, savedRhythm));
  };
}

/** Saves a copy of `rhythm` in the User bank and opens it. */
export function editCopy(rhythm: Rhythm): Command {
  return (dispatch, getState) => {
    const name = createCopyName(rhythm.name, selectUserRhythms(getState()));
    const copy = { ...rhythm, ...createUserFields(name) };
    dispatch(recordsChanged([{ collection: 'rhythms', id: copy.id, value: copy }]));
    dispatch(openDocument(copy, copy));
  };
}

/** Opens the latest edit that a crash or a reload interrupted, unless a rhythm is open. */
export function restoreLatestDraft(): Command {
  return (dispatch, getState) => {
    const [draft] = selectStoredDrafts(getState());
    if (draft && !getState().editor.document) dispatch(editRhythm(draft));
  };
}

/** `name` must satisfy `nameSchema`. The rhythm stays open. */
export function saveDocument(name: string): Command {
  return (dispatch, getState) => {
    const { editor, records } = getState();
    if (!editor.document) return;
    const { rhythm } = editor.document;
    const { id } = rhythm;
    // The star may have changed on another tab since the rhythm was opened.
    const favourite = records.rhythms[id]?.favourite ?? false;
    const value = { ...rhythm, name, favourite, updatedAt: new Date().toISOString() };
    dispatch(
      recordsChanged([
        { collection: 'rhythms', id, value },
        { collection: 'drafts', id, value: null },
      ]),
    );
    dispatch(documentSaved(name));
  };
}

/** Closes the open rhythm and discards its unsaved changes. */
export function closeDocument(): Command {
  return (dispatch, getState) => {
    const { editor, records } = getState();
    if (editor.draft && records.drafts[editor.draft.id]) {
      dispatch(recordsChanged([{ collection: 'drafts', id: editor.draft.id, value: null }]));
    }
    dispatch(documentClosed());
    dispatch(stopMissingRhythm());
  };
}

/** Deletes the open rhythm. Parts and pads keep its id and show "Missing rhythm". */
export function deleteDocument(): Command {
  return (dispatch, getState) => {
    const { draft } = getState().editor;
    if (!draft) return;
    dispatch(recordsChanged([{ collection: 'rhythms', id: draft.id, value: null }]));
    dispatch(closeDocument());
  };
}

function openDocument(rhythm: Rhythm, baseline: Rhythm | null): Command {
  return (dispatch, getState) => {
    dispatch(documentOpened({ rhythm, baseline }));
    dispatch(playTabSet('editor'));
    dispatch(stopMissingRhythm());
    if (!selectIsPlaying(getState())) dispatch(applyRhythmTempo(rhythm));
  };
}

/** Stops a rhythm that no longer exists, unless a song or a queued rhythm continues the music. */
function stopMissingRhythm(): Command {
  return (dispatch, getState) => {
    const { playingCue, queuedCue, song } = getState().transport.status;
    if (!playingCue || queuedCue || song) return;
    if (!selectPlayableRhythm(getState(), playingCue.rhythmId)) dispatch(stopPlayback());
  };
}

export function createUserFields(
  name: string,
): Pick<Rhythm, 'id' | 'name' | 'bankId' | 'builtIn' | 'favourite' | 'updatedAt'> {
  const updatedAt = new Date().toISOString();
  return { id: nanoid(), name, bankId: 'user', builtIn: false, favourite: false, updatedAt };
}
