import { getBeatsPerBar } from '../../music/meter';
import type { Rhythm, StepsPerBar, TimeSignature } from '../../music/rhythm';
import { clampTempo } from '../../music/tempo';
import type { DrumPart } from './drumPart';
import { EXPORT_THRESHOLDS, getStepVelocity } from './dynamics';
import type { FileBar } from './fileBars';
import { assignRows, countNotes, listLanes, writeTrack, type SoundChoices } from './importRows';
import { formatMeter } from './meterFit';
import { findValueAt } from './midiScore';
import { quantizeBar } from './quantizeBar';
import type { SnappedNote } from './snapNotes';
import { sumValues } from './statistics';

/** The format's default for a file without a tempo event. */
const DEFAULT_QUARTERS_PER_MINUTE = 120;
/** A quarter of a sixteenth. A smaller move is ordinary human timing. */
const OFF_GRID_BEATS = 1 / 16;

export interface BarChoices {
  /** Index into `DrumPart.bars`. */
  barIndex: number;
  /** Defaults to the grid that fits best. */
  stepsPerBar?: StepsPerBar;
  soundChoices: SoundChoices;
}

export type ImportedGroove = Pick<Rhythm, 'timeSig' | 'stepsPerBar' | 'tracks' | 'feel'> & {
  tempo: number;
};

export interface NoteMapping {
  noteNumber: number;
  noteCount: number;
  soundId: string | undefined;
  /** False if the note has no sound, or if its instrument got no row. */
  isIncluded: boolean;
}

export type ImportWarning =
  | { type: 'noSound' | 'noRow' | 'merged' | 'offGrid'; count: number }
  | { type: 'meterConverted' | 'barPadded'; meter: string; timeSig: TimeSignature }
  | { type: 'barCut'; meter: string; timeSig: TimeSignature; count: number }
  | { type: 'tempoClamped'; fileBpm: number; bpm: number };

export interface BarConversion {
  groove: ImportedGroove;
  mappings: NoteMapping[];
  warnings: ImportWarning[];
}

/** Turns one bar into a groove, and lists all that did not fit. */
export function convertBar(part: DrumPart, choices: BarChoices): BarConversion {
  const bar = part.bars[choices.barIndex]!;
  const layout = findValueAt(part.layouts, bar.startTick);
  const { stepsPerBar, notes, cutNoteCount } = quantizeBar(part, bar, layout, choices.stepsPerBar);
  const lanes = listLanes(notes, layout, choices.soundChoices);
  const rows = assignRows(lanes, layout);
  const includedLanes = rows.flatMap((row) => row.lanes);

  function getVelocity({ noteNumber, velocity }: SnappedNote): number {
    return getStepVelocity(velocity, layout ? EXPORT_THRESHOLDS : part.thresholds.get(noteNumber)!);
  }

  const writtenRows = rows.map((row) => writeTrack(row, stepsPerBar, getVelocity));
  const quartersPerMinute =
    findValueAt(part.quartersPerMinute, bar.startTick) ?? DEFAULT_QUARTERS_PER_MINUTE;
  const fileBpm = Math.round(quartersPerMinute / bar.quartersPerBeat);
  const bpm = clampTempo(fileBpm);

  const noteCounts = {
    noRow: countNotes(lanes.filter((lane) => lane.sound && !includedLanes.includes(lane))),
    noSound: countNotes(
      lanes.filter(({ sound, noteNumber }) => !sound && !(noteNumber in choices.soundChoices)),
    ),
    offGrid: includedLanes
      .flatMap((lane) => lane.notes)
      .filter(({ errorBeats }) => errorBeats > OFF_GRID_BEATS).length,
    merged: sumValues(writtenRows.map(({ mergedNoteCount }) => mergedNoteCount)),
  };
  const warnings = listMeterWarnings(bar, cutNoteCount);
  if (bpm !== fileBpm) warnings.push({ type: 'tempoClamped', fileBpm, bpm });
  for (const type of ['noRow', 'noSound', 'offGrid', 'merged'] as const)
    if (noteCounts[type] > 0) warnings.push({ type, count: noteCounts[type] });

  return {
    groove: {
      timeSig: bar.timeSig,
      stepsPerBar,
      tracks: writtenRows.map(({ track }) => track),
      tempo: bpm,
      feel: layout ? layout.feel : part.feel,
    },
    mappings: lanes.map((lane) => ({
      noteNumber: lane.noteNumber,
      noteCount: countNotes([lane]),
      soundId: lane.sound?.id,
      isIncluded: includedLanes.includes(lane),
    })),
    warnings,
  };
}

function listMeterWarnings(bar: FileBar, cutNoteCount: number): ImportWarning[] {
  const { timeSig, beatCount } = bar;
  const meter = formatMeter(bar.meter);
  if (beatCount > getBeatsPerBar(timeSig))
    return [{ type: 'barCut', meter, timeSig, count: cutNoteCount }];
  if (beatCount < getBeatsPerBar(timeSig)) return [{ type: 'barPadded', meter, timeSig }];
  return meter === timeSig ? [] : [{ type: 'meterConverted', meter, timeSig }];
}
