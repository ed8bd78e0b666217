import { STRAIGHT } from '../../music/microtiming';
import type { Feel } from '../../music/rhythm';
import { groupItems } from '../groupItems';
import { getBeat, type FileBar } from './fileBars';
import { getQuantile, sumValues } from './statistics';

/** A sixteenth with fewer notes, or a smaller share of all notes, is taken to be on the grid. */
const MIN_SAMPLE_COUNT = 4;
const MIN_SAMPLE_SHARE = 0.05;
/** In sixteenths. A note further from its nearest sixteenth is a thirty-second note. */
const MAX_DEVIATION = 0.42;
/** In sixteenths. A smaller offset is below what a listener notices. */
const MIN_FEEL_OFFSET = 0.03;
/** The file is in triplets if their grid leaves less than this share of the sixteenth grid's error. */
const TRIPLET_ERROR_SHARE = 0.5;

export interface PlayerTiming {
  /** The distance by which all notes are late. Negative is early. */
  lagBeats: number;
  feel: Feel;
}

/** Measures the median offset of each of a beat's sixteenths, over all bars in a simple meter. */
export function measureTiming(bars: FileBar[]): PlayerTiming {
  const beats = bars
    .filter(({ timeSig }) => timeSig !== '6/8')
    .flatMap((bar) => bar.notes.map(({ tick }) => getBeat(bar, tick)));
  const lagBeats = getMedianOffsets(beats)[0] / 4;
  const alignedBeats = beats.map((beat) => beat - lagBeats);
  if (getGridError(alignedBeats, 6) < TRIPLET_ERROR_SHARE * getGridError(alignedBeats, 4))
    return { lagBeats, feel: STRAIGHT };

  const [, second, third, fourth] = getMedianOffsets(alignedBeats);
  return { lagBeats, feel: [0, roundOffset(second), roundOffset(third), roundOffset(fourth)] };
}

function getMedianOffsets(beats: number[]): Feel {
  const positions = beats
    .map((beat) => beat * 4)
    .filter((position) => Math.abs(getDeviation(position)) <= MAX_DEVIATION);
  const groups = groupItems(positions, (position) => Math.round(position + 4) % 4);
  const minSampleCount = Math.max(MIN_SAMPLE_COUNT, MIN_SAMPLE_SHARE * positions.length);

  function getMedianOffset(sixteenthIndex: number): number {
    const deviations = groups.get(sixteenthIndex)?.map(getDeviation) ?? [];
    return deviations.length < minSampleCount ? 0 : getQuantile(deviations, 0.5);
  }

  return [getMedianOffset(0), getMedianOffset(1), getMedianOffset(2), getMedianOffset(3)];
}

/** Returns the total distance in beats from a grid of `divisionCount` positions in each beat. */
function getGridError(beats: number[], divisionCount: number): number {
  const errors = beats.map((beat) => Math.abs(getDeviation(beat * divisionCount)));
  return sumValues(errors) / divisionCount;
}

function getDeviation(position: number): number {
  return position - Math.round(position);
}

function roundOffset(offset: number): number {
  return Math.abs(offset) < MIN_FEEL_OFFSET ? 0 : Math.round(offset * 100) / 100;
}
