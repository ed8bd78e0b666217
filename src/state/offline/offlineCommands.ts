import type { Command, RootState } from '../rootReducer';
import { flushRecords } from '../storage/storageCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { updateStepChanged } from './offlineSlice';

/** Why a restart must wait: it would stop the music, or lose changes that are only in memory. */
export function selectRestartBlocker(state: RootState): 'playing' | 'unsaved' | null {
  if (selectIsPlaying(state)) return 'playing';
  return state.notices.some(({ type }) => type === 'saveFailed') ? 'unsaved' : null;
}

export function applyUpdate(): Command<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(flushRecords());
    if (selectRestartBlocker(getState())) return;
    dispatch(updateStepChanged('activating'));
    const isActivated = await services.offlineCache?.activateUpdate();
    dispatch(flushRecords());
    dispatch(updateStepChanged(isActivated ? 'activated' : 'refused'));
  };
}

export function resumeOfflineDownload(): Command {
  return (_dispatch, _getState, { services }) => services.offlineCache?.resumeDownload();
}
