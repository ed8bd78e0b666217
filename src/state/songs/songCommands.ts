import { nanoid } from '@reduxjs/toolkit';
import { assert } from 'valibot';
import { songSchema } from '../../formats/songSchema';
import type { Song } from '../../music/song';
import { assignOrders } from '../../music/songOrdering';
import { findPlayablePart } from '../../music/transport/songOrder';
import { createCopyName } from '../copyName';
import type { Command } from '../rootReducer';
import { suggestTempo } from '../settings/settingsCommands';
import { recordsChanged } from '../storage/recordsSlice';
import { stopPlayback } from '../transport/transportCommands';
import { createRepertoire, selectIsPlaying } from '../transport/transportSelectors';
import { songSelected } from '../transport/transportSlice';
import {
  selectCurrentSong,
  selectOrderedSongs,
  selectPlayingPartId,
  selectSong,
} from './songSelectors';

export type SongChanges = Partial<
  Pick<Song, 'name' | 'parts' | 'tempo' | 'playsIntro' | 'playsEnding'>
>;

/** Selects the song for Play. Whatever is playing continues. */
export function pickSong(songId: string): Command {
  return (dispatch) => {
    dispatch(songSelected(songId));
    dispatch(applyStartTempo());
  };
}

/** Appends an empty song to the list and selects it. */
export function addSong(name: string): Command {
  return (dispatch, getState) =>
    dispatch(insertNewSong({ name, parts: [] }, selectOrderedSongs(getState()).length));
}

/** Inserts a copy after the original and selects it. */
export function duplicateSong(songId: string): Command {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (!song) return;
    const parts = song.parts.map((part) => ({ ...part, id: nanoid() }));
    const songs = selectOrderedSongs(getState());
    const name = createCopyName(song.name, songs);
    dispatch(insertNewSong({ ...song, name, parts }, songs.indexOf(song) + 1));
  };
}

export function changeSong(songId: string, changes: SongChanges): Command {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (!song) return;
    dispatch(saveSongs([{ ...song, ...changes, updatedAt: new Date().toISOString() }]));
    dispatch(applyStartTempo());
  };
}

export function moveSong(songId: string, index: number): Command {
  return (dispatch, getState) => {
    const song = selectSong(getState(), songId);
    if (song) dispatch(saveSongAtIndex(song, index));
  };
}

export function deleteSong(songId: string): Command {
  return (dispatch, getState) => {
    const state = getState();
    if (selectPlayingPartId(state, songId) !== undefined) dispatch(stopPlayback());
    if (state.transport.selectedSongId === songId) dispatch(songSelected(null));
    dispatch(recordsChanged([{ collection: 'songs', id: songId, value: null }]));
  };
}

export function suggestTempoIfStopped(bpm: number): Command {
  return (dispatch, getState) => {
    if (!selectIsPlaying(getState())) dispatch(suggestTempo(bpm));
  };
}

function insertNewSong(
  content: SongChanges & Pick<Song, 'name' | 'parts'>,
  index: number,
): Command {
  return (dispatch) => {
    const createdAt = new Date().toISOString();
    const song = { ...content, id: nanoid(), order: 0, createdAt, updatedAt: createdAt };
    dispatch(saveSongAtIndex(song, index));
    dispatch(pickSong(song.id));
  };
}

function saveSongAtIndex(song: Song, index: number): Command {
  return (dispatch, getState) =>
    dispatch(saveSongs(assignOrders(selectOrderedSongs(getState()), song, index)));
}

/** Throws for a song that fails `songSchema`, because the next launch would reject its record. */
function saveSongs(songs: Song[]): Command {
  return (dispatch) => {
    for (const song of songs) assert(songSchema, song);
    dispatch(
      recordsChanged(songs.map((song) => ({ collection: 'songs', id: song.id, value: song }))),
    );
  };
}

/** Makes the transport show the BPM at which the selected song starts. */
function applyStartTempo(): Command {
  return (dispatch, getState) => {
    const state = getState();
    const song = selectCurrentSong(state);
    const bpm = song && findPlayablePart(song, 0, createRepertoire(state))?.song.tempo;
    if (bpm) dispatch(suggestTempoIfStopped(bpm));
  };
}
