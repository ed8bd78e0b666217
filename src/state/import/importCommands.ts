import { MAX_NAME_LENGTH } from '../../formats/fieldSchemas';
import type { ImportedGroove } from '../../formats/midiImport/convertBar';
import type { Rhythm } from '../../music/rhythm';
import { createCopyName, shortenName } from '../copyName';
import { createUserFields, editRhythm } from '../editor/documentCommands';
import { selectUserRhythms } from '../rhythms/rhythmSelectors';
import type { Command, RootState } from '../rootReducer';
import { recordsChanged } from '../storage/recordsSlice';
import { playPreview, selectIsPreviewPlaying, stopPreview } from '../transfer/previewCommands';
import { previewSet } from '../transfer/transferSlice';
import { applyRhythmTempo } from '../transport/transportCommands';

/** Stays the same while the choices change, so that the preview keeps playing. */
const PREVIEW_ID = 'midi-import-preview';

/** Returns the file name without its extension as a valid name, or `fallback` if none is left. */
export function getImportName(fileName: string, fallback: string): string {
  const baseName = fileName.normalize().replace(/\.[^.]*$/, '');
  return shortenName(baseName.trim(), MAX_NAME_LENGTH) || fallback;
}

export function createImportPreview(groove: ImportedGroove, name: string): Rhythm {
  return { ...createRhythm(groove, name), id: PREVIEW_ID };
}

export function selectIsImportPlaying(state: RootState): boolean {
  return selectIsPreviewPlaying(state) && state.transfer.preview?.rhythms[PREVIEW_ID] !== undefined;
}

export function playImportPreview(rhythm: Rhythm): Command {
  return (dispatch) => {
    dispatch(applyRhythmTempo(rhythm));
    dispatch(playPreview({ rhythms: { [rhythm.id]: rhythm }, song: null }));
  };
}

/** Has no effect unless the preview is playing. */
export function updateImportPreview(rhythm: Rhythm): Command {
  return (dispatch, getState) => {
    if (!selectIsImportPlaying(getState())) return;
    dispatch(applyRhythmTempo(rhythm));
    dispatch(previewSet({ rhythms: { [rhythm.id]: rhythm }, song: null }));
  };
}

/** Saves a new User rhythm and opens it in the editor. A `name` that is taken gets a number. */
export function saveImportedGroove(groove: ImportedGroove, name: string): Command {
  return (dispatch, getState) => {
    const siblings = selectUserRhythms(getState());
    const isTaken = siblings.some((sibling) => sibling.name === name);
    const rhythm = createRhythm(groove, isTaken ? createCopyName(name, siblings) : name);
    dispatch(stopPreview());
    dispatch(recordsChanged([{ collection: 'rhythms', id: rhythm.id, value: rhythm }]));
    dispatch(editRhythm(rhythm));
  };
}

function createRhythm(groove: ImportedGroove, name: string): Rhythm {
  return { ...groove, ...createUserFields(name), fills: [], intro: null, ending: null };
}
