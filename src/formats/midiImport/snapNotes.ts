import { getPulsesPerStep, isTripletPulse, PULSES_PER_BEAT } from '../../music/meter';
import { applyOffsets, STRAIGHT } from '../../music/microtiming';
import { expandStep } from '../../music/ornaments';
import {
  NORMAL,
  type Feel,
  type Ornament,
  type StepsPerBar,
  type TimeSignature,
} from '../../music/rhythm';
import { groupItems } from '../groupItems';
import { EARLY_BEATS } from './fileBars';

/** How far each note of a roll or a double may be from its exact position, in steps. */
const REBOUND_TOLERANCE_STEPS = 0.12;
/** Of the first note's velocity. A fainter rebound is a beater's bounce or a pad's double trigger. */
const MIN_REBOUND_SHARE = 0.4;
/** How far the gap between a grace note and its main note may be from a flam's. */
const FLAM_TOLERANCE_BEATS = 0.04;

export interface PlayedNote {
  /** Distance from the bar line. */
  beat: number;
  noteNumber: number;
  velocity: number;
}

export interface SnappedNote extends PlayedNote {
  stepIndex: number;
  errorBeats: number;
  ornament: Ornament | null;
  /** The number of played notes, which is above 1 for an ornament. */
  noteCount: number;
}

export interface Grid {
  timeSig: TimeSignature;
  stepsPerBar: StepsPerBar;
  /** The steps in each beat that notes snap to. It may be a divisor of the steps that a beat has. */
  divisionCount: number;
  /** Each set of offsets with which the duple steps may have been played. */
  offsetOptions: Feel[];
}

/** A step at one of the times at which it may have been played. */
interface Slot {
  stepIndex: number;
  writtenBeat: number;
  stepBeats: number;
  offsets: Feel;
  beat: number;
}

/**
 * Moves each note to its nearest step, and returns those that land in the first `beatCount` beats.
 * `notes` is in time order and extends past both bar lines, so that no ornament is split.
 */
export function snapNotes(notes: PlayedNote[], grid: Grid, beatCount: number): SnappedNote[] {
  const slots = listSlots(grid, beatCount);
  const slotsBeforeEnd = slots.filter(({ writtenBeat }) => writtenBeat < beatCount);
  const findSlot = ({ beat }: PlayedNote): Slot =>
    findNearestSlot(beat <= beatCount - EARLY_BEATS ? slotsBeforeEnd : slots, beat);

  const snappedNotes: SnappedNote[] = [];
  for (const drumNotes of groupItems(notes, (note) => note.noteNumber).values()) {
    const drumSlots = drumNotes.map(findSlot);
    for (let index = 0; index < drumNotes.length;) {
      const { note, slot, ornament, noteCount } = readStroke(drumNotes, drumSlots, index);
      index += noteCount;
      const isInBar =
        note.beat > -EARLY_BEATS && slot.stepIndex >= 0 && slot.writtenBeat < beatCount;
      if (!isInBar) continue;
      const errorBeats = Math.abs(note.beat - slot.beat);
      snappedNotes.push({ ...note, stepIndex: slot.stepIndex, errorBeats, ornament, noteCount });
    }
  }
  return snappedNotes;
}

/** Covers the bar and one beat on either side of it. */
function listSlots(grid: Grid, beatCount: number): Slot[] {
  const pulsesPerStep = getPulsesPerStep(grid.timeSig, grid.stepsPerBar);
  const stepBeats = pulsesPerStep / PULSES_PER_BEAT;
  const pulseIncrement = PULSES_PER_BEAT / grid.divisionCount;
  const endPulse = (beatCount + 1) * PULSES_PER_BEAT;
  const slots: Slot[] = [];
  for (let pulse = -PULSES_PER_BEAT; pulse < endPulse; pulse += pulseIncrement) {
    const stepIndex = pulse / pulsesPerStep;
    const writtenBeat = pulse / PULSES_PER_BEAT;
    const isStraight = grid.timeSig === '6/8' || isTripletPulse(pulse);
    for (const offsets of isStraight ? [STRAIGHT] : grid.offsetOptions) {
      const beat = applyOffsets(writtenBeat, offsets);
      slots.push({ stepIndex, writtenBeat, stepBeats, offsets, beat });
    }
  }
  return slots;
}

/** A tie goes to the earlier slot. */
function findNearestSlot(slots: Slot[], beat: number): Slot {
  return slots.reduce((nearest, slot) =>
    Math.abs(slot.beat - beat) < Math.abs(nearest.beat - beat) ? slot : nearest,
  );
}

/** Reads the one to three notes from `index` on that make one step. `slots` has each note's slot. */
function readStroke(
  notes: PlayedNote[],
  slots: Slot[],
  index: number,
): { note: PlayedNote; slot: Slot; ornament: Ornament | null; noteCount: number } {
  const note = notes[index]!;
  const slot = slots[index]!;
  for (const ornament of ['roll', 'double'] as const) {
    const expectedBeats = listOrnamentBeats(ornament, slot);
    const isMatch = expectedBeats.every((expectedBeat, offset) => {
      const candidate = notes[index + offset];
      return (
        candidate !== undefined &&
        candidate.velocity >= MIN_REBOUND_SHARE * note.velocity &&
        Math.abs(candidate.beat - expectedBeat) <= REBOUND_TOLERANCE_STEPS * slot.stepBeats
      );
    });
    if (isMatch) return { note, slot, ornament, noteCount: expectedBeats.length };
  }
  const nextNote = notes[index + 1];
  const nextSlot = slots[index + 1];
  if (nextNote && nextSlot && isFlam(note, slot, nextNote, nextSlot))
    return { note: nextNote, slot: nextSlot, ornament: 'flam', noteCount: 2 };
  return { note, slot, ornament: null, noteCount: 1 };
}

function isFlam(grace: PlayedNote, graceSlot: Slot, main: PlayedNote, mainSlot: Slot): boolean {
  const [mainBeat, graceBeat] = listOrnamentBeats('flam', mainSlot) as [number, number];
  const gapError = Math.abs(main.beat - grace.beat - (mainBeat - graceBeat));
  const fitsOwnStep =
    graceSlot.stepIndex !== mainSlot.stepIndex && Math.abs(grace.beat - graceSlot.beat) < gapError;
  return grace.velocity <= main.velocity && gapError <= FLAM_TOLERANCE_BEATS && !fitsOwnStep;
}

/** The first is the note on the step itself. */
function listOrnamentBeats(ornament: Ornament, slot: Slot): number[] {
  return expandStep(ornament, NORMAL, slot.stepBeats).map(({ offsetBeats }) =>
    applyOffsets(slot.writtenBeat + offsetBeats, slot.offsets),
  );
}
