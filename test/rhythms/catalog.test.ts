import { describe, expect, it } from 'vitest';
import {
  BUILT_IN_RHYTHMS,
  DEFAULT_RHYTHM_ID,
  findBuiltInRhythm,
  findStyle,
  STYLES,
} from '../../src/library/rhythms/catalog';
import { BUILT_IN_BANK_IDS, TIME_SIGNATURES, type Rhythm } from '../../src/music/rhythm';
import { MAX_BPM, MIN_BPM } from '../../src/music/tempo';
import { getInstrumentType, hasHits, listActiveRows, listInvalidIds } from './rhythmQueries';

const CORE_STYLE_IDS = `samba-enredo pagode partido-alto baiao bossa-nova marchinha choro carimbo
  maracatu coco xote maxixe maculele calango afro-samba frevo ijexa capoeira-angola
  capoeira-sao-bento`.split(/\s+/);

function countRhythms(isCounted: (rhythm: Rhythm) => boolean) {
  return BUILT_IN_RHYTHMS.filter(isCounted).length;
}

function collectValues(field: keyof Rhythm) {
  return new Set(BUILT_IN_RHYTHMS.map((rhythm) => rhythm[field]));
}

describe('coverage', () => {
  it('has at least 180 rhythms in at least 30 styles', () => {
    expect(BUILT_IN_RHYTHMS.length).toBeGreaterThanOrEqual(180);
    expect(collectValues('style').size).toBeGreaterThanOrEqual(30);
  });

  it.each(CORE_STYLE_IDS)('has at least 5 rhythms of %s', (styleId) => {
    expect(countRhythms((rhythm) => rhythm.style === styleId)).toBeGreaterThanOrEqual(5);
  });

  it.each(BUILT_IN_BANK_IDS)('has at least 12 rhythms in the %s bank', (bankId) => {
    expect(countRhythms((rhythm) => rhythm.bankId === bankId)).toBeGreaterThanOrEqual(12);
  });

  it('uses every time signature and both grids', () => {
    expect(collectValues('timeSig')).toEqual(new Set(TIME_SIGNATURES));
    expect(collectValues('stepsPerBar')).toEqual(new Set([16, 24]));
  });
});

describe('rhythms', () => {
  it('start with the default rhythm, a samba with eight rows', () => {
    expect(BUILT_IN_RHYTHMS[0]).toBe(findBuiltInRhythm(DEFAULT_RHYTHM_ID));
    expect(BUILT_IN_RHYTHMS[0]).toMatchObject({ bankId: 'samba', timeSig: '4/4', stepsPerBar: 16 });
    expect(listActiveRows(BUILT_IN_RHYTHMS[0]!)).toHaveLength(8);
  });

  it.each(['id', 'name'] as const)('each have a unique %s', (field) => {
    expect(collectValues(field).size).toBe(BUILT_IN_RHYTHMS.length);
  });

  it('are unchanged by a JSON round trip', () => {
    expect(JSON.parse(JSON.stringify(BUILT_IN_RHYTHMS))).toEqual(BUILT_IN_RHYTHMS);
  });

  it('have tempo ranges that the transport can play', () => {
    expect(
      listInvalidIds(({ tempoRange }) => tempoRange![0] >= MIN_BPM && tempoRange![1] <= MAX_BPM),
    ).toEqual([]);
  });

  it('include 120 BPM in every tempo range of the Samba bank', () => {
    const sambas = BUILT_IN_RHYTHMS.filter((rhythm) => rhythm.bankId === 'samba');
    expect(
      listInvalidIds(({ tempoRange }) => tempoRange![0] <= 120 && tempoRange![1] >= 120, sambas),
    ).toEqual([]);
  });

  it('each have exactly one lead row', () => {
    expect(
      listInvalidIds(({ tracks }) => tracks.filter((row) => row.jamProbability > 0.3).length === 1),
    ).toEqual([]);
  });

  it('have no row that never plays', () => {
    const playsEveryRow = ({ tracks, fills, intro, ending }: Rhythm) => {
      const patternTracks = [...fills, intro!, ending!].flatMap((pattern) => pattern.tracks);
      return tracks.every((track, rowIndex) =>
        [track, ...patternTracks.filter(({ row }) => row === rowIndex)].some(hasHits),
      );
    };
    expect(listInvalidIds(playsEveryRow)).toEqual([]);
  });

  it.each(['agogo', 'gongue', 'triangle', 'clap', 'kick'])('never jam the %s', (instrumentType) => {
    expect(
      listInvalidIds(({ tracks }) =>
        tracks.every(
          (row) => getInstrumentType(row) !== instrumentType || row.jamProbability === 0,
        ),
      ),
    ).toEqual([]);
  });

  it('differ pairwise in instrument types or in at least four step velocities', () => {
    const grooves = BUILT_IN_RHYTHMS.map((rhythm) => {
      const rows = listActiveRows(rhythm).sort((a, b) =>
        getInstrumentType(a).localeCompare(getInstrumentType(b)),
      );
      const instruments = rows.map(getInstrumentType).join();
      return { id: rhythm.id, instruments, steps: rows.flatMap((row) => row.steps) };
    });
    const similarPairs = grooves.flatMap((a, index) =>
      grooves
        .slice(index + 1)
        .filter((b) => a.instruments === b.instruments)
        .filter((b) => a.steps.filter((velocity, step) => velocity !== b.steps[step]).length < 4)
        .map((b) => [a.id, b.id]),
    );
    expect(similarPairs).toEqual([]);
  });
});

describe('styles', () => {
  it('exist for every rhythm', () => {
    expect(listInvalidIds((rhythm) => findStyle(rhythm.style) !== undefined)).toEqual([]);
  });

  it.each(['en', 'pt'] as const)('each have a short description in %s', (language) => {
    for (const { id, description } of STYLES) {
      expect(description[language], id).toMatch(/^.{80,240}\.$/);
    }
  });
});
