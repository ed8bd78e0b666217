import type { RootState } from '../rootReducer';
import { selectSyncMode } from '../settings/settingsSelectors';

export type LinkStatus = 'unsupported' | 'off' | 'starting' | 'denied' | 'on';

const STATUS_BY_ACCESS = { unknown: 'starting', denied: 'denied', granted: 'on' } as const;

export function selectLinkStatus(state: RootState): LinkStatus {
  if (!state.link.isSupported) return 'unsupported';
  return selectSyncMode(state) === 'link' ? STATUS_BY_ACCESS[state.link.access] : 'off';
}

/** Link reports that its peers are gone only some time after it is disabled. */
export function selectPeerCount(state: RootState): number {
  return selectLinkStatus(state) === 'on' ? state.link.peerCount : 0;
}
