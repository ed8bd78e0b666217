import { getBeatsPerBar } from '../../music/meter';
import { fitMeter, type MeterFit } from './meterFit';
import type { Change, FileMeter, ScoreNote, ScoreTimeline } from './midiScore';

/** A note less than this far before a bar line is an early downbeat. It is half a sixteenth. */
export const EARLY_BEATS = 1 / 8;

const DEFAULT_METER: Change<FileMeter> = { tick: 0, value: { numerator: 4, denominator: 4 } };

export interface FileBar extends MeterFit {
  /** Counted from 1, as a sequencer shows it. */
  number: number;
  startTick: number;
  endTick: number;
  ticksPerBeat: number;
  meter: FileMeter;
  notes: ScoreNote[];
}

/** Consecutive bars of one meter. */
interface MeterSection {
  startTick: number;
  firstBarNumber: number;
  barTicks: number;
  ticksPerBeat: number;
  meter: FileMeter;
}

/** Lists only the bars that have notes, so that a long silence costs nothing. `notes` is in time order. */
export function listBars(
  notes: ScoreNote[],
  { meters, endTick }: ScoreTimeline,
  ticksPerQuarter: number,
): FileBar[] {
  const sections = listSections(meters, ticksPerQuarter);
  const bars: FileBar[] = [];
  let sectionIndex = 0;
  for (const note of notes) {
    while (isInSection(note, sections[sectionIndex + 1])) sectionIndex++;
    const section = sections[sectionIndex]!;
    let barIndex = getBarIndex(note, section);
    // No bar starts where the file ends, so the notes just before that point stay in the last bar.
    if (note.tick < endTick && barIndex > 0 && getStartTick(section, barIndex) === endTick)
      barIndex--;
    if (bars.at(-1)?.number !== section.firstBarNumber + barIndex)
      bars.push(createBar(section, barIndex, sections[sectionIndex + 1]));
    bars.at(-1)!.notes.push(note);
  }
  return bars;
}

/**
 * Returns the index of the bar that is most like the average bar, by cosine similarity. A bar that
 * does not fit its meter, or that has one sound as a count-in does, is chosen only if no other exists.
 */
export function findTypicalBarIndex(bars: FileBar[]): number {
  const fullBars = bars.filter(
    ({ notes, beatCount, timeSig }) =>
      beatCount === getBeatsPerBar(timeSig) &&
      notes.some(({ noteNumber }) => noteNumber !== notes[0]!.noteNumber),
  );
  const candidates = fullBars.length > 0 ? fullBars : bars;
  const keyLists = candidates.map(listNoteKeys);
  const barCounts = new Map<number, number>();
  for (const key of keyLists.flat()) barCounts.set(key, (barCounts.get(key) ?? 0) + 1);

  const scores = keyLists.map(
    (keys) => keys.reduce((sum, key) => sum + barCounts.get(key)!, 0) / Math.sqrt(keys.length),
  );
  const bestScore = scores.reduce((best, score) => Math.max(best, score));
  return bars.indexOf(candidates[scores.indexOf(bestScore)]!);
}

/** Returns the distance from the bar line. */
export function getBeat(bar: FileBar, tick: number): number {
  return (tick - bar.startTick) / bar.ticksPerBeat;
}

/** One key for each distinct pair of nearest sixteenth and note number. */
function listNoteKeys(bar: FileBar): number[] {
  const keys = bar.notes.map(
    ({ tick, noteNumber }) => Math.round(getBeat(bar, tick) * 4) * 128 + noteNumber,
  );
  return [...new Set(keys)];
}

/** A change of meter always starts a bar. */
function listSections(meters: Change<FileMeter>[], ticksPerQuarter: number): MeterSection[] {
  const sections: MeterSection[] = [];
  for (const { tick, value: meter } of [DEFAULT_METER, ...meters]) {
    if (sections.at(-1)?.startTick === tick) sections.pop();
    const previous = sections.at(-1);
    const firstBarNumber = previous
      ? previous.firstBarNumber + Math.ceil((tick - previous.startTick) / previous.barTicks)
      : 1;
    const { quartersPerBeat, beatCount } = fitMeter(meter);
    const ticksPerBeat = quartersPerBeat * ticksPerQuarter;
    const barTicks = beatCount * ticksPerBeat;
    sections.push({ startTick: tick, firstBarNumber, barTicks, ticksPerBeat, meter });
  }
  return sections;
}

function isInSection(note: ScoreNote, section: MeterSection | undefined): boolean {
  return section !== undefined && getBarIndex(note, section) >= 0;
}

function getBarIndex(note: ScoreNote, section: MeterSection): number {
  const shiftedTick = note.tick + EARLY_BEATS * section.ticksPerBeat;
  return Math.ceil((shiftedTick - section.startTick) / section.barTicks) - 1;
}

function getStartTick(section: MeterSection, barIndex: number): number {
  return section.startTick + barIndex * section.barTicks;
}

function createBar(
  section: MeterSection,
  barIndex: number,
  nextSection: MeterSection | undefined,
): FileBar {
  const { meter, ticksPerBeat } = section;
  const startTick = getStartTick(section, barIndex);
  const endTick = Math.min(startTick + section.barTicks, nextSection?.startTick ?? Infinity);
  return {
    ...fitMeter(meter),
    beatCount: (endTick - startTick) / ticksPerBeat,
    number: section.firstBarNumber + barIndex,
    startTick,
    endTick,
    ticksPerBeat,
    meter,
    notes: [],
  };
}
