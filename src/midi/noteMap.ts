import { listAlternativeStrokes } from '../library/sounds/catalog';
import { MAX_ROW_COUNT } from '../music/rhythm';

const FIRST_SLOT_NOTE = 36;
const FIRST_OTHER_STROKE_NOTE = 72;

/**
 * Returns the MIDI note of a stroke. Notes 36-43 are the default strokes of rows 1-8. The
 * instrument's other strokes follow in catalogue order, at 72-79, 80-87 and so on.
 */
export function getSlotNote(rowIndex: number, rowSoundId: string, stroke: string | null): number {
  const otherStrokeIndex =
    stroke === null ? -1 : listAlternativeStrokes(rowSoundId).indexOf(stroke);
  if (otherStrokeIndex === -1) return FIRST_SLOT_NOTE + rowIndex;
  return FIRST_OTHER_STROKE_NOTE + otherStrokeIndex * MAX_ROW_COUNT + rowIndex;
}
