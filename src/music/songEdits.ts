import { getOrderedParts, type Part, type Song } from './song';
import { assignOrders } from './songOrdering';

/** The fields of a part that the user chooses. */
export type PartSettings = Omit<Part, 'id' | 'order'>;

const DEFAULT_PART_BARS = 8;

export function findPart(song: Song, partId: string): Part | undefined {
  return song.parts.find(({ id }) => id === partId);
}

/** A new part continues the last one, without its label. The first uses `defaultRhythmId`. */
export function getNewPartSettings(song: Song, defaultRhythmId: string): PartSettings {
  const lastPart = getOrderedParts(song).at(-1);
  if (!lastPart) {
    return { rhythmId: defaultRhythmId, bars: DEFAULT_PART_BARS, jamLevel: 0, fillEvery: 0 };
  }
  const { rhythmId, bars, jamLevel, fillEvery, tempo } = lastPart;
  return { rhythmId, bars, jamLevel, fillEvery, tempo };
}

/**
 * Returns the song's parts with `part` added at, or moved to, `index` of the playing order. The
 * array itself stays in order of creation.
 */
export function insertPart(song: Song, part: Part, index: number): Part[] {
  const changedParts = assignOrders(getOrderedParts(song), part, index);
  const partsById = new Map([...song.parts, ...changedParts].map((item) => [item.id, item]));
  return [...partsById.values()];
}
