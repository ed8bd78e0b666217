import { findPatternPhrase, type Phrase } from '../phrase';
import type { Rhythm } from '../rhythm';
import { findPattern, updatePattern, type PatternId } from './patternAccess';
import { createPhrase, listSteps, resamplePhrase, type Meter } from './phraseEdits';
import { updateRow } from './rowEdits';

/** One bar of the groove, a fill, the intro or the ending. */
export interface BarAddress {
  patternId: PatternId;
  barIndex: number;
}

export interface PhraseAddress extends BarAddress {
  rowIndex: number;
}

export function getPatternMeter(rhythm: Rhythm, patternId: PatternId): Meter {
  const { stepsPerBar } = findPattern(rhythm, patternId) ?? rhythm;
  return { timeSig: rhythm.timeSig, stepsPerBar };
}

/** Returns undefined in the groove, and for a row that the pattern leaves out. */
export function findOwnPhrase(
  rhythm: Rhythm,
  { patternId, barIndex, rowIndex }: PhraseAddress,
): Phrase | undefined {
  const pattern = findPattern(rhythm, patternId);
  return pattern ? findPatternPhrase(rhythm, { pattern, barIndex }, rowIndex) : undefined;
}

/** For a row that the pattern leaves out, returns the row's groove on the pattern's grid. */
export function getPhrase(rhythm: Rhythm, address: PhraseAddress): Phrase {
  const groove = rhythm.tracks[address.rowIndex]!;
  if (address.patternId === 'groove') return groove;
  return (
    findOwnPhrase(rhythm, address) ??
    resamplePhrase(groove, rhythm.timeSig, getPatternMeter(rhythm, address.patternId))
  );
}

/** A row that the pattern left out gets a track, which repeats the groove in the other bars. */
export function setPhrase(rhythm: Rhythm, address: PhraseAddress, phrase: Phrase): Rhythm {
  const { patternId, rowIndex } = address;
  if (patternId === 'groove') return updateRow(rhythm, rowIndex, phrase);

  return updatePattern(removePatternTrack(rhythm, address), patternId, (pattern) => {
    const bars = Array.from({ length: pattern.bars }, (_, barIndex) =>
      barIndex === address.barIndex ? phrase : getPhrase(rhythm, { ...address, barIndex }),
    );
    const { soundId } = rhythm.tracks[rowIndex]!;
    const track = {
      soundId,
      ...createPhrase(bars.flatMap(listSteps)),
      jamProbability: 0,
      row: rowIndex,
    };
    return { ...pattern, tracks: [...pattern.tracks, track].sort((a, b) => a.row - b.row) };
  });
}

/** The row then keeps its groove during the pattern. */
export function removePatternTrack(rhythm: Rhythm, { patternId, rowIndex }: PhraseAddress): Rhythm {
  return updatePattern(rhythm, patternId, (pattern) => ({
    ...pattern,
    tracks: pattern.tracks.filter(({ row }) => row !== rowIndex),
  }));
}
