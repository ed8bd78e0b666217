import { getJamProbability } from '../../library/randomizers/instrumentRows';
import { findSound } from '../../library/sounds/catalog';
import type { Sound } from '../../library/sounds/types';
import { MAX_ROW_COUNT, REST, type Track } from '../../music/rhythm';
import { groupItems } from '../groupItems';
import { findKitSoundId } from './kitSounds';
import type { RhythmLayout } from './rhythmLayout';
import type { SnappedNote } from './snapNotes';
import { sumValues } from './statistics';

/** The user's sound id for a note number. Null leaves the note out. */
export type SoundChoices = Record<number, string | null>;

/** All notes of one note number in the bar. */
export interface Lane {
  noteNumber: number;
  sound: Sound | undefined;
  notes: SnappedNote[];
}

export interface ImportRow {
  settings: Omit<Track, 'steps' | 'strokes'>;
  lanes: Lane[];
}

/** Lists the lanes by ascending note number. */
export function listLanes(
  notes: SnappedNote[],
  layout: RhythmLayout | undefined,
  soundChoices: SoundChoices,
): Lane[] {
  return [...groupItems(notes, (note) => note.noteNumber)]
    .sort(([a], [b]) => a - b)
    .map(([noteNumber, laneNotes]) => {
      const defaultSoundId = findLayoutNote(layout, noteNumber)?.[2] ?? findKitSoundId(noteNumber);
      const { [noteNumber]: soundId = defaultSoundId } = soundChoices;
      return { noteNumber, sound: soundId ? findSound(soundId) : undefined, notes: laneNotes };
    });
}

/**
 * Gives each instrument a row, after the rows of `layout`. Beyond `MAX_ROW_COUNT`, the rows with
 * the fewest notes are dropped. A lane without a sound is in no row.
 */
export function assignRows(lanes: Lane[], layout: RhythmLayout | undefined): ImportRow[] {
  const rows: ImportRow[] = layout?.rows.map((settings) => ({ settings, lanes: [] })) ?? [];
  const layoutRowCount = rows.length;
  // The busiest lane of an instrument comes first, and so gives a new row its default stroke.
  for (const lane of [...lanes].sort((a, b) => b.notes.length - a.notes.length)) {
    const { sound } = lane;
    if (!sound) continue;
    const layoutRowIndex = findLayoutNote(layout, lane.noteNumber)?.[1] ?? -1;
    const row = [rows[layoutRowIndex], ...rows].find(
      (candidate) => candidate && getRowSound(candidate)?.instrumentId === sound.instrumentId,
    );
    const settings = { soundId: sound.id, jamProbability: getJamProbability(sound.id) };
    if (row) row.lanes.push(lane);
    else rows.push({ settings, lanes: [lane] });
  }
  const newRows = rows.splice(layoutRowCount).sort((a, b) => getSortKey(a) - getSortKey(b));
  rows.push(...newRows);
  const busiestRows = [...rows]
    .sort((a, b) => countNotes(b.lanes) - countNotes(a.lanes))
    .slice(0, MAX_ROW_COUNT);
  return rows.filter((row) => busiestRows.includes(row));
}

/** Where several notes fall on one step, the loudest is written and the others count as merged. */
export function writeTrack(
  { settings, lanes }: ImportRow,
  stepsPerBar: number,
  getVelocity: (note: SnappedNote) => number,
): { track: Track; mergedNoteCount: number } {
  const steps = Array.from({ length: stepsPerBar }, () => REST);
  const strokes = steps.map((): string | null => null);
  let mergedNoteCount = countNotes(lanes);

  const entries = lanes.flatMap(({ sound, notes }) => notes.map((note) => ({ sound, note })));
  for (const [stepIndex, stepEntries] of groupItems(entries, ({ note }) => note.stepIndex)) {
    const { sound, note } = stepEntries.reduce((loudest, entry) =>
      entry.note.velocity > loudest.note.velocity ? entry : loudest,
    );
    // An ornament always plays the row's default sound.
    const isDefaultSound = sound!.id === settings.soundId;
    steps[stepIndex] = getVelocity(note);
    strokes[stepIndex] = isDefaultSound ? note.ornament : sound!.stroke;
    mergedNoteCount -= isDefaultSound ? note.noteCount : 1;
  }
  const hasStrokes = strokes.some((stroke) => stroke !== null);
  return { track: { ...settings, steps, ...(hasStrokes && { strokes }) }, mergedNoteCount };
}

/** Counts played notes, including those within ornaments. */
export function countNotes(lanes: Lane[]): number {
  return sumValues(lanes.flatMap(({ notes }) => notes.map(({ noteCount }) => noteCount)));
}

function findLayoutNote(
  layout: RhythmLayout | undefined,
  noteNumber: number,
): RhythmLayout['notes'][number] | undefined {
  return layout?.notes.find(([listedNumber]) => listedNumber === noteNumber);
}

function getRowSound({ settings }: ImportRow): Sound | undefined {
  return findSound(settings.soundId);
}

/** General MIDI order puts the kick first, then the snare, then cymbals and percussion. */
function getSortKey(row: ImportRow): number {
  return getRowSound(row)!.generalMidiNote;
}
