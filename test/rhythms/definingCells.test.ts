import { describe, expect, it } from 'vitest';
import { BUILT_IN_RHYTHMS, STYLES } from '../../src/library/rhythms/catalog';
import { getBeatsPerBar } from '../../src/music/meter';
import { ACCENT, GHOST, NORMAL, type Rhythm, type Track } from '../../src/music/rhythm';
import { getInstrumentType, getStroke, listActiveRows, listInvalidIds } from './rhythmQueries';

/** Positions count from 1, in sixteenths, or in eighths where the beat divides in three. */
interface Cell {
  /** One row of one of these instrument types must play the cell. */
  instruments: string[];
  /** The cell repeats after this many positions. */
  length: number;
  hits: number[];
  rests: number[];
  /** Other strokes count as rests. Defaults to every stroke. */
  strokes?: string[];
  /** Softer steps count as rests. Defaults to `NORMAL`. */
  minVelocity?: number;
  /** True for a two-bar timeline that may start with either bar. */
  isReversible?: boolean;
}

const BASS = ['surdo', 'tanta', 'bombo', 'zabumba', 'pandeiro'];
const OPEN_BASS = { instruments: BASS, strokes: ['open', 'thumb'], length: 8 };
const ANY_BASS = { ...OPEN_BASS, strokes: ['open', 'thumb', 'muted'] };
const BELL = { instruments: ['agogo', 'agogo-castanha'], length: 16 };
const RIM = { instruments: ['tamborim', 'woodblock'], length: 16 };
const KICK = { instruments: ['kick'], length: 8, minVelocity: GHOST };
const THREE_THREE_TWO = { length: 8, hits: [1, 4, 7], rests: [2, 3, 5, 6, 8] };

const OPEN_ON_BEAT_2 = { ...OPEN_BASS, hits: [5], rests: [1] };
const SAMBA_BELL = { ...BELL, hits: [1, 3, 8, 10, 15], rests: [2, 4, 9, 11, 16] };
const CONGO_BELL = { ...BELL, hits: [1, 4, 7, 11], rests: [2, 3, 5, 6, 8, 9, 10, 15, 16] };
const SAMBA_KICK = { ...KICK, hits: [1, 4, 5], rests: [2, 3, 6] };
const TWO_BEAT_KICK = { ...KICK, hits: [1, 5], rests: [2, 3, 6] };

/** By style id. An array lists alternatives. */
type CellTable = Record<string, Cell | Cell[]>;

