import { getAllowedGrids, hasTripletGrid, getStepsPerBeat } from '../meter';
import { STRAIGHT } from '../microtiming';
import type { Feel, Pattern, Rhythm, StepsPerBar, TimeSignature } from '../rhythm';
import { updateAllPatterns, updatePattern, type PatternId } from './patternAccess';
import { createPhrase, listSteps, resamplePhrase, splitSteps, type Meter } from './phraseEdits';

/** Converts the groove and every pattern. Hits keep their beats. */
export function setTimeSignature(rhythm: Rhythm, timeSig: TimeSignature): Rhythm {
  if (timeSig === rhythm.timeSig) return rhythm;
  const getTargetMeter = (stepsPerBar: StepsPerBar): Meter => {
    const isTernary = getStepsPerBeat({ timeSig: rhythm.timeSig, stepsPerBar }) % 3 === 0;
    return { timeSig, stepsPerBar: hasTripletGrid(timeSig) && !isTernary ? 16 : 24 };
  };
  const updated = updateAllPatterns(rhythm, (pattern) =>
    resamplePattern(pattern, rhythm.timeSig, getTargetMeter(pattern.stepsPerBar)),
  );
  return resampleGroove(updated, getTargetMeter(rhythm.stepsPerBar));
}

/** Changes the grid of one pattern. Has no effect if the time signature does not allow it. */
export function setGrid(rhythm: Rhythm, patternId: PatternId, stepsPerBar: StepsPerBar): Rhythm {
  const { timeSig } = rhythm;
  if (!getAllowedGrids(timeSig).includes(stepsPerBar)) return rhythm;
  const target = { timeSig, stepsPerBar };
  if (patternId !== 'groove') {
    return updatePattern(rhythm, patternId, (pattern) => resamplePattern(pattern, timeSig, target));
  }
  // A pattern that inherits the groove's grid must record that grid before it changes.
  const withExplicitGrids = updateAllPatterns(rhythm, (pattern) => pattern);
  return resampleGroove(withExplicitGrids, target);
}

/** Drops the range that a copy inherits from its preset, so that picking the rhythm sets `tempo`. */
export function setTempo(rhythm: Rhythm, tempo: number): Rhythm {
  return { ...rhythm, tempo, tempoRange: undefined };
}

/** `offset` is in sixteenths, from -0.5 to 0.5. */
export function setFeelOffset(rhythm: Rhythm, sixteenthIndex: 1 | 2 | 3, offset: number): Rhythm {
  const feel: Feel = [...(rhythm.feel ?? STRAIGHT)];
  feel[sixteenthIndex] = offset;
  return { ...rhythm, feel };
}

function resampleGroove(rhythm: Rhythm, target: Meter): Rhythm {
  const { tracks } = resamplePattern({ tracks: rhythm.tracks, bars: 1 }, rhythm.timeSig, target);
  return { ...rhythm, ...target, tracks };
}

function resamplePattern(pattern: Pattern, timeSig: TimeSignature, target: Meter): Pattern {
  const tracks = pattern.tracks.map((track) => {
    const bars = splitSteps(track, pattern.bars).map((steps) =>
      resamplePhrase(createPhrase(steps), timeSig, target),
    );
    return { ...track, ...createPhrase(bars.flatMap(listSteps)) };
  });
  return { ...pattern, tracks, stepsPerBar: target.stepsPerBar };
}
