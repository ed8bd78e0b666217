import { BUILT_IN_BANK_IDS } from '../../music/rhythm';
import type { Rhythm } from '../../music/rhythm';
import { buildRhythms } from './notation/buildRhythms';
import { STYLE_SOURCES } from './styleSources';
import type { Style } from './types';

export type { Style } from './types';

export const DEFAULT_RHYTHM_ID = 'batucada';

export const STYLES: Style[] = STYLE_SOURCES.map((source) => source.style);

const rhythms = STYLE_SOURCES.flatMap(({ style, notation }) => buildRhythms(style.id, notation));

/**
 * In display order: by bank, then by style, then as written. Rhythms share their step arrays, so
 * copy a rhythm before changing it.
 */
export const BUILT_IN_RHYTHMS: Rhythm[] = BUILT_IN_BANK_IDS.flatMap((bankId) =>
  rhythms.filter((rhythm) => rhythm.bankId === bankId),
);

const rhythmsById = new Map(rhythms.map((rhythm) => [rhythm.id, rhythm]));

export function findBuiltInRhythm(rhythmId: string): Rhythm | undefined {
  return rhythmsById.get(rhythmId);
}

export function findStyle(styleId: string | undefined): Style | undefined {
  return STYLES.find((style) => style.id === styleId);
}
