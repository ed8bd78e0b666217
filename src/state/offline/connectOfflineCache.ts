import type { OfflineCache } from '../../ports/offlineCache';
import type { AppStore, CommandDependencies, RootState } from '../rootReducer';
import { selectIsPlaying } from '../transport/transportSelectors';
import { watchValues } from '../watchValues';
import { selectRestartBlocker } from './offlineCommands';
import { offlineStatusChanged } from './offlineSlice';

export function connectOfflineCache(store: AppStore, { services }: CommandDependencies): void {
  const { offlineCache } = services;
  if (!offlineCache) return;
  store.dispatch(offlineStatusChanged({ state: 'checking' }));
  offlineCache.start((change) => store.dispatch(offlineStatusChanged(change)));
  requestPersistenceAfterNewData(store, offlineCache);
  watchValues(
    store,
    (state) => [selectIsRestartDue(state)],
    (state) => {
      if (selectIsRestartDue(state)) offlineCache.restartApp();
    },
  );
}

/** Activation takes a second or more, and playback may have started in that time. */
function selectIsRestartDue(state: RootState): boolean {
  return state.offline.updateStep === 'activated' && selectRestartBlocker(state) === null;
}

/**
 * The request can open a prompt. So it is made at most once a launch, never during playback, and
 * only when there is new data to protect: a finished download, or a saved rhythm or song.
 */
function requestPersistenceAfterNewData(store: AppStore, offlineCache: OfflineCache): void {
  const initialRecords = store.getState().records;
  let hasDownloaded = false;

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const { status } = state.offline;
    if (status?.state === 'downloading') hasDownloaded = true;
    if (!status || status.state === 'unavailable' || status.isPersistent) return;

    const hasNewData =
      (hasDownloaded && status.state === 'ready') ||
      state.records.rhythms !== initialRecords.rhythms ||
      state.records.songs !== initialRecords.songs;
    if (!hasNewData || selectIsPlaying(state)) return;
    unsubscribe();
    offlineCache.requestPersistence();
  });
}
