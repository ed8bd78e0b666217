import type { ErrorTags } from '../../ports/crashReporter';
import { closeDocument } from '../editor/documentCommands';
import type { Command } from '../rootReducer';
import { changeSetting } from '../settings/settingsCommands';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { transferSheetSet } from '../transfer/transferSlice';
import { songSelected } from '../transport/transportSlice';

export function reportError(error: unknown, source: ErrorTags['source']): Command {
  return (_dispatch, _getState, { services }) =>
    services.crashReporter?.reportError(error, { source });
}

/** Closes the sheets that a remount would open again: those of the store and of a share link. */
export function closePersistentSheets(): Command {
  return (dispatch, _getState, { services }) => {
    dispatch(transferSheetSet(null));
    services.shareLinks.dismissLink();
  };
}

/**
 * Deselects whatever a screen may be unable to render, and discards the editor's unsaved changes.
 * Playback continues, unless its rhythm has never been saved.
 */
export function resetSelections(): Command {
  return (dispatch) => {
    dispatch(closeDocument());
    dispatch(songSelected(null));
    for (const name of ['rhythmId', 'bankId', 'soundSetId'] as const) {
      dispatch(changeSetting(name, DEFAULT_SETTINGS[name]));
    }
  };
}