const ENSEMBLE_CELLS = {
  'samba-enredo': OPEN_ON_BEAT_2,
  pagode: OPEN_ON_BEAT_2,
  'partido-alto': {
    instruments: ['pandeiro', 'cuica'],
    strokes: ['thumb', 'muted', 'slap', 'low', 'high'],
    length: 16,
    hits: [2, 5, 7, 9, 11, 14, 16],
    rests: [1, 3, 6, 8, 10, 12, 15],
    isReversible: true,
  },
  'samba-de-roda': { ...THREE_THREE_TWO, instruments: ['clap'] },
  choro: { ...OPEN_ON_BEAT_2, instruments: ['pandeiro'] },
  maxixe: { instruments: ['caixa', 'woodblock'], length: 8, hits: [2, 4, 5, 7], rests: [3, 6, 8] },
  'bossa-nova': [
    { ...RIM, hits: [1, 4, 7, 11, 14], rests: [3, 5, 9, 13], isReversible: true },
    { ...RIM, length: 8, hits: [1, 3, 6], rests: [2, 4, 5, 7, 8] },
    { ...SAMBA_BELL, ...RIM },
  ],
  'samba-cancao': OPEN_ON_BEAT_2,
  baiao: { ...OPEN_BASS, hits: [4], rests: [1, 2, 3, 5, 6, 8] },
  xote: { ...ANY_BASS, hits: [1, 5, 7], rests: [2, 3, 6, 8] },
  forro: { ...OPEN_BASS, hits: [1], rests: [4, 5] },
  xaxado: { ...OPEN_BASS, hits: [7], rests: [1, 2, 3, 4, 5, 6, 8] },
  'arrasta-pe': { ...ANY_BASS, hits: [1, 5], rests: [2, 4, 6, 8] },
  coco: {
    ...THREE_THREE_TWO,
    instruments: [...BASS, 'alfaia'],
    strokes: [...ANY_BASS.strokes, 'slap', 'hit'],
  },
  'samba-reggae': { ...OPEN_BASS, length: 16, hits: [13, 15], rests: [1, 5, 9] },
  ijexa: { ...BELL, hits: [1, 2, 4, 7, 9, 11, 13, 15], rests: [3, 8, 10, 12], isReversible: true },
  maracatu: { instruments: ['alfaia'], length: 16, hits: [1, 10, 14], rests: [9, 11, 13, 15] },
  'afro-samba': SAMBA_BELL,
  'capoeira-angola': { instruments: ['berimbau'], length: 8, hits: [1, 3, 7, 8], rests: [5, 6] },
  'capoeira-sao-bento': { instruments: ['berimbau'], length: 8, hits: [1, 3, 5, 7], rests: [2, 6] },
  maculele: CONGO_BELL,
  'congo-de-ouro': CONGO_BELL,
  cabula: SAMBA_BELL,
  barravento: { ...BELL, length: 12, hits: [1, 3, 5, 8, 10], rests: [2, 4, 7, 9, 11] },
  jongo: { instruments: ['clap'], length: 3, hits: [1], rests: [2] },
  marchinha: OPEN_ON_BEAT_2,
  frevo: {
    instruments: ['caixa', 'snare'],
    minVelocity: ACCENT,
    length: 16,
    hits: [1, 4, 7, 10],
    rests: [2, 3, 6, 8, 9, 11],
  },
  'marcha-rancho': OPEN_ON_BEAT_2,
  carimbo: { instruments: ['curimbo'], length: 8, hits: [1, 4, 7], rests: [2, 8] },
  ciranda: { ...OPEN_BASS, length: 16, hits: [1], rests: [5, 9, 13] },
  'bumba-meu-boi': { instruments: ['matraca'], length: 6, hits: [1, 3, 5], rests: [2, 4, 6] },
  calango: { instruments: ['pandeiro'], length: 4, hits: [1, 3, 4], rests: [] },
  caboclinho: { instruments: ['preaca'], length: 4, hits: [1], rests: [2, 4] },
  valsa: { ...OPEN_BASS, length: 12, hits: [1], rests: [5, 9] },
  guarania: { ...ANY_BASS, length: 12, hits: [1, 5, 9], rests: [3, 7, 11] },
} satisfies CellTable;

const KIT_CELLS: CellTable = {
  'samba-enredo': SAMBA_KICK,
  pagode: SAMBA_KICK,
  'partido-alto': { ...KICK, length: 16, hits: [5, 7, 9, 14, 16], rests: [1, 2, 11, 13] },
  'samba-de-roda': SAMBA_KICK,
  choro: TWO_BEAT_KICK,
  maxixe: { ...SAMBA_KICK, hits: [1, 4, 5, 7] },
  'bossa-nova': SAMBA_KICK,
  'samba-cancao': TWO_BEAT_KICK,
  'samba-funk': {
    instruments: ['snare'],
    minVelocity: ACCENT,
    length: 8,
    hits: [5],
    rests: [1, 2, 3, 4, 6, 7, 8],
  },
  baiao: { ...KICK, hits: [1, 4], rests: [2, 3, 5, 6, 8] },
  xote: { ...KICK, hits: [1, 5, 7], rests: [2, 3, 6, 8] },
  forro: { ...KICK, hits: [1, 4, 8], rests: [5] },
  xaxado: { ...KICK, ...THREE_THREE_TWO },
  'arrasta-pe': TWO_BEAT_KICK,
  coco: { ...KICK, hits: [1, 4], rests: [5, 7] },
  'samba-reggae': TWO_BEAT_KICK,
  ijexa: { ...KICK, length: 16, hits: [5, 13, 15], rests: [4, 8, 12, 16] },
  maracatu: { ...ENSEMBLE_CELLS.maracatu, instruments: ['kick'] },
  'afro-samba': SAMBA_KICK,
  barravento: { ...ENSEMBLE_CELLS.barravento, instruments: ['ride'] },
  marchinha: TWO_BEAT_KICK,
  frevo: ENSEMBLE_CELLS.frevo,
  carimbo: { instruments: ['snare'], length: 8, hits: [4, 7], rests: [1, 2, 5, 8] },
  ciranda: { ...KICK, minVelocity: ACCENT, length: 16, hits: [1], rests: [5, 9, 13] },
  valsa: { ...KICK, length: 12, hits: [1], rests: [5, 9] },
  guarania: { ...KICK, length: 12, hits: [1, 5, 9], rests: [3, 7, 11] },
};

