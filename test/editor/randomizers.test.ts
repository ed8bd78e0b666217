import { expect, test } from 'vitest';
import { replaceRowSound } from '../../src/library/randomizers/instrumentRows';
import { randomizePattern, randomizeRow } from '../../src/library/randomizers/randomizePattern';
import { randomizeSounds } from '../../src/library/randomizers/randomizeSounds';
import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { INSTRUMENTS, findSoundInstrument } from '../../src/library/sounds/catalog';
import { countHits } from '../../src/music/edits/phraseEdits';
import { setGrid, setTimeSignature } from '../../src/music/edits/timingEdits';
import { getAllowedGrids } from '../../src/music/meter';
import { ORNAMENTS, TIME_SIGNATURES } from '../../src/music/rhythm';
import { createRhythm, createTrack } from '../support/builders';

const GROOVE = { patternId: 'groove', barIndex: 0 } as const;
const SEEDS = [...Array(50).keys()];
const batucada = findBuiltInRhythm('batucada')!;

function createSoloRhythm(soundId: string) {
  return createRhythm({ tracks: [createTrack('.'.repeat(16), { soundId })] });
}

function listRandomTracks(soundId: string) {
  return SEEDS.map((seed) => randomizePattern(createSoloRhythm(soundId), GROOVE, seed).tracks[0]);
}

/** The fraction of the random tracks' steps at `stepIndices` that are hits. */
function measureDensity(soundId: string, stepIndices = [...Array(16).keys()]) {
  const steps = listRandomTracks(soundId).flatMap((track) =>
    stepIndices.map((index) => track.steps[index]),
  );
  return countHits({ steps }) / steps.length;
}

function listInstruments(rhythm) {
  return rhythm.tracks.map(({ soundId }) => findSoundInstrument(soundId)!);
}

const RANDOMIZERS = [
  ['pattern', (seed) => randomizePattern(batucada, GROOVE, seed)],
  ['sound', (seed) => randomizeSounds(batucada, seed)],
] as const;

test.each(RANDOMIZERS)('the %s randomizer repeats its result for one seed', (_, randomize) => {
  expect(randomize(7)).toEqual(randomize(7));
});

test.each(RANDOMIZERS)('the %s randomizer has another result for each seed', (_, randomize) => {
  expect(new Set(SEEDS.map((seed) => JSON.stringify(randomize(seed)))).size).toBe(SEEDS.length);
});

test.each(RANDOMIZERS)('the %s randomizer writes only strokes that the row has', (_, randomize) => {
  for (const { soundId, strokes = [] } of SEEDS.flatMap((seed) => randomize(seed).tracks)) {
    const instrumentStrokes = findSoundInstrument(soundId)!.sounds.map(({ stroke }) => stroke);
    expect([null, ...ORNAMENTS, ...instrumentStrokes]).toEqual(expect.arrayContaining(strokes));
  }
});

test('a shaker gets more hits than a bell, and a bell more than a surdo', () => {
  expect(measureDensity('ganza-shake')).toBeGreaterThan(measureDensity('agogo-low') + 0.2);
  expect(measureDensity('agogo-low')).toBeGreaterThan(measureDensity('surdo-primeira-open') + 0.1);
});

test('a surdo marks the beats', () => {
  expect(measureDensity('surdo-primeira-open', [0, 4, 8, 12])).toBeGreaterThan(0.75);
  expect(measureDensity('surdo-primeira-open', [1, 5, 9, 13])).toBeLessThan(0.1);
});

test('a crash cymbal stays sparse', () => {
  expect(Math.max(...listRandomTracks('crash-hit').map(countHits))).toBeLessThanOrEqual(2);
});

test.each(TIME_SIGNATURES)('every instrument gets hits on every grid of %s', (timeSig) => {
  for (const stepsPerBar of getAllowedGrids(timeSig)) {
    for (const [seed, { sounds }] of INSTRUMENTS.entries()) {
      const rhythm = setGrid(
        setTimeSignature(createSoloRhythm(sounds[0].id), timeSig),
        'groove',
        stepsPerBar,
      );
      expect(countHits(randomizePattern(rhythm, GROOVE, seed).tracks[0])).toBeGreaterThan(0);
    }
  }
});

test('randomizing one row leaves the others', () => {
  const { tracks } = randomizeRow(batucada, { ...GROOVE, rowIndex: 0 }, 1);
  expect(tracks.slice(1)).toEqual(batucada.tracks.slice(1));
});

test('randomizing a fill leaves out the rows that keep their groove', () => {
  const listFillRows = (rhythm) => rhythm.fills[0].tracks.map(({ row }) => row).sort();
  const rhythm = randomizePattern(batucada, { patternId: 0, barIndex: 0 }, 1);
  expect(listFillRows(rhythm)).toEqual(listFillRows(batucada));
});

test('each row gets another instrument of its role', () => {
  const originals = listInstruments(batucada);
  for (const seed of SEEDS) {
    listInstruments(randomizeSounds(batucada, seed)).forEach(({ id, role }, rowIndex) => {
      expect(role).toBe(originals[rowIndex].role);
      expect(id).not.toBe(originals[rowIndex].id);
    });
  }
});

test('no instrument is drawn for two rows', () => {
  for (const seed of SEEDS) {
    expect(new Set(listInstruments(randomizeSounds(batucada, seed))).size).toBe(
      batucada.tracks.length,
    );
  }
});

test('a two-tone part keeps two tones on an instrument with other strokes', () => {
  const bell = createTrack('33', { soundId: 'agogo-low', strokes: [null, 'high'] });
  const { tracks } = replaceRowSound(createRhythm({ tracks: [bell] }), 0, 'triangulo-closed');
  expect(tracks[0].strokes).toEqual([null, 'open']);
});
