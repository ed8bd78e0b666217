import type { Command } from '../rootReducer';
import { selectSyncMode } from '../settings/settingsSelectors';
import { networkAccessChanged } from './linkSlice';

export function requestNetworkAccess(): Command<Promise<void>> {
  return updateNetworkAccess('requestAccess');
}

export function checkNetworkAccess(): Command<Promise<void>> {
  return updateNetworkAccess('checkAccess');
}

export function openNetworkSettings(): Command {
  return (_dispatch, _getState, { services }) => services.link?.permission.openSystemSettings();
}

/** Does nothing unless the user has switched Link on, so that no prompt appears unasked. */
function updateNetworkAccess(method: 'requestAccess' | 'checkAccess'): Command<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isLinkSelected = (): boolean => selectSyncMode(getState()) === 'link';
    if (!services.link || !isLinkSelected()) return;
    const hasAccess = await services.link.permission[method]();
    if (isLinkSelected()) dispatch(networkAccessChanged(hasAccess ? 'granted' : 'denied'));
  };
}
