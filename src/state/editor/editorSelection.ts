import { getPatternMeter, type PhraseAddress } from '../../music/edits/barEdits';
import { findPattern } from '../../music/edits/patternAccess';
import { clamp } from '../../music/math';
import type { Rhythm } from '../../music/rhythm';

/** The bar on screen, and the row and step that edits apply to. */
export interface EditorSelection extends PhraseAddress {
  stepIndex: number;
  /** The stroke or ornament that a tap writes. Until one is chosen, a hit keeps its own. */
  stroke: string | null;
  /** Steps by which each ring has been rotated since the bar was selected, by row index. */
  ringOffsets: Record<number, number>;
}

export const INITIAL_SELECTION: EditorSelection = {
  patternId: 'groove',
  barIndex: 0,
  rowIndex: 0,
  stepIndex: 0,
  stroke: null,
  ringOffsets: {},
};

/** A state that undo and redo can return to. */
export interface EditorSnapshot {
  rhythm: Rhythm;
  selection: EditorSelection;
}

/** Fits `next.selection` to `next.rhythm`, and resets what belonged to the previous row or bar. */
export function reconcileSelection(previous: EditorSnapshot, next: EditorSnapshot): EditorSnapshot {
  const { rhythm } = next;
  const selection = clampSelection(next);
  const isSameRow = getRowKey(previous) === getRowKey({ rhythm, selection });
  const isSameBar = getBarKey(previous) === getBarKey({ rhythm, selection });
  return {
    rhythm,
    selection: {
      ...selection,
      stroke: isSameRow ? selection.stroke : null,
      ringOffsets: isSameBar ? selection.ringOffsets : {},
    },
  };
}

function clampSelection({ rhythm, selection }: EditorSnapshot): EditorSelection {
  const pattern = findPattern(rhythm, selection.patternId);
  return {
    ...selection,
    patternId: pattern ? selection.patternId : 'groove',
    barIndex: clampIndex(selection.barIndex, pattern?.bars ?? 1),
    rowIndex: clampIndex(selection.rowIndex, rhythm.tracks.length),
    stepIndex: clampIndex(selection.stepIndex, (pattern ?? rhythm).stepsPerBar),
  };
}

function clampIndex(index: number, length: number): number {
  return clamp(index, 0, Math.max(0, length - 1));
}

function getRowKey({ rhythm, selection: { rowIndex } }: EditorSnapshot): string {
  return [rowIndex, rhythm.tracks[rowIndex]?.soundId].join();
}

function getBarKey({ rhythm, selection: { patternId, barIndex } }: EditorSnapshot): string {
  const { timeSig, stepsPerBar } = getPatternMeter(rhythm, patternId);
  return [patternId, barIndex, timeSig, stepsPerBar, rhythm.tracks.length].join();
}
