import * as fc from 'fast-check';
import { parse } from 'valibot';
import { expect, test } from 'vitest';
import { rhythmSchema } from '../../src/formats/rhythmSchema';
import { addInstrumentRow, replaceRowSound } from '../../src/library/randomizers/instrumentRows';
import { randomizePattern, randomizeRow } from '../../src/library/randomizers/randomizePattern';
import { randomizeSounds } from '../../src/library/randomizers/randomizeSounds';
import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { removePatternTrack } from '../../src/music/edits/barEdits';
import { setPattern } from '../../src/music/edits/patternAccess';
import { addPattern, setPatternBars } from '../../src/music/edits/patternEdits';
import { createEuclideanPhrase } from '../../src/music/edits/phraseEdits';
import { removeRow, updateRow } from '../../src/music/edits/rowEdits';
import { setFeelOffset, setGrid, setTimeSignature } from '../../src/music/edits/timingEdits';
import { ORNAMENTS, TIME_SIGNATURES } from '../../src/music/rhythm';
import { deleteDocument, editNewRhythm, editRhythm } from '../../src/state/editor/documentCommands';
import {
  applyEdit,
  applyPhraseEdit,
  changeRhythmTempo,
  clearStep,
  redoEdit,
  rotateSelectedRow,
  tapStep,
  undoEdit,
} from '../../src/state/editor/editCommands';
import { selectionChanged } from '../../src/state/editor/editorSlice';
import { createTestApp } from '../support/testApp';

const SEED = 1;

const createRange = (min: number, max: number) => fc.integer({ min, max });
const patternIds = fc.constantFrom('groove', 'intro', 'ending', 0, 1, 5);
const soundIds = fc.constantFrom(...SOUNDS.map(({ id }) => id));

/** `edit` receives the rhythm, the selection and one of `values`. */
function createEditArbitrary(values, edit) {
  return values.map((value) => applyEdit((rhythm, selection) => edit(rhythm, selection, value)));
}

function applyToSelectedStep(createCommand) {
  return (dispatch, getState) => {
    const { rowIndex, stepIndex } = getState().editor.document.selection;
    dispatch(createCommand(rowIndex, stepIndex));
  };
}

const selections = fc.record({
  patternId: patternIds,
  barIndex: createRange(0, 3),
  rowIndex: createRange(0, 7),
  stepIndex: createRange(0, 23),
  stroke: fc.constantFrom(null, ...ORNAMENTS),
});

const commands = fc.oneof(
  { weight: 5, arbitrary: selections.map((selection) => selectionChanged(selection)) },
  fc.constantFrom(tapStep, clearStep).map(applyToSelectedStep),
  fc.constantFrom(undoEdit(), redoEdit(), applyEdit(removePatternTrack)),
  fc.constant(applyEdit((rhythm, { rowIndex }) => removeRow(rhythm, rowIndex))),
  createRange(-30, 30).map((stepCount) => rotateSelectedRow(stepCount)),
  createRange(40, 240).map((tempo) => changeRhythmTempo(tempo)),
  createRange(0, 16).map((hitCount) =>
    applyPhraseEdit(({ steps }) => createEuclideanPhrase(steps.length, hitCount)),
  ),
  createEditArbitrary(soundIds, (rhythm, _, soundId) => addInstrumentRow(rhythm, soundId)),
  createEditArbitrary(soundIds, (rhythm, { rowIndex }, id) =>
    replaceRowSound(rhythm, rowIndex, id),
  ),
  createEditArbitrary(createRange(0, 100), (rhythm, { rowIndex }, percent) =>
    updateRow(rhythm, rowIndex, { jamProbability: percent / 100 }),
  ),
  createEditArbitrary(patternIds, (rhythm, _, patternId) => addPattern(rhythm, patternId)),
  createEditArbitrary(patternIds, (rhythm, _, patternId) => setPattern(rhythm, patternId, null)),
  createEditArbitrary(createRange(1, 4), (rhythm, { patternId }, bars) =>
    setPatternBars(rhythm, patternId, bars),
  ),
  createEditArbitrary(fc.constantFrom(16, 24), (rhythm, { patternId }, grid) =>
    setGrid(rhythm, patternId, grid),
  ),
  createEditArbitrary(fc.constantFrom(...TIME_SIGNATURES), (rhythm, _, timeSig) =>
    setTimeSignature(rhythm, timeSig),
  ),
  createEditArbitrary(createRange(-50, 50), (rhythm, _, percent) =>
    setFeelOffset(rhythm, 2, percent / 100),
  ),
  createEditArbitrary(fc.nat(), randomizePattern),
  createEditArbitrary(fc.nat(), randomizeRow),
  createEditArbitrary(fc.nat(), (rhythm, _, seed) => randomizeSounds(rhythm, seed)),
);
const commandSequences = fc.array(commands, { minLength: 20, maxLength: 40 });

const { dispatch, getState } = createTestApp().store;
const getDocument = () => getState().editor.document!;

function assertEditsStayValid(openCommand, parameters) {
  const property = fc.property(commandSequences, (sequence) => {
    for (const command of [openCommand, ...sequence]) {
      dispatch(command);
      expect(() => parse(rhythmSchema, getDocument().rhythm)).not.toThrow();
    }
    dispatch(deleteDocument());
  });
  fc.assert(property, parameters);
}

test('every edit of a new rhythm can be loaded again', () => {
  assertEditsStayValid(editNewRhythm('Untitled'), { seed: SEED, numRuns: 200 });
});

test('every edit of a copy of each built-in rhythm can be loaded again', () => {
  BUILT_IN_RHYTHMS.forEach((rhythm, seed) =>
    assertEditsStayValid(editRhythm(rhythm), { seed, numRuns: 1 }),
  );
});

test('undoing every edit restores the rhythm and removes its draft', () => {
  const property = fc.property(commandSequences, (sequence) => {
    dispatch(editRhythm(BUILT_IN_RHYTHMS[0]));
    const expected = structuredClone(getDocument().rhythm);
    for (const command of sequence) dispatch(command);
    while (getDocument().undoStack.length > 0) dispatch(undoEdit());
    expect(getDocument().rhythm).toEqual(expected);
    expect(getState().records.drafts).toEqual({});
  });
  fc.assert(property, { seed: SEED, numRuns: 30 });
});