/** Its snare plays the partido-alto line in place of the backbeat. */
const DELIBERATE_VARIANT_ID = 'kit-funk-de-partido';

function rowPlaysCell(rhythm: Rhythm, row: Track, cell: Cell, positionOffset: number) {
  const positionsPerBeat = rhythm.stepsPerBar === 24 && rhythm.timeSig !== '3/4' ? 3 : 4;
  const stepsPerPosition = rhythm.stepsPerBar / getBeatsPerBar(rhythm.timeSig) / positionsPerBeat;
  return row.steps.every((velocity, stepIndex) => {
    const position = ((stepIndex / stepsPerPosition + positionOffset) % cell.length) + 1;
    const isHit =
      velocity >= (cell.minVelocity ?? NORMAL) &&
      (cell.strokes?.includes(getStroke(row, stepIndex)) ?? true);
    return !(isHit ? cell.rests : cell.hits).includes(position);
  });
}

function playsCell(rhythm: Rhythm, cell: Cell) {
  const positionOffsets = cell.isReversible ? [0, cell.length / 2] : [0];
  return listActiveRows(rhythm)
    .filter((row) => cell.instruments.includes(getInstrumentType(row)))
    .some((row) => positionOffsets.some((offset) => rowPlaysCell(rhythm, row, cell, offset)));
}

describe.each<{ scope: string; cells: CellTable }>([
  { scope: 'ensemble', cells: ENSEMBLE_CELLS },
  { scope: 'kit', cells: KIT_CELLS },
])('$scope arrangements', ({ scope, cells }) => {
  const rhythms = BUILT_IN_RHYTHMS.filter(
    ({ id, bankId }) =>
      (bankId === 'drumset') === (scope === 'kit') && id !== DELIBERATE_VARIANT_ID,
  );
  const styles = STYLES.filter(({ id }) => rhythms.some((rhythm) => rhythm.style === id));

  it.each(styles)('of $id play its defining cell', ({ id }) => {
    const alternatives = [cells[id] ?? []].flat();
    const invalidIds = listInvalidIds(
      (rhythm) => alternatives.some((cell) => playsCell(rhythm, cell)),
      rhythms.filter((rhythm) => rhythm.style === id),
    );
    expect(invalidIds).toEqual([]);
  });
});

describe('two-bar timelines', () => {
  // One bar starts on the beat, and the other surrounds its first beat with two off-beats.
  const timeline = { instruments: [], length: 16, hits: [1, 3, 8, 10], rests: [2, 9] };
  const hasDirection = (rhythm: Rhythm, positionOffset: number) =>
    listActiveRows(rhythm).some((row) =>
      [NORMAL, ACCENT].some((minVelocity) =>
        rowPlaysCell(rhythm, row, { ...timeline, minVelocity }, positionOffset),
      ),
    );

  it.each([0, 8])('occur with the on-beat bar at position offset %i', (positionOffset) => {
    expect(BUILT_IN_RHYTHMS.some((rhythm) => hasDirection(rhythm, positionOffset))).toBe(true);
  });

  it('run in one direction within each rhythm', () => {
    expect(
      listInvalidIds((rhythm) => !(hasDirection(rhythm, 0) && hasDirection(rhythm, 8))),
    ).toEqual([]);
  });
});
