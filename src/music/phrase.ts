import type { Pattern, PatternTrack, Rhythm, StepsPerBar, Track } from './rhythm';

/** One bar of one row. Its grid is `steps.length`. */
export type Phrase = Pick<Track, 'steps' | 'strokes'>;

/** One bar of a fill, intro or ending. */
export interface PatternBar {
  pattern: Pattern;
  barIndex: number;
}

/** Lists the fills, the intro and the ending. */
export function listPatterns({ fills, intro, ending }: Rhythm): Pattern[] {
  return [...fills, intro, ending].filter((pattern) => pattern !== null);
}

/** Returns -1 when the track belongs to none of the rhythm's rows. */
export function getRowIndex(rhythm: Rhythm, track: PatternTrack): number {
  return track.row ?? rhythm.tracks.findIndex((row) => row.soundId === track.soundId);
}

export function getPatternGrid(rhythm: Rhythm, pattern: Pattern): StepsPerBar {
  return pattern.stepsPerBar ?? rhythm.stepsPerBar;
}

/** Returns undefined when the pattern has no track for the row. */
export function findPatternPhrase(
  rhythm: Rhythm,
  { pattern, barIndex }: PatternBar,
  rowIndex: number,
): Phrase | undefined {
  const track = pattern.tracks.find((candidate) => getRowIndex(rhythm, candidate) === rowIndex);
  if (!track) return undefined;
  const stepsPerBar = getPatternGrid(rhythm, pattern);
  const start = barIndex * stepsPerBar;
  const end = start + stepsPerBar;
  return { steps: track.steps.slice(start, end), strokes: track.strokes?.slice(start, end) };
}
