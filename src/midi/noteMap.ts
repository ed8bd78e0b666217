import { findSound, listAlternativeStrokes, resolveStroke } from '../library/sounds/catalog';
import { MAX_ROW_COUNT } from '../music/rhythm';

export const NOTE_MAP_IDS = ['slots', 'generalMidi'] as const;
export type NoteMapId = (typeof NOTE_MAP_IDS)[number];

const FIRST_SLOT_NOTE = 36;
const FIRST_OTHER_STROKE_NOTE = 72;
const PITCH_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];

/** One stroke of one row of a rhythm or sound set. */
export interface RowStroke {
  rowIndex: number;
  /** The row's default sound. */
  rowSoundId: string;
  /** A stroke name, or null for the default sound. */
  stroke: string | null;
}

/** Note 60 is C3. */
export function getNoteName(noteNumber: number): string {
  return `${PITCH_NAMES[noteNumber % 12]}${Math.floor(noteNumber / 12) - 2}`;
}

export function getStrokeNote(rowStroke: RowStroke, noteMapId: NoteMapId): number {
  const sound = resolveStroke(rowStroke.rowSoundId, rowStroke.stroke);
  return noteMapId === 'generalMidi' && sound ? sound.generalMidiNote : getSlotNote(rowStroke);
}

/**
 * The inverse of `getStrokeNote` for the rows with the default sounds `rowSoundIds`. A note outside
 * the map wraps onto the rows. Returns undefined only when there are no rows.
 */
export function findNoteStroke(
  noteNumber: number,
  rowSoundIds: string[],
  noteMapId: NoteMapId,
): RowStroke | undefined {
  const defaultStrokes = rowSoundIds
    .map((rowSoundId, rowIndex): RowStroke => ({ rowIndex, rowSoundId, stroke: null }))
    .filter(({ rowSoundId }) => findSound(rowSoundId));
  const otherStrokes = defaultStrokes.flatMap((row) =>
    listAlternativeStrokes(row.rowSoundId).map((stroke) => ({ ...row, stroke })),
  );
  const mappedStroke = [...defaultStrokes, ...otherStrokes].find(
    (rowStroke) => getStrokeNote(rowStroke, noteMapId) === noteNumber,
  );
  const firstNote =
    noteNumber < FIRST_OTHER_STROKE_NOTE ? FIRST_SLOT_NOTE : FIRST_OTHER_STROKE_NOTE;
  const slotIndex = (((noteNumber - firstNote) % MAX_ROW_COUNT) + MAX_ROW_COUNT) % MAX_ROW_COUNT;
  return mappedStroke ?? defaultStrokes[slotIndex % defaultStrokes.length];
}

/**
 * Notes 36-43 are the default strokes of rows 1-8. The instrument's other strokes follow in
 * catalogue order, at 72-79, 80-87 and so on.
 */
function getSlotNote({ rowIndex, rowSoundId, stroke }: RowStroke): number {
  const otherStrokeIndex =
    stroke === null ? -1 : listAlternativeStrokes(rowSoundId).indexOf(stroke);
  if (otherStrokeIndex === -1) return FIRST_SLOT_NOTE + rowIndex;
  return FIRST_OTHER_STROKE_NOTE + otherStrokeIndex * MAX_ROW_COUNT + rowIndex;
}
