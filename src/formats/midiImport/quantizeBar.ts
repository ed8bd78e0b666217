import { getAllowedGrids, getBeatsPerBar, getStepsPerBeat } from '../../music/meter';
import { getSixteenthOffsets, STRAIGHT } from '../../music/microtiming';
import type { StepsPerBar, TimeSignature } from '../../music/rhythm';
import type { DrumPart } from './drumPart';
import { EARLY_BEATS, getBeat, type FileBar } from './fileBars';
import type { RhythmLayout } from './rhythmLayout';
import { snapNotes, type Grid, type PlayedNote, type SnappedNote } from './snapNotes';
import { sumValues } from './statistics';

/** Longer than any ornament. */
const MARGIN_BEATS = 0.5;
/** A later grid replaces an earlier one only if it leaves less than this share of its error. */
const MAX_ERROR_SHARE = 0.45;
/** A grid with a smaller total error is never replaced. */
const NEGLIGIBLE_ERROR_BEATS = 0.04;

/** Steps per bar and divisions per beat, in order of preference. A coarse grid absorbs loose playing. */
// prettier-ignore
const GRID_OPTIONS: Record<TimeSignature, [StepsPerBar, number][]> = {
  '2/4': [[16, 4], [24, 3], [24, 6], [16, 8], [24, 12]],
  '3/4': [[24, 4], [24, 8]],
  '4/4': [[16, 4], [24, 3], [24, 6]],
  '6/8': [[24, 6], [24, 12]],
};

export interface QuantizedBar {
  stepsPerBar: StepsPerBar;
  notes: SnappedNote[];
  /** Notes past the end of the rhythm's meter. */
  cutNoteCount: number;
}

/** Snaps `bar` to the grid that fits it best, or to the one with `stepsPerBar` if its meter has it. */
export function quantizeBar(
  part: DrumPart,
  bar: FileBar,
  layout: RhythmLayout | undefined,
  stepsPerBar: StepsPerBar | undefined,
): QuantizedBar {
  const beatCount = Math.min(bar.beatCount, getBeatsPerBar(bar.timeSig));
  const playedNotes = listPlayedNotes(part, bar, beatCount, layout ? 0 : part.lagBeats);
  const allGrids = layout ? listLayoutGrids(bar.timeSig, layout) : listGrids(bar.timeSig, part);
  const chosenGrids = allGrids.filter((grid) => grid.stepsPerBar === stepsPerBar);

  const fits = (chosenGrids.length > 0 ? chosenGrids : allGrids).map((grid) => {
    const notes = snapNotes(playedNotes, grid, beatCount);
    return { grid, notes, errorBeats: getTotalError(notes, beatCount) };
  });
  const { grid, notes } = fits.reduce((best, fit) =>
    best.errorBeats > NEGLIGIBLE_ERROR_BEATS && fit.errorBeats < MAX_ERROR_SHARE * best.errorBeats
      ? fit
      : best,
  );
  const cutNotes = bar.notes.filter(
    ({ tick }) => beatCount < bar.beatCount && getBeat(bar, tick) > beatCount - EARLY_BEATS,
  );
  return { stepsPerBar: grid.stepsPerBar, notes, cutNoteCount: cutNotes.length };
}

function listPlayedNotes(
  part: DrumPart,
  bar: FileBar,
  beatCount: number,
  lagBeats: number,
): PlayedNote[] {
  // A file that ends on a bar line is a loop, so what leads into its first downbeat is at its end.
  const lastBar = part.bars.at(-1)!;
  const isLoopStart = bar.startTick === 0 && lastBar.endTick === part.endTick;
  const leadIn = isLoopStart
    ? lastBar.notes.map((note) => ({ ...note, tick: note.tick - part.endTick }))
    : [];
  const minTick = bar.startTick - MARGIN_BEATS * bar.ticksPerBeat;
  const maxTick = bar.startTick + (beatCount + MARGIN_BEATS) * bar.ticksPerBeat;
  return leadIn
    .concat(part.notes)
    .filter(({ tick }) => tick >= minTick && tick <= maxTick)
    .map(({ tick, noteNumber, velocity }) => ({
      beat: getBeat(bar, tick) - lagBeats,
      noteNumber,
      velocity,
    }));
}

function listGrids(timeSig: TimeSignature, { feel }: DrumPart): Grid[] {
  return GRID_OPTIONS[timeSig].map(([stepsPerBar, divisionCount]) => ({
    timeSig,
    stepsPerBar,
    divisionCount,
    offsetOptions: [divisionCount % 3 === 0 ? STRAIGHT : feel],
  }));
}

/** The groove's grid comes first. A fill may be on the other one. */
function listLayoutGrids(timeSig: TimeSignature, layout: RhythmLayout): Grid[] {
  const fullOffsets = getSixteenthOffsets(layout.feel ?? STRAIGHT, layout.feelAmount, layout.swing);
  const swingOffsets = getSixteenthOffsets(STRAIGHT, 0, layout.swing);
  const grids = getAllowedGrids(timeSig).map((stepsPerBar): Grid => {
    const divisionCount = getStepsPerBeat({ timeSig, stepsPerBar });
    // `planBar` leaves the feel out of a beat that has triplets.
    const offsetOptions = divisionCount % 3 === 0 ? [fullOffsets, swingOffsets] : [fullOffsets];
    return { timeSig, stepsPerBar, divisionCount, offsetOptions };
  });
  return grids[0]!.stepsPerBar === layout.stepsPerBar ? grids : grids.reverse();
}

/** Early downbeats are left out, because a finer grid would fit them by moving them to another bar. */
function getTotalError(notes: SnappedNote[], beatCount: number): number {
  const innerNotes = notes.filter(({ beat }) => beat >= 0 && beat <= beatCount - EARLY_BEATS);
  return sumValues(innerNotes.map(({ errorBeats }) => errorBeats));
}
