import { describe, expect, it } from 'vitest';
import { isTripletFill } from '../../src/music/fills';
import { getBeatsPerBar, hasTripletGrid } from '../../src/music/meter';
import { planBar, type Hit } from '../../src/music/planBar';
import type { Rhythm } from '../../src/music/rhythm';
import { createBar, type Bar } from '../../src/music/transport/bar';
import { listInvalidIds } from './rhythmQueries';

const SETTINGS = { swing: 0, feel: 100, jamLevel: 0, fillEvery: 0, tripletFills: false };

function planHits(rhythm: Rhythm, barOverrides: Partial<Bar> = {}, jamLevel = 0) {
  return planBar({ ...createBar('groove', rhythm), ...barOverrides }, { ...SETTINGS, jamLevel }, 1);
}

function planBars(rhythm: Rhythm, section: Bar['section'], barCount: number, jamLevel = 0) {
  return Array.from({ length: barCount }, (_, barIndex) =>
    planHits(rhythm, { section, barIndex, sectionBarIndex: barIndex }, jamLevel),
  );
}

function planFills(rhythm: Rhythm, fillStartBeat: number) {
  return rhythm.fills.map((_, playedFillCount) =>
    planHits(rhythm, { playedFillCount, fillStartBeat }),
  );
}

function countDistinctBars(bars: Hit[][]) {
  return new Set(bars.map((hits) => JSON.stringify(hits))).size;
}

describe('every groove', () => {
  it('has identical hits in four bars at jam 0', () => {
    expect(
      listInvalidIds((rhythm) => countDistinctBars(planBars(rhythm, 'groove', 4)) === 1),
    ).toEqual([]);
  });

  it('has a hit on the downbeat', () => {
    expect(listInvalidIds((rhythm) => planHits(rhythm)[0]?.beat === 0)).toEqual([]);
  });

  it('keeps the downbeat of each row at jam 100', () => {
    const keepsDownbeat = (rhythm: Rhythm) => {
      const downbeats = planHits(rhythm).filter((hit) => hit.beat === 0);
      return planBars(rhythm, 'groove', 8, 100).every((hits) =>
        downbeats.every(({ id, stroke }) =>
          hits.some((hit) => hit.id === id && hit.stroke === stroke),
        ),
      );
    };
    expect(listInvalidIds(keepsDownbeat)).toEqual([]);
  });

  it('varies at jam 100', () => {
    expect(
      listInvalidIds((rhythm) => countDistinctBars(planBars(rhythm, 'groove', 2, 100)) === 2),
    ).toEqual([]);
  });
});

describe('the fills of every rhythm', () => {
  it('give at least three distinct bars', () => {
    expect(listInvalidIds((rhythm) => countDistinctBars(planFills(rhythm, 0)) >= 3)).toEqual([]);
  });

  it('differ from the groove when only the last beat plays', () => {
    const hasAudibleFills = (rhythm: Rhythm) =>
      planFills(rhythm, getBeatsPerBar(rhythm.timeSig) - 1).every(
        (hits) => countDistinctBars([hits, planHits(rhythm)]) === 2,
      );
    expect(listInvalidIds(hasAudibleFills)).toEqual([]);
  });

  it('include triplets where the time signature has a triplet grid', () => {
    const hasTripletFill = (rhythm: Rhythm) =>
      rhythm.fills.some((fill) => isTripletFill(rhythm, fill));
    expect(
      listInvalidIds((rhythm) => !hasTripletGrid(rhythm.timeSig) || hasTripletFill(rhythm)),
    ).toEqual([]);
  });
});

describe.each(['intro', 'ending'] as const)('every %s', (section) => {
  const planSection = (rhythm: Rhythm) => planBars(rhythm, section, rhythm[section]!.bars);

  it('has hits in each bar', () => {
    expect(
      listInvalidIds((rhythm) => planSection(rhythm).every((hits) => hits.length > 0)),
    ).toEqual([]);
  });

  it('starts on the downbeat', () => {
    expect(listInvalidIds((rhythm) => planSection(rhythm)[0]![0]?.beat === 0)).toEqual([]);
  });

  it('differs from the groove', () => {
    expect(
      listInvalidIds((rhythm) => countDistinctBars([...planSection(rhythm), planHits(rhythm)]) > 1),
    ).toEqual([]);
  });
});
