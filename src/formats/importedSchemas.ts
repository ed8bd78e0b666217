import * as v from 'valibot';
import { listPatterns } from '../music/phrase';
import type { Rhythm } from '../music/rhythm';
import type { Song } from '../music/song';
import { timestampSchema } from './fieldSchemas';
import { rhythmSchema } from './rhythmSchema';
import { songSchema } from './songSchema';

const ID_PATTERN = /^[\w-]{1,64}$/;
/** Keeps the orders that later edits derive within the safe integers. */
const MAX_PART_ORDER = 2 ** 40;

/** An id becomes an object key and a storage key, so an inherited name such as `constructor` is invalid. */
function isSafeId(id: string): boolean {
  return ID_PATTERN.test(id) && !(id in Object.prototype);
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function hasSafeSoundIds(rhythm: Rhythm): boolean {
  return [rhythm, ...listPatterns(rhythm)]
    .flatMap(({ tracks }) => tracks)
    .every(
      ({ soundId, strokes = [] }) =>
        isSafeId(soundId) && strokes.every((stroke) => stroke === null || isSafeId(stroke)),
    );
}

function hasSafeParts({ parts }: Song): boolean {
  return (
    hasUniqueIds(parts) &&
    parts.every(
      ({ id, rhythmId, order }) =>
        isSafeId(id) && isSafeId(rhythmId) && Math.abs(order) <= MAX_PART_ORDER,
    )
  );
}

/** Lists sort timestamps as text, which needs one notation. Returns null for an invalid date. */
function convertToUtc(timestamp: string): string {
  return new Date(timestamp).toJSON();
}

export const importedIdSchema = v.pipe(v.string(), v.check(isSafeId));

/** A rhythm from a file or a link. It is a user rhythm, whatever its `builtIn` and `bankId`. */
export const importedRhythmSchema: v.GenericSchema<unknown, Rhythm> = v.pipe(
  rhythmSchema,
  v.check((rhythm) => isSafeId(rhythm.id) && hasSafeSoundIds(rhythm)),
  v.transform((rhythm): Rhythm => ({
    ...rhythm,
    bankId: 'user',
    builtIn: false,
    updatedAt: convertToUtc(rhythm.updatedAt),
  })),
  v.check(({ updatedAt }) => v.is(timestampSchema, updatedAt)),
);

export const importedSongSchema: v.GenericSchema<unknown, Song> = v.pipe(
  songSchema,
  v.check((song) => isSafeId(song.id) && hasSafeParts(song)),
);

/** A repeated id is invalid, because a reference to it would be ambiguous. */
export function createListSchema<Item extends { id: string }>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check((items) => hasUniqueIds(items)),
  );
}
