import type { Rhythm } from '../../music/rhythm';
import { getOrderedParts } from '../../music/song';
import type { PlanInputs } from '../../playback/barHits';
import type { Player } from '../../playback/player';
import { listSounds } from '../../playback/rhythmSounds';
import { selectSoundModuleSounds } from '../midi/soundModuleSelectors';
import { PAD_INDICES, selectPadRhythm } from '../pads/padSelectors';
import { selectInstrumentMix, selectPracticeOptions } from '../practice/practiceSelectors';
import { selectPlayableRhythm } from '../rhythms/rhythmSelectors';
import type { AppStore, RootState } from '../rootReducer';
import { watchValues } from '../watchValues';
import { createRepertoire, selectTransportRhythm, selectTransportSong } from './transportSelectors';

export function createPlanInputs(state: RootState, seed: number): PlanInputs {
  return {
    repertoire: createRepertoire(state),
    settings: state.records.settings,
    mix: selectInstrumentMix(state),
    practice: selectPracticeOptions(state),
    seed,
  };
}

/** Pushes state changes to the player. */
export function syncPlayerWithStore(player: Player, store: AppStore, seed: number): void {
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
  watchValues(
    store,
    ({ records }) => [records.settings.extraLatencyMs],
    ({ records }) => player.setExtraLatency(records.settings.extraLatencyMs),
  );
  watchValues(store, listPreloadDependencies, (state) =>
    player.preloadSounds(
      [...listSounds(listActiveRhythms(state)), ...selectSoundModuleSounds(state)],
      listSounds(listStandbyRhythms(state)),
    ),
  );
}

function listPlanDependencies(state: RootState): unknown[] {
  const { records, editor, transfer } = state;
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
    transfer.preview,
    selectInstrumentMix(state),
    selectPracticeOptions(state),
  ];
}

function listPreloadDependencies(state: RootState): unknown[] {
  return [
    selectPracticeOptions(state),
    selectSoundModuleSounds(state),
    ...listActiveRhythms(state),
    ...listStandbyRhythms(state),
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
