import { getRowIndex, getPatternGrid } from '../phrase';
import type { Pattern, PatternTrack, Rhythm, StepsPerBar } from '../rhythm';

/** A number is an index into `Rhythm.fills`. */
export type PatternId = 'groove' | 'intro' | 'ending' | number;

/** A pattern with its defaults written out, so that a change of sound or grid cannot alter it. */
export interface ExplicitPattern extends Pattern {
  tracks: (PatternTrack & { row: number })[];
  stepsPerBar: StepsPerBar;
}

/** Returns null for the groove, and for a pattern that the rhythm does not have. */
export function findPattern(rhythm: Rhythm, patternId: PatternId): ExplicitPattern | null {
  if (patternId === 'groove') return null;
  const pattern = typeof patternId === 'number' ? rhythm.fills[patternId] : rhythm[patternId];
  return pattern ? resolveDefaults(rhythm, pattern) : null;
}

/** A null `pattern` removes it. The index after the last fill appends a fill. */
export function setPattern(rhythm: Rhythm, patternId: PatternId, pattern: Pattern | null): Rhythm {
  if (patternId === 'groove') return rhythm;
  if (typeof patternId !== 'number') return { ...rhythm, [patternId]: pattern };
  const fills = [...rhythm.fills];
  if (pattern) fills.splice(patternId, 1, pattern);
  else fills.splice(patternId, 1);
  return { ...rhythm, fills };
}

/** Has no effect where `findPattern` returns null. */
export function updatePattern(
  rhythm: Rhythm,
  patternId: PatternId,
  update: (pattern: ExplicitPattern) => Pattern,
): Rhythm {
  const pattern = findPattern(rhythm, patternId);
  return pattern ? setPattern(rhythm, patternId, update(pattern)) : rhythm;
}

/** Updates every fill, the intro and the ending. */
export function updateAllPatterns(
  rhythm: Rhythm,
  update: (pattern: ExplicitPattern) => Pattern,
): Rhythm {
  return {
    ...rhythm,
    fills: rhythm.fills.map((fill) => update(resolveDefaults(rhythm, fill))),
    intro: rhythm.intro && update(resolveDefaults(rhythm, rhythm.intro)),
    ending: rhythm.ending && update(resolveDefaults(rhythm, rhythm.ending)),
  };
}

/** Drops tracks that belong to no row. They never play. */
function resolveDefaults(rhythm: Rhythm, pattern: Pattern): ExplicitPattern {
  const tracks = pattern.tracks
    .map((track) => ({ ...track, row: getRowIndex(rhythm, track) }))
    .filter(({ row }) => rhythm.tracks[row] !== undefined);
  return { ...pattern, tracks, stepsPerBar: getPatternGrid(rhythm, pattern) };
}
