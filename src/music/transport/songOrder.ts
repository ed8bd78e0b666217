import type { Rhythm } from '../rhythm';
import { getOrderedParts, type Part, type Song } from '../song';
import type { Bar, Repertoire, SongCursor } from './bar';

export interface PlayablePart {
  rhythm: Rhythm;
  song: SongCursor;
}

/** Finds the first part at or after `startIndex` whose rhythm exists. */
export function findPlayablePart(
  song: Song,
  startIndex: number,
  repertoire: Repertoire,
): PlayablePart | null {
  for (const [partIndex, part] of getOrderedParts(song).entries()) {
    if (partIndex < startIndex) continue;
    const rhythm = repertoire.findRhythm(part.rhythmId);
    if (rhythm) return { rhythm, song: createCursor(song, part, partIndex) };
  }
  return null;
}

export function findNextPart(cursor: SongCursor, repertoire: Repertoire): PlayablePart | null {
  const song = repertoire.findSong(cursor.songId);
  if (!song) return null;
  const partIndex = findPartIndex(song, cursor.part.id);
  // When the current part was deleted, its successor now has its index.
  return findPlayablePart(song, partIndex === -1 ? cursor.partIndex : partIndex + 1, repertoire);
}

/** Applies edits of the song to the cursor. A deleted part ends with the current bar. */
export function refreshCursor(cursor: SongCursor, repertoire: Repertoire): SongCursor {
  const song = repertoire.findSong(cursor.songId);
  const part = song?.parts.find(({ id }) => id === cursor.part.id);
  if (!song || !part) return { ...cursor, part: { ...cursor.part, bars: 1 }, isLooping: false };
  return { ...createCursor(song, part, findPartIndex(song, part.id)), isLooping: cursor.isLooping };
}

/** Returns null where the song's tempo stays the same, so that a manual tempo lasts until it changes. */
export function findTempoChange(previous: Bar | null, next: Bar): number | null {
  const tempo = next.song?.tempo ?? null;
  return tempo === previous?.song?.tempo ? null : tempo;
}

export function findPartIndex(song: Song, partId: string): number {
  return getOrderedParts(song).findIndex(({ id }) => id === partId);
}

function createCursor(song: Song, part: Part, partIndex: number): SongCursor {
  const tempo = part.tempo ?? song.tempo ?? null;
  return { songId: song.id, part, partIndex, tempo, isLooping: false };
}
