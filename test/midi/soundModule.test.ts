import { expect, test } from 'vitest';
import { BUILT_IN_RHYTHMS } from '../../src/library/rhythms/catalog';
import { listAlternativeStrokes } from '../../src/library/sounds/catalog';
import { findNoteStroke, getStrokeNote } from '../../src/midi/noteMap';
import { getLayerIndex, getVelocityGain, LAYER_LEVELS_DB } from '../../src/music/velocity';
import { flushPromises } from '../support/simulatedOutput';
import { createMidiApp, START_TIME, type MidiApp } from './midiApp';

function createModuleApp(records = {}) {
  return createMidiApp({
    'settings/soundModuleOn': true,
    'settings/soundSetId': 'batucada',
    ...records,
  });
}

function listPlayedHits({ output }: MidiApp) {
  output.advanceBy(2);
  return output.listPlayedHits();
}

test.each([
  [127, 'v4'],
  [96, 'v3'],
  [64, 'v2'],
  [1, 'v1'],
])('velocity %i plays layer %s at once', async (velocity, layer) => {
  const app = await createModuleApp();
  app.sendNote(39, velocity);
  expect(listPlayedHits(app)).toMatchObject([
    { soundId: 'caixa-hit', time: START_TIME, path: expect.stringContaining(layer) },
  ]);
});

test('a note loads no sample, because the set is loaded beforehand', async () => {
  const app = await createModuleApp();
  const loadedCount = app.output.loadedPaths.length;
  for (let note = 0; note < 128; note++) app.sendNote(note);
  await flushPromises();
  expect(app.output.loadedPaths).toHaveLength(loadedCount);
  expect(listPlayedHits(app).filter(({ path }) => path.includes('v4'))).toHaveLength(128);
});

test('a note that another app sends ahead plays at its timestamp', async () => {
  const app = await createModuleApp();
  app.midi.playBytes([0x90, 39, 100], (START_TIME + 0.25) * 1000);
  expect(listPlayedHits(app)).toMatchObject([{ time: START_TIME + 0.25 }]);
});

test('"Current rhythm" follows the selected pad', async () => {
  const app = await createModuleApp({
    'settings/soundSetId': 'current-rhythm',
    'settings/midiMode': 'pc',
  });
  app.sendProgram(1);
  app.sendNote(36);
  expect(listPlayedHits(app)).toMatchObject([{ soundId: 'agogo-low' }]);
});

test('a note changes no state', async () => {
  const app = await createModuleApp();
  const state = app.store.getState();
  app.sendNote(55);
  expect(app.store.getState()).toBe(state);
});

test('Program Change still controls the app', async () => {
  const app = await createModuleApp();
  app.sendProgram(13);
  expect(app.getStatus().state).toBe('playing');
});

test.each([
  ['slots', 72, 'surdo-primeira-muted'],
  ['slots', 44, 'surdo-primeira-open'],
  ['slots', 35, 'agogo-low'],
  ['generalMidi', 38, 'caixa-hit'],
  ['generalMidi', 67, 'agogo-high'],
])('in the %s map, note %i plays %s', async (noteMapId, note, soundId) => {
  const app = await createModuleApp({ 'settings/noteMapId': noteMapId });
  app.sendNote(note);
  expect(listPlayedHits(app)).toMatchObject([{ soundId }]);
});

test('every stroke of every built-in rhythm comes back from its slot note', () => {
  for (const { tracks } of BUILT_IN_RHYTHMS) {
    const rowSoundIds = tracks.map(({ soundId }) => soundId);
    const rowStrokes = rowSoundIds.flatMap((rowSoundId, rowIndex) =>
      [null, ...listAlternativeStrokes(rowSoundId)].map((stroke) => ({
        rowIndex,
        rowSoundId,
        stroke,
      })),
    );
    const notes = rowStrokes.map((rowStroke) => getStrokeNote(rowStroke, 'slots'));
    expect(Math.max(...notes)).toBeLessThan(128);
    expect(notes.map((note) => findNoteStroke(note, rowSoundIds, 'slots'))).toEqual(rowStrokes);
  }
});

test('loudness rises with velocity in steps of less than 1 dB', () => {
  const getLevelDb = (velocity: number) =>
    LAYER_LEVELS_DB[getLayerIndex(velocity)] + 20 * Math.log10(getVelocityGain(velocity));
  for (let velocity = 2; velocity <= 120; velocity++) {
    const stepDb = getLevelDb(velocity) - getLevelDb(velocity - 1);
    expect(stepDb).toBeGreaterThan(0);
    expect(stepDb).toBeLessThan(1);
  }
});
