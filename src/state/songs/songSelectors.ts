import { createSelector } from '@reduxjs/toolkit';
import type { Rhythm } from '../../music/rhythm';
import { getOrderedParts, type Song } from '../../music/song';
import { chooseTempo } from '../../music/tempo';
import type { RootState } from '../rootReducer';

export function selectSong(state: RootState, songId: string | null): Song | undefined {
  return songId === null ? undefined : state.records.songs[songId];
}

/** The song that Play starts on the Songs tab. */
export function selectCurrentSong(state: RootState): Song | undefined {
  return selectSong(state, state.transport.selectedSongId);
}

/** Two browser tabs can assign the same `order`. The id keeps such songs in a stable sequence. */
export const selectOrderedSongs = createSelector(
  [(state: RootState) => state.records.songs],
  (songs) => Object.values(songs).sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),
);

export const selectOrderedSongIds = createSelector([selectOrderedSongs], (songs) =>
  songs.map(({ id }) => id),
);

/** Returns a new array each time. */
export function selectOrderedPartIds(state: RootState, songId: string): string[] {
  const song = selectSong(state, songId);
  return song ? getOrderedParts(song).map(({ id }) => id) : [];
}

/** Returns undefined unless the song with `songId` is playing. */
export function selectPlayingPartId(state: RootState, songId: string): string | undefined {
  const { song } = state.transport.status;
  return song?.songId === songId ? song.partId : undefined;
}

/** The song's BPM. For a new song, it is the BPM that a first part with `rhythm` would give it. */
export function selectSongTempo(state: RootState, song: Song, rhythm?: Rhythm): number {
  if (song.tempo !== undefined) return song.tempo;
  const { bpm, tempoLock } = state.records.settings;
  return rhythm && song.parts.length === 0 && !tempoLock ? chooseTempo(rhythm, bpm) : bpm;
}
