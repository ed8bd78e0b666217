import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Unicode normalization is a native call on Hermes, too slow to repeat for each keystroke. */
const searchTextCache = new WeakMap<Rhythm, string>();

/** Returns the rhythms whose name or style contains every word of `query`, ignoring accents and case. */
export function searchRhythms(rhythms: Rhythm[], query: string): Rhythm[] {
  const words = normalizeText(query).split(/[\s-]+/);
  return rhythms.filter((rhythm) => words.every((word) => getSearchText(rhythm).includes(word)));
}

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

function getSearchText(rhythm: Rhythm): string {
  let text = searchTextCache.get(rhythm);
  if (text === undefined) {
    text = normalizeText(`${rhythm.name} ${findStyle(rhythm.style)?.name ?? ''}`);
    searchTextCache.set(rhythm, text);
  }
  return text;
}
