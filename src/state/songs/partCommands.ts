import { nanoid } from '@reduxjs/toolkit';
import type { Part, Song } from '../../music/song';
import { findPart, insertPart, type PartSettings } from '../../music/songEdits';
import { findPartIndex } from '../../music/transport/songOrder';
import { selectRhythm } from '../rhythms/rhythmSelectors';
import type { Command } from '../rootReducer';
import { auditionRhythm } from '../transport/transportCommands';
import { changeSong, suggestTempoIfStopped } from './songCommands';
import { selectSong, selectSongTempo } from './songSelectors';

/** Appends a part and returns its id. The first part also sets the tempo of a song without one. */
export function addPart(songId: string, settings: PartSettings): Command<string | undefined> {
  return (dispatch, getState) => {
    const state = getState();
    const song = selectSong(state, songId);
    if (!song) return undefined;
    const part = { ...settings, id: nanoid(), order: 0 };
    const tempo = selectSongTempo(state, song, selectRhythm(state, part.rhythmId));
    dispatch(changeSong(songId, { tempo, parts: insertPart(song, part, song.parts.length) }));
    return part.id;
  };
}

/** Replaces all settings, so an omitted `label` or `tempo` is removed. */
export function changePart(songId: string, partId: string, settings: PartSettings): Command {
  return editParts(songId, partId, (song, { id, order }) =>
    song.parts.map((part) => (part.id === id ? { ...settings, id, order } : part)),
  );
}

/** Inserts a copy after the original. */
export function duplicatePart(songId: string, partId: string): Command {
  return editParts(songId, partId, (song, part) =>
    insertPart(song, { ...part, id: nanoid() }, findPartIndex(song, partId) + 1),
  );
}

export function movePart(songId: string, partId: string, index: number): Command {
  return editParts(songId, partId, (song, part) => insertPart(song, part, index));
}

export function deletePart(songId: string, partId: string): Command {
  return editParts(songId, partId, (song) => song.parts.filter(({ id }) => id !== partId));
}

/** Plays one bar at `bpm`, or at the current tempo if that is locked. No effect while playing. */
export function auditionPart(rhythmId: string, bpm: number): Command {
  return (dispatch) => {
    dispatch(suggestTempoIfStopped(bpm));
    dispatch(auditionRhythm(rhythmId));
  };
}

/** Has no effect if the song or the part no longer exists. */
function editParts(
  songId: string,
  partId: string,
  getParts: (song: Song, part: Part) => Part[],
): Command {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    const part = song && findPart(song, partId);
    if (song && part) dispatch(changeSong(songId, { parts: getParts(song, part) }));
  };
}
