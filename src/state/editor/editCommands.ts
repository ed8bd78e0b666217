import type { UnknownAction } from '@reduxjs/toolkit';
import { findSound } from '../../library/sounds/catalog';
import { getPhrase, setPhrase } from '../../music/edits/barEdits';
import {
  cycleStep,
  getStep,
  REST_STEP,
  rotatePhrase,
  setStep,
} from '../../music/edits/phraseEdits';
import { setTempo } from '../../music/edits/timingEdits';
import type { Phrase } from '../../music/phrase';
import { REST, type Rhythm } from '../../music/rhythm';
import type { Command } from '../rootReducer';
import { recordsChanged } from '../storage/recordsSlice';
import { applyRhythmTempo } from '../transport/transportCommands';
import { playTabSet } from '../transport/transportSlice';
import type { EditorSelection } from './editorSelection';
import { selectHasUnsavedChanges, selectIsOtherRhythmPlaying } from './editorSelectors';
import { editRedone, editUndone, rhythmEdited, selectionChanged } from './editorSlice';
import { auditionSelectedRow } from './previewCommands';

export type RhythmEdit = (rhythm: Rhythm, selection: EditorSelection) => Rhythm;

export interface EditOptions {
  /** Consecutive edits with the same id, such as those of one drag, are one undo step. */
  undoGroupId?: string;
  /** Applied together with the edit, so that undo reverts both. */
  selection?: Partial<EditorSelection>;
}

/** Applies a pure edit to the open rhythm. An edit that changes nothing adds no undo step. */
export function applyEdit(edit: RhythmEdit, options: EditOptions = {}): Command {
  return (dispatch, getState) => {
    const { document } = getState().editor;
    if (!document) return;
    const edited = edit(document.rhythm, document.selection);
    const selection = { ...document.selection, ...options.selection };
    if (haveEqualContent(edited, document.rhythm)) {
      dispatch(selectionChanged(selection));
      return;
    }
    const { baseline } = document;
    const rhythm = baseline && haveEqualContent(edited, baseline) ? baseline : edited;
    dispatch(changeDocument(rhythmEdited({ rhythm, selection, undoGroupId: options.undoGroupId })));
  };
}

/** Edits the selected row in the selected bar. */
export function applyPhraseEdit(edit: (phrase: Phrase) => Phrase, options?: EditOptions): Command {
  return applyEdit(
    (rhythm, selection) => setPhrase(rhythm, selection, edit(getPhrase(rhythm, selection))),
    options,
  );
}

/** Applies a seeded edit with a new seed. */
export function applyRandomEdit(
  edit: (rhythm: Rhythm, selection: EditorSelection, seed: number) => Rhythm,
): Command {
  return applyEdit((rhythm, selection) =>
    edit(rhythm, selection, Math.floor(Math.random() * 2 ** 31)),
  );
}

export function undoEdit(): Command {
  return changeDocument(editUndone());
}

export function redoEdit(): Command {
  return changeDocument(editRedone());
}

/** Selects the step and gives it the chosen stroke or its next velocity. */
export function tapStep(rowIndex: number, stepIndex: number): Command {
  return (dispatch, getState) => {
    dispatch(selectionChanged({ rowIndex, stepIndex }));
    const { document } = getState().editor;
    const track = document?.rhythm.tracks[rowIndex];
    if (!document || !track) return;

    const previousStep = getStep(getPhrase(document.rhythm, document.selection), stepIndex);
    const stroke = document.selection.stroke ?? previousStep.stroke;
    const isDefaultStroke = stroke === findSound(track.soundId)?.stroke;
    const step = cycleStep(previousStep, isDefaultStroke ? null : stroke);
    dispatch(applyPhraseEdit((phrase) => setStep(phrase, stepIndex, step)));
    if (step.velocity !== REST) dispatch(auditionSelectedRow(step.stroke, step.velocity));
  };
}

export function clearStep(rowIndex: number, stepIndex: number): Command {
  return (dispatch) => {
    dispatch(selectionChanged({ rowIndex, stepIndex }));
    dispatch(applyPhraseEdit((phrase) => setStep(phrase, stepIndex, REST_STEP)));
  };
}

/** Moves the selected row's hits `stepCount` steps later, or earlier if it is negative. */
export function rotateSelectedRow(stepCount: number, undoGroupId?: string): Command {
  return (dispatch, getState) => {
    const { document } = getState().editor;
    if (!document) return;
    const { rowIndex, ringOffsets } = document.selection;
    const { length } = getPhrase(document.rhythm, document.selection).steps;
    const totalSteps = (ringOffsets[rowIndex] ?? 0) + stepCount;
    // The equivalent offset nearest to zero: 15 of 16 steps later is one step earlier.
    const offset = totalSteps - length * Math.ceil(totalSteps / length - 0.5);
    const selection = { ringOffsets: { ...ringOffsets, [rowIndex]: offset } };
    dispatch(
      applyPhraseEdit((phrase) => rotatePhrase(phrase, stepCount), { undoGroupId, selection }),
    );
  };
}

/** The transport follows, unless it is playing something else or its tempo is locked. */
export function changeRhythmTempo(tempo: number, undoGroupId?: string): Command {
  return (dispatch, getState) => {
    dispatch(applyEdit((rhythm) => setTempo(rhythm, tempo), { undoGroupId }));
    const { draft } = getState().editor;
    if (draft && !selectIsOtherRhythmPlaying(getState())) dispatch(applyRhythmTempo(draft));
  };
}

/** Dispatches `action` and stores the result as a draft, so that it survives a crash. */
function changeDocument(action: UnknownAction): Command {
  return (dispatch, getState) => {
    const previousRhythm = getState().editor.document?.rhythm;
    dispatch(action);
    const rhythm = getState().editor.document?.rhythm;
    if (!rhythm || rhythm === previousRhythm) return;
    dispatch(playTabSet('editor'));
    const value = selectHasUnsavedChanges(getState())
      ? { ...rhythm, updatedAt: new Date().toISOString() }
      : null;
    dispatch(recordsChanged([{ collection: 'drafts', id: rhythm.id, value }]));
  };
}

function haveEqualContent(a: Rhythm, b: Rhythm): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
