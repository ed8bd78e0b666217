import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { Player } from '../playback/player';
import type { Playhead } from '../playback/playhead';
import type { Services } from '../ports/services';
import { connectAudioServices } from './audio/connectAudioServices';
import { connectCrashReporter } from './crashReports/connectCrashReporter';
import { connectLink } from './link/connectLink';
import { connectMidi } from './midi/connectMidi';
import { noticeCleared, noticeRaised, type Notice } from './notices/noticesSlice';
import { connectOfflineCache } from './offline/connectOfflineCache';
import { rootReducer, type AppStore } from './rootReducer';
import { changeTempo } from './settings/settingsCommands';
import { loadRecords, type LoadResult } from './storage/loadRecords';
import { recordsChanged } from './storage/recordsSlice';
import { RecordWriter } from './storage/recordWriter';
import { reloadRecord } from './storage/storageCommands';
import { handleKey } from './transport/keyCommands';
import { createPlanInputs, syncPlayerWithStore } from './transport/playerSync';
import { statusChanged } from './transport/transportSlice';

/** Loads the stored records and connects the store to the player and the services. */
export function createAppStore(services: Services): { store: AppStore; playhead: Playhead } {
  const { storage } = services;
  const loadResult = loadRecords(storage);
  const initialState = rootReducer(
    { records: loadResult.records, notices: listLoadNotices(loadResult, storage.isPersistent) },
    { type: 'initialized' },
  );
  const seed = Math.floor(Math.random() * 2 ** 31);

  const player = new Player({
    output: services.audio,
    ticker: services.ticker,
    bpm: initialState.records.settings.bpm,
    levels: initialState.records.settings,
    inputs: createPlanInputs(initialState, seed),
    onStatusChange: ({ bpm, ...status }) => {
      store.dispatch(statusChanged(status));
      store.dispatch(changeTempo(bpm));
    },
    onAudioBlockedChange: (isBlocked) =>
      store.dispatch(
        isBlocked ? noticeRaised({ type: 'audioBlocked' }) : noticeCleared('audioBlocked'),
      ),
    onError: (error) => store.dispatch(noticeRaised(error)),
  });

  const recordWriter = new RecordWriter(storage, (hasFailed) =>
    store.dispatch(hasFailed ? noticeRaised({ type: 'saveFailed' }) : noticeCleared('saveFailed')),
  );
  const writeRecords: Middleware = () => (next) => (action) => {
    const result = next(action);
    if (recordsChanged.match(action)) recordWriter.queueChanges(action.payload);
    return result;
  };

  const dependencies = { player, recordWriter, services };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: initialState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every stored rhythm on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(writeRecords),
  });

  connectCrashReporter(store, dependencies);
  syncPlayerWithStore(player, store, seed);
  connectAudioServices(store, dependencies);
  connectMidi(store, dependencies);
  connectLink(store, dependencies);
  connectOfflineCache(store, dependencies);
  storage.addExternalChangeListener?.((key) =>
    store.dispatch(reloadRecord(key, storage.getString(key))),
  );
  services.keyboard?.addKeyListener((key) => store.dispatch(handleKey(key)));
  return { store, playhead: player.playhead };
}

function listLoadNotices(
  { damagedCount, newerVersionCount }: LoadResult,
  isPersistent: boolean,
): Notice[] {
  const notices: Notice[] = [];
  if (!isPersistent) notices.push({ type: 'storageBlocked' });
  if (damagedCount > 0) notices.push({ type: 'damagedRecords', count: damagedCount });
  if (newerVersionCount > 0) notices.push({ type: 'newerRecords', count: newerVersionCount });
  return notices;
}
