import { expect, test } from 'vitest';
import {
  changeRhythmTempo,
  clearStep,
  redoEdit,
  rotateSelectedRow,
  tapStep,
  undoEdit,
} from '../../src/state/editor/editCommands';
import { selectHasUnsavedChanges } from '../../src/state/editor/editorSelectors';
import { selectionChanged } from '../../src/state/editor/editorSlice';
import { chooseStroke } from '../../src/state/editor/previewCommands';
import { createPattern, createRhythm, createTrack, formatSteps } from '../support/builders';
import { openEditor } from './editorSupport';

const BUZZ_TRACK = createTrack('2... .... .... ....', { strokes: ['buzz'] });

test('a tap writes the chosen stroke', () => {
  const { dispatch, getDocument } = openEditor();
  dispatch(chooseStroke('flam'));
  dispatch(tapStep(0, 1));
  expect(getDocument().rhythm.tracks[0].strokes![1]).toBe('flam');
});

test('a hit keeps its stroke until one is chosen', () => {
  const { dispatch, getDocument } = openEditor(createRhythm({ tracks: [BUZZ_TRACK] }));
  dispatch(tapStep(0, 0));
  const [{ steps, strokes }] = getDocument().rhythm.tracks;
  expect([steps[0], strokes![0]]).toEqual([3, 'buzz']);
});

test('choosing the default stroke removes another stroke from a hit', () => {
  const { dispatch, getDocument } = openEditor(createRhythm({ tracks: [BUZZ_TRACK] }));
  dispatch(chooseStroke('hit'));
  dispatch(tapStep(0, 0));
  expect(getDocument().rhythm.tracks[0].strokes).toBeUndefined();
});

test('a chosen stroke does not carry over to another row', () => {
  const bell = createTrack('.'.repeat(16), { soundId: 'agogo-low' });
  const { dispatch, getDocument } = openEditor(createRhythm({ tracks: [BUZZ_TRACK, bell] }));
  dispatch(chooseStroke('rimshot'));
  dispatch(tapStep(1, 0));
  expect(getDocument().rhythm.tracks[1].strokes).toBeUndefined();
});

test('redo repeats an undone edit', () => {
  const { dispatch, getDocument } = openEditor();
  for (const command of [tapStep(0, 1), tapStep(0, 2), undoEdit(), undoEdit(), redoEdit()])
    dispatch(command);
  expect(formatSteps(getDocument().rhythm.tracks[0])).toBe('32..3...3...3...');
});

test('a new edit ends redo', () => {
  const { dispatch, getDocument } = openEditor();
  for (const command of [tapStep(0, 1), undoEdit(), tapStep(0, 2), redoEdit()]) dispatch(command);
  expect(formatSteps(getDocument().rhythm.tracks[0])).toBe('3.2.3...3...3...');
});

test('each undo group is one undo step', () => {
  const { dispatch, getDocument } = openEditor();
  for (const groupId of ['first', 'second', 'second']) dispatch(rotateSelectedRow(1, groupId));
  dispatch(undoEdit());
  expect(formatSteps(getDocument().rhythm.tracks[0])).toBe('.3...3...3...3..');
});

test('an edit that changes nothing adds no undo step', () => {
  const { dispatch, getDocument } = openEditor();
  dispatch(clearStep(0, 1));
  expect(getDocument().undoStack).toEqual([]);
});

test('undo shows the pattern that it changed', () => {
  const { dispatch, getDocument } = openEditor(
    createRhythm({ intro: createPattern('3'.repeat(16)) }),
  );
  dispatch(selectionChanged({ patternId: 'intro' }));
  dispatch(clearStep(0, 0));
  dispatch(selectionChanged({ patternId: 'groove' }));
  dispatch(undoEdit());
  expect(getDocument().selection.patternId).toBe('intro');
});

test('reverting an edit by hand leaves no unsaved changes', () => {
  const { dispatch, getState } = openEditor();
  dispatch(tapStep(0, 1));
  dispatch(clearStep(0, 1));
  expect(selectHasUnsavedChanges(getState())).toBe(false);
});

test('a ring offset is the shorter way round', () => {
  const { dispatch, getDocument } = openEditor();
  dispatch(rotateSelectedRow(15));
  expect(getDocument().selection.ringOffsets).toEqual({ 0: -1 });
});

test('the transport follows an edit of the tempo', () => {
  const { dispatch, getState } = openEditor();
  dispatch(changeRhythmTempo(88));
  expect(getState().records.settings.bpm).toBe(88);
});
