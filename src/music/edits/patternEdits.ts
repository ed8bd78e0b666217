import { deriveFill } from '../fills';
import type { Phrase } from '../phrase';
import { ACCENT, type Pattern, type Rhythm, type Track } from '../rhythm';
import { setPattern, updatePattern, type PatternId } from './patternAccess';
import { countHits, createPhrase, createSilentPhrase, setStep, splitSteps } from './phraseEdits';

/** Adds a one-bar pattern, built from the rhythm's rows, as a starting point. */
export function addPattern(rhythm: Rhythm, patternId: PatternId): Rhythm {
  switch (patternId) {
    case 'intro':
      return setPattern(rhythm, patternId, createIntro(rhythm));
    case 'ending':
      return setPattern(rhythm, patternId, createEnding(rhythm));
    default:
      return setPattern(rhythm, patternId, deriveFill(rhythm, false));
  }
}

/** Added bars repeat the pattern from its start. */
export function setPatternBars(rhythm: Rhythm, patternId: PatternId, bars: number): Rhythm {
  return updatePattern(rhythm, patternId, (pattern) => {
    const tracks = pattern.tracks.map((track) => {
      const oldBars = splitSteps(track, pattern.bars);
      const newBars = Array.from({ length: bars }, (_, index) => oldBars[index % pattern.bars]!);
      return { ...track, ...createPhrase(newBars.flat()) };
    });
    return { ...pattern, tracks, bars };
  });
}

/** The lead drums play a call while the other rows are silent. */
function createIntro(rhythm: Rhythm): Pattern {
  const callTracks = deriveFill(rhythm, false).tracks;
  return createFullPattern(
    rhythm,
    (_, rowIndex) =>
      callTracks.find(({ row }) => row === rowIndex) ?? createSilentPhrase(rhythm.stepsPerBar),
  );
}

/** Each row that plays in the groove ends with an accent on the downbeat. */
function createEnding(rhythm: Rhythm): Pattern {
  const silence = createSilentPhrase(rhythm.stepsPerBar);
  const finalHit = setStep(silence, 0, { velocity: ACCENT, stroke: null });
  return createFullPattern(rhythm, (track) => (countHits(track) > 0 ? finalHit : silence));
}

function createFullPattern(
  rhythm: Rhythm,
  getRowPhrase: (track: Track, rowIndex: number) => Phrase,
): Pattern {
  const tracks = rhythm.tracks.map((track, row) => ({
    soundId: track.soundId,
    ...getRowPhrase(track, row),
    jamProbability: 0,
    row,
  }));
  return { tracks, bars: 1, stepsPerBar: rhythm.stepsPerBar };
}
