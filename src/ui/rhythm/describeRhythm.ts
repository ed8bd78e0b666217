import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';

/** For example "Baião · 4/4 · 100". */
export function describeRhythm(rhythm: Rhythm): string {
  return [findStyle(rhythm.style)?.name, rhythm.timeSig, rhythm.tempo].filter(Boolean).join(' · ');
}
