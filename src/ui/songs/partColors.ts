import type { Part, Song } from '../../music/song';
import { familyColors } from '../theme';

/** The colour nearest to the accent is last. */
const PART_COLORS = [
  familyColors.metal,
  familyColors.shaker,
  familyColors.lowDrum,
  familyColors.wood,
  familyColors.skin,
];

/**
 * Parts with the same label share a colour, and so do unlabelled parts with the same rhythm.
 * `song.parts` is in order of creation, so a part keeps its colour when it is moved.
 */
export function getPartColor(song: Song, part: Part): string {
  const colorKeys = [...new Set(song.parts.map(getColorKey))];
  return PART_COLORS[colorKeys.indexOf(getColorKey(part)) % PART_COLORS.length]!;
}

function getColorKey(part: Part): string {
  return part.label ?? part.rhythmId;
}
