import type { Rhythm } from '../../music/rhythm';
import { getOrderedParts } from '../../music/song';
import type { PlanInputs } from '../../playback/barQueue';
import type { Player } from '../../playback/player';
import { PAD_INDICES, selectPadRhythm } from '../pads/padSelectors';
import { selectPlayableRhythm } from '../rhythms/rhythmSelectors';
import type { RootState } from '../rootReducer';
import { createRepertoire, selectTransportRhythm, selectTransportSong } from './transportSelectors';

interface ObservableStore {
  getState(): RootState;
  subscribe(listener: () => void): unknown;
}

export function createPlanInputs(state: RootState, seed: number): PlanInputs {
  return { repertoire: createRepertoire(state), settings: state.records.settings, seed };
}

/** Pushes state changes to the player during the dispatch, before any screen renders. */
export function syncPlayerWithStore(player: Player, store: ObservableStore, seed: number): void {
  watchValues(
    store,
    ({ records }) => [records.settings.bpm],
    ({ records }) => player.setTempo(records.settings.bpm),
  );
  watchValues(store, listPlanDependencies, (state) =>
    player.setInputs(createPlanInputs(state, seed)),
  );
  watchValues(
    store,
    ({ records }) => [records.settings.masterVolume, records.settings.reverb],
    ({ records }) => player.setLevels(records.settings),
  );

  const preloadRhythms = (state: RootState): void =>
    player.preloadRhythms(listActiveRhythms(state), listStandbyRhythms(state));
  watchValues(
    store,
    (state) => [...listActiveRhythms(state), ...listStandbyRhythms(state)],
    preloadRhythms,
  );
  preloadRhythms(store.getState());
}

function listPlanDependencies({ records, editor }: RootState): unknown[] {
  const { swing, feel, jamLevel, fillEvery, tripletFills } = records.settings;
  return [
    swing,
    feel,
    jamLevel,
    fillEvery,
    tripletFills,
    records.rhythms,
    records.songs,
    editor.draft,
  ];
}

function listActiveRhythms(state: RootState): Rhythm[] {
  const { queuedCue } = state.transport.status;
  const queuedRhythm = queuedCue ? selectPlayableRhythm(state, queuedCue.rhythmId) : undefined;
  return [selectTransportRhythm(state), queuedRhythm].filter((rhythm) => rhythm !== undefined);
}

function listStandbyRhythms(state: RootState): Rhythm[] {
  const song = selectTransportSong(state);
  const parts = song ? getOrderedParts(song) : [];
  return [
    ...parts.map((part) => selectPlayableRhythm(state, part.rhythmId)),
    ...PAD_INDICES.map((padIndex) => selectPadRhythm(state, padIndex)),
  ].filter((rhythm) => rhythm !== undefined);
}

/** Calls `onChange` whenever an element of `listValues(state)` changes. */
function watchValues(
  store: ObservableStore,
  listValues: (state: RootState) => unknown[],
  onChange: (state: RootState) => void,
): void {
  let previous = listValues(store.getState());
  store.subscribe(() => {
    const values = listValues(store.getState());
    const isUnchanged =
      values.length === previous.length &&
      values.every((value, index) => value === previous[index]);
    previous = values;
    if (!isUnchanged) onChange(store.getState());
  });
}
