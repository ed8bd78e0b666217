import type { AudioOutput } from '../../ports/audioOutput';
import type { AudioRouting, AudioRoutingStatus } from '../../ports/audioRouting';
import type { PlaybackSession } from '../../ports/playbackSession';
import { selectHasControllerInUse } from '../midi/midiSelectors';
import type { AppStore, CommandDependencies, RootState } from '../rootReducer';
import { stopPlayback } from '../transport/transportCommands';
import { selectIsPlaying } from '../transport/transportSelectors';
import { watchValues } from '../watchValues';
import { routingStatusChanged } from './audioRoutingSlice';

export function connectAudioServices(store: AppStore, { services }: CommandDependencies): void {
  const { audio, audioRouting, playbackSession } = services;
  if (audioRouting) connectAudioRouting(store, audioRouting);
  else store.dispatch(routingStatusChanged(createDeviceOnlyStatus(audio)));
  if (playbackSession) connectPlaybackSession(store, playbackSession);
}

function connectAudioRouting(store: AppStore, routing: AudioRouting): void {
  store.dispatch(routingStatusChanged(routing.getStatus()));
  routing.addStatusListener((status) => store.dispatch(routingStatusChanged(status)));
  watchValues(
    store,
    ({ records }) => [records.settings.bufferFrames],
    ({ records }) => routing.setPreferredBufferFrames(records.settings.bufferFrames),
  );
}

function connectPlaybackSession(store: AppStore, session: PlaybackSession): void {
  session.addStopListener?.(() => store.dispatch(stopPlayback()));
  watchValues(
    store,
    (state) => [selectIsPlaying(state)],
    (state) => session.setScreenAwake(selectIsPlaying(state)),
  );
  watchValues(
    store,
    (state) => [selectNeedsBackgroundAudio(state)],
    (state) => session.setBackgroundAudioEnabled?.(selectNeedsBackgroundAudio(state)),
  );
}

function selectNeedsBackgroundAudio(state: RootState): boolean {
  return (
    selectIsPlaying(state) ||
    state.records.settings.soundModuleOn ||
    // A suspended app receives no MIDI, so a pedal could not start the next song.
    selectHasControllerInUse(state) ||
    state.audioRouting.status?.isInHostSession === true
  );
}

function createDeviceOnlyStatus({ context, limits }: AudioOutput): AudioRoutingStatus {
  const { sampleRate } = context;
  return {
    offeredProtocol: null,
    connectedProtocol: null,
    isInHostSession: false,
    buffer: { frameCount: Math.round(limits.minLeadSeconds * sampleRate), sampleRate },
    canSetBufferSize: false,
  };
}
