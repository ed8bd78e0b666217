import type { Rhythm } from '../../music/rhythm';
import type { Song } from '../../music/song';
import type { Repertoire, RhythmCue } from '../../music/transport/bar';
import { getFirstBar, type StartRequest } from '../../music/transport/start';
import { selectCurrentPadIndex, selectPadRhythm } from '../pads/padSelectors';
import { selectCurrentRhythm, selectPlayableRhythm } from '../rhythms/rhythmSelectors';
import type { RootState } from '../rootReducer';

/** True from the press of Play, including any wait for samples. An audition does not count. */
export function selectIsPlaying({ transport: { status } }: RootState): boolean {
  return status.state !== 'stopped' || status.isStarting;
}

export function createRepertoire(state: RootState): Repertoire {
  return {
    findRhythm: (rhythmId) => selectPlayableRhythm(state, rhythmId),
    findSong: (songId) => selectPlayableSong(state, songId),
  };
}

/** What Play starts: the selection of `playTab`, or else the current rhythm. */
export function createStartRequest(state: RootState, withIntro: boolean): StartRequest {
  const song = selectSongToStart(state);
  if (song) return { type: 'song', songId: song.id, withIntro };
  return { type: 'rhythm', cue: createStartCue(state), section: withIntro ? 'intro' : 'groove' };
}

/** What is playing or queued, from its beginning. While stopped, what Play starts. */
export function createRestartRequest(state: RootState): StartRequest {
  const { playingCue, queuedCue, song } = state.transport.status;
  if (song && !queuedCue) return { type: 'song', songId: song.songId };
  const cue = queuedCue ?? playingCue;
  return cue ? { type: 'rhythm', cue, section: 'groove' } : createStartRequest(state, false);
}

/** The song that is playing or, while stopped, the one that Play would start. */
export function selectTransportSong(state: RootState): Song | undefined {
  const { playingCue, song } = state.transport.status;
  if (!playingCue) return selectSongToStart(state);
  return song ? selectPlayableSong(state, song.songId) : undefined;
}

/** The rhythm that is playing or, while stopped, the one that Play would start with. */
export function selectTransportRhythm(state: RootState): Rhythm | undefined {
  const { playingCue } = state.transport.status;
  if (playingCue) return selectPlayableRhythm(state, playingCue.rhythmId);
  return getFirstBar(createStartRequest(state, false), createRepertoire(state))?.rhythm;
}

/** The transport's rhythm or, for a song with nothing to play, the one chosen on the Grooves tab. */
export function selectShownRhythm(state: RootState): Rhythm {
  return selectTransportRhythm(state) ?? selectCurrentRhythm(state);
}

function selectPlayableSong({ records, transfer }: RootState, songId: string): Song | undefined {
  const previewSong = transfer.preview?.song;
  return previewSong?.id === songId ? previewSong : records.songs[songId];
}

function selectSongToStart({ transport, records }: RootState): Song | undefined {
  const { playTab, selectedSongId } = transport;
  return playTab === 'songs' && selectedSongId ? records.songs[selectedSongId] : undefined;
}

function createStartCue(state: RootState): RhythmCue {
  const { playTab } = state.transport;
  const { draft } = state.editor;
  if (playTab === 'editor' && draft) return { rhythmId: draft.id, padIndex: null };

  const padIndex = playTab === 'pads' ? selectCurrentPadIndex(state) : undefined;
  if (padIndex !== undefined) {
    const rhythm = selectPadRhythm(state, padIndex);
    if (rhythm) return { rhythmId: rhythm.id, padIndex };
  }
  return { rhythmId: selectCurrentRhythm(state).id, padIndex: null };
}
