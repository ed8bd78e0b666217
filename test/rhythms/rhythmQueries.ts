import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { findSound, resolveStroke } from '../../src/library/sounds/catalog';
import { REST, type Rhythm, type Track } from '../../src/music/rhythm';

/** Returns the ids of the rhythms that fail `isValid`, so that a failed test names them. */
export function listInvalidIds(isValid: (rhythm: Rhythm) => boolean, rhythms = BUILT_IN_RHYTHMS) {
  return rhythms.filter((rhythm) => !isValid(rhythm)).map((rhythm) => rhythm.id);
}

/** Returns the rows that are not empty in the groove. */
export function listActiveRows(rhythm: Rhythm) {
  return rhythm.tracks.filter(hasHits);
}

export function hasHits(track: Track) {
  return track.steps.some((velocity) => velocity !== REST);
}

export function getInstrumentType(track: Track) {
  return findSound(track.soundId)!.instrument;
}

export function getStroke(track: Track, stepIndex: number) {
  return resolveStroke(track.soundId, track.strokes?.[stepIndex] ?? null)!.stroke;
}
