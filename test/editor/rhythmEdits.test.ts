import { expect, test } from 'vitest';
import { findOwnPhrase, removePatternTrack, setPhrase } from '../../src/music/edits/barEdits';
import { addPattern, setPatternBars } from '../../src/music/edits/patternEdits';
import { createSilentPhrase } from '../../src/music/edits/phraseEdits';
import { createPreviewRhythm } from '../../src/music/edits/previewRhythm';
import { addRow, removeRow, setRowSound } from '../../src/music/edits/rowEdits';
import { setGrid, setTempo, setTimeSignature } from '../../src/music/edits/timingEdits';
import { planBar } from '../../src/music/planBar';
import { chooseTempo } from '../../src/music/tempo';
import { createBar } from '../../src/music/transport/bar';
import {
  createPattern,
  createRhythm,
  createTrack,
  formatSteps,
  PLAIN_SETTINGS,
} from '../support/builders';

const INTRO_ROW = { patternId: 'intro', barIndex: 0, rowIndex: 0 } as const;
const BELL = createTrack('.2.. .... .... ....', { soundId: 'agogo-low' });
const CAIXA = createTrack('3... 3... 3... 3...');

function listHitBeats(section, rhythm) {
  return planBar(createBar(section, rhythm), PLAIN_SETTINGS, 0).map(({ beat }) => beat);
}

test('a ninth row is refused', () => {
  const rhythm = createRhythm({ tracks: Array(8).fill(CAIXA) });
  expect(addRow(rhythm, 'agogo-low', 0).tracks).toHaveLength(8);
});

test('the only row cannot be removed', () => {
  expect(removeRow(createRhythm(), 0).tracks).toHaveLength(1);
});

test('removing a row keeps the other rows attached to their pattern tracks', () => {
  const tracks = [
    { ...CAIXA, row: 0 },
    { ...BELL, row: 1 },
  ];
  const rhythm = createRhythm({ tracks: [CAIXA, BELL], intro: { bars: 1, tracks } });
  expect(removeRow(rhythm, 0).intro!.tracks).toEqual([{ ...BELL, row: 0 }]);
});

test('a pattern track without a row index follows its row to a sound that another row has', () => {
  const rhythm = createRhythm({ tracks: [CAIXA, BELL], intro: { bars: 1, tracks: [BELL] } });
  const edited = setRowSound(rhythm, 1, CAIXA.soundId, (stroke) => stroke);
  expect(findOwnPhrase(edited, { ...INTRO_ROW, rowIndex: 1 })?.steps).toEqual(BELL.steps);
});

test('editing one bar of a row that a pattern left out keeps the groove in the other bars', () => {
  const rhythm = createRhythm({ intro: { bars: 2, tracks: [] } });
  const edited = setPhrase(rhythm, { ...INTRO_ROW, barIndex: 1 }, BELL);
  expect(formatSteps(edited.intro!.tracks[0])).toBe(formatSteps(CAIXA) + formatSteps(BELL));
});

test('a cleared pattern row is silent', () => {
  const rhythm = createRhythm({ intro: { bars: 1, tracks: [] } });
  expect(listHitBeats('intro', setPhrase(rhythm, INTRO_ROW, createSilentPhrase(16)))).toEqual([]);
});

test('a row removed from a pattern plays its groove', () => {
  const rhythm = createRhythm({ intro: createPattern('..3. .... .... ....') });
  expect(listHitBeats('intro', removePatternTrack(rhythm, INTRO_ROW))).toEqual([0, 1, 2, 3]);
});

test('added bars repeat the pattern', () => {
  const [first, second] = ['3...............', '2222............'];
  const rhythm = createRhythm({ fills: [createPattern(first, second)] });
  expect(formatSteps(setPatternBars(rhythm, 0, 3).fills[0].tracks[0])).toBe(first + second + first);
});

test('a new ending is one hit of every row on the downbeat', () => {
  const rhythm = addPattern(createRhythm({ tracks: [CAIXA, BELL] }), 'ending');
  expect(listHitBeats('ending', rhythm)).toEqual([0, 0]);
});

test('a pattern keeps its grid when that of the groove changes', () => {
  const rhythm = createRhythm({ intro: { bars: 1, tracks: [CAIXA] } });
  expect(setGrid(rhythm, 'groove', 24)).toMatchObject({
    stepsPerBar: 24,
    intro: { stepsPerBar: 16 },
  });
});

test('hits keep their beats in another meter', () => {
  const rhythm = createRhythm({ tracks: [createTrack('3..2 ..2. 3... 3333')] });
  expect(listHitBeats('groove', setTimeSignature(rhythm, '3/4'))).toEqual([0, 0.75, 1.5, 2]);
});

test.each([
  ['3/4', 16],
  ['6/8', 24],
] as const)('%s becomes 4/4 with %i steps', (timeSig, expected) => {
  const rhythm = setTimeSignature(createRhythm(), timeSig);
  expect(setTimeSignature(rhythm, '4/4').stepsPerBar).toBe(expected);
});

test('an edited tempo applies even within the range of the preset', () => {
  const rhythm = createRhythm({ tempo: 100, tempoRange: [80, 130] });
  expect(chooseTempo(setTempo(rhythm, 90), 120)).toBe(90);
});

test('a looped triplet fill leaves the other rows on their own grid', () => {
  const rhythm = createRhythm({
    tracks: [CAIXA, BELL],
    fills: [createPattern('..3... ...... ...... ......')],
  });
  const preview = createPreviewRhythm(rhythm, { patternId: 0, barIndex: 0 }, true);
  expect(listHitBeats('groove', preview)).toEqual([1 / 4, 1 / 3]);
});
