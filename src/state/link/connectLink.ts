import { LinkTempoSource } from '../../playback/linkTempoSource';
import type { AppStore, CommandDependencies } from '../rootReducer';
import { selectSyncMode } from '../settings/settingsSelectors';
import { watchValues } from '../watchValues';
import { checkNetworkAccess, requestNetworkAccess } from './linkCommands';
import { selectLinkStatus } from './linkSelectors';
import { linkSupportFound, networkAccessChanged, peerCountChanged } from './linkSlice';

/** Runs the Link session while the user has it switched on and the system allows it. */
export function connectLink(store: AppStore, { player, services }: CommandDependencies): void {
  const { link, ticker } = services;
  if (!link) return;
  const source = new LinkTempoSource(link, ticker);
  store.dispatch(linkSupportFound());

  link.addTempoListener(() => player.followTempoSource());
  link.addPeerCountListener((peerCount) => {
    player.followTempoSource();
    store.dispatch(peerCountChanged(peerCount));
  });
  link.permission.addForegroundListener(() => void store.dispatch(checkNetworkAccess()));

  watchValues(
    store,
    (state) => [selectLinkStatus(state) === 'on'],
    (state) => {
      const isOn = selectLinkStatus(state) === 'on';
      if (isOn) {
        // Before enabling, so that the app's tempo and bar line cannot reach an existing session.
        source.setTempo(state.records.settings.bpm);
        player.setTempoSource(source);
      } else {
        player.removeTempoSource(source);
      }
      link.setEnabled(isOn);
    },
  );
  watchValues(
    store,
    (state) => [selectSyncMode(state)],
    () => {
      store.dispatch(networkAccessChanged('unknown'));
      void store.dispatch(requestNetworkAccess());
    },
  );
}
