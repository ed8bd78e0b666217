import { weakMapMemoize } from '@reduxjs/toolkit';
import { parse } from 'valibot';
import { rhythmSchema } from '../../formats/rhythmSchema';
import type { Rhythm } from '../../music/rhythm';
import { getOrderedParts, type Song } from '../../music/song';

/** Equal for rhythms that differ at most in id, name, star and modification time. */
export const getRhythmKey = weakMapMemoize((rhythm: Rhythm): string => {
  // Parsing puts the fields in the schema's order.
  const canonicalRhythm = parse(rhythmSchema, rhythm);
  return JSON.stringify({ ...canonicalRhythm, id: '', name: '', favourite: false, updatedAt: '' });
});

/** True if `rhythm` is the result of saving `draft`. The first save also changes the name. */
export function isDraftSaved(draft: Rhythm, rhythm: Rhythm | undefined): boolean {
  if (!rhythm || rhythm.updatedAt <= draft.updatedAt) return false;
  return getRhythmKey(rhythm) === getRhythmKey(draft);
}

/** Equal for songs that differ at most in ids, name, list position and timestamps. */
export function getSongKey(song: Song): string {
  const parts = getOrderedParts(song).map(
    ({ rhythmId, bars, jamLevel, fillEvery, label, tempo }) => [
      rhythmId,
      bars,
      jamLevel,
      fillEvery,
      label,
      tempo,
    ],
  );
  return JSON.stringify([song.tempo, song.playsIntro ?? false, song.playsEnding ?? false, parts]);
}
