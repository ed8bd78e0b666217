import { getBeatsPerBar, getPulsesPerStep, hasTripletGrid, isTripletPulse } from './meter';
import { getPatternGrid } from './phrase';
import { ACCENT, NORMAL, REST, type Pattern, type Rhythm } from './rhythm';

const DERIVED_FILL_ROW_COUNT = 2;

/** Returns the fill that follows `playedFillCount` earlier ones: fills play in rotation. */
export function chooseFill(
  rhythm: Rhythm,
  playedFillCount: number,
  tripletsOnly: boolean,
): Pattern {
  const needsTriplets = tripletsOnly && hasTripletGrid(rhythm.timeSig);
  const fills = rhythm.fills.filter((fill) => !needsTriplets || isTripletFill(rhythm, fill));
  return fills[playedFillCount % fills.length] ?? deriveFill(rhythm, needsTriplets);
}

export function isTripletFill(rhythm: Rhythm, fill: Pattern): boolean {
  const pulsesPerStep = getPulsesPerStep(rhythm.timeSig, getPatternGrid(rhythm, fill));
  return fill.tracks.some(({ steps }) =>
    steps.some((velocity, index) => velocity !== REST && isTripletPulse(index * pulsesPerStep)),
  );
}

/**
 * Builds a fill from the rhythm's own rows. Those with the highest `jamProbability` are its lead
 * drums, so they play the fill while the other rows keep the groove.
 */
export function deriveFill(rhythm: Rhythm, useTriplets: boolean): Pattern {
  const stepsPerBar = useTriplets ? 24 : rhythm.stepsPerBar;
  const steps = createFillSteps(rhythm, stepsPerBar);
  const tracks = rhythm.tracks
    .map((track, row) => ({ ...track, row }))
    .filter((track) => track.steps.some((velocity) => velocity !== REST))
    .sort((a, b) => b.jamProbability - a.jamProbability)
    .slice(0, DERIVED_FILL_ROW_COUNT)
    .map(({ soundId, row }) => ({ soundId, row, steps, jamProbability: 0 }));
  return { tracks, bars: 1, stepsPerBar };
}

/** Each beat and its pickup in the first half of the bar, then a run that ends in accents. */
function createFillSteps({ timeSig }: Rhythm, stepsPerBar: number): number[] {
  const beatCount = getBeatsPerBar(timeSig);
  const stepsPerBeat = stepsPerBar / beatCount;
  const notesPerBeat = stepsPerBeat % 3 === 0 ? 3 : 4;
  const noteCount = beatCount * notesPerBeat;
  const steps = Array.from({ length: stepsPerBar }, () => REST);
  for (let noteIndex = 0; noteIndex < noteCount; noteIndex++) {
    const stepIndex = (noteIndex * stepsPerBeat) / notesPerBeat;
    const isOnBeat = noteIndex % notesPerBeat === 0;
    const isPickup = (noteIndex + 1) % notesPerBeat === 0;
    if (isOnBeat || noteIndex >= noteCount - 2) steps[stepIndex] = ACCENT;
    else if (isPickup || noteIndex >= noteCount / 2) steps[stepIndex] = NORMAL;
  }
  return steps;
}
