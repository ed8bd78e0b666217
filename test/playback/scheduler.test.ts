import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { createRhythm, createSong, createTrack } from '../support/builders';
import { SimulatedOutput } from '../support/simulatedOutput';
import {
  createInputs,
  createTestPlayer,
  START_GROOVE,
  startTestPlayer,
} from '../support/testPlayer';

const QUARTER_NOTES = createRhythm();
const SIXTEENTHS = createRhythm({ tracks: [createTrack('2'.repeat(16))] });
const EIGHT_FULL_ROWS = createRhythm({ tracks: Array(8).fill(createTrack('3'.repeat(16))) });

function expectTimes(hits: { time: number }[], expectedTimes: number[]) {
  expect(hits.map(({ time }) => time)).toEqual(
    expectedTimes.map((time) => expect.closeTo(time, 4)),
  );
}

function listMultiples(interval: number, count: number) {
  return Array.from({ length: count }, (_, index) => index * interval);
}

test('after an hour, every hit is still within one frame of its formula', async () => {
  const { stopAt } = await startTestPlayer(QUARTER_NOTES, { bpm: 137 });
  const hits = stopAt(3600.1);
  const errors = hits.map(({ time }, beat) => Math.abs(time - (beat * 60) / 137));
  expect(hits).toHaveLength(137 * 60 + 1);
  expect(Math.max(...errors)).toBeLessThan(1 / SAMPLE_RATE);
});

test('the downbeat sounds at any clock offset', async () => {
  const { player, output, stopAt } = createTestPlayer(QUARTER_NOTES);
  const startTimes = listMultiples(2.00137, 100).map((time) => time + 1);
  for (const time of startTimes) {
    output.advanceClock(time);
    await player.start(START_GROOVE);
    stopAt(time + 0.1);
  }
  expectTimes(
    output.listPlayedHits(),
    startTimes.map((time) => time + output.limits.minLeadSeconds),
  );
});

describe('a change 30 ms before a hit', () => {
  test('of tempo moves it', async () => {
    const { player, output, stopAt } = await startTestPlayer(QUARTER_NOTES);
    output.advanceClock(0.97);
    player.setTempo(60);
    expectTimes(stopAt(2.5), [0, 0.5, 1.014, 2.014]);
  });

  test('of swing moves it', async () => {
    const { player, output, stopAt } = await startTestPlayer(SIXTEENTHS);
    output.advanceClock(0.095);
    player.setInputs(createInputs(SIXTEENTHS, { settings: { swing: 60 } }));
    expectTimes(stopAt(0.45), [0, 0.15, 0.25, 0.4]);
  });

  test('of pattern removes it', async () => {
    const { player, output, stopAt } = await startTestPlayer(SIXTEENTHS);
    output.advanceClock(0.095);
    player.setInputs(createInputs(QUARTER_NOTES));
    expectTimes(stopAt(1.2), [0, 0.5, 1]);
  });

  test('of pattern adds it', async () => {
    const { player, output, stopAt } = await startTestPlayer(QUARTER_NOTES);
    output.advanceClock(0.095);
    player.setInputs(createInputs(SIXTEENTHS));
    expectTimes(stopAt(0.3), [0, 0.125, 0.25]);
  });
});

test('a change keeps the voices that it does not affect', async () => {
  const { player, output } = await startTestPlayer(QUARTER_NOTES);
  output.advanceClock(1.1);
  const { createdSourceCount, liveSources } = output;
  const liveSourceCount = liveSources.size;
  player.setInputs(createInputs(QUARTER_NOTES, { settings: { swing: 50 } }));
  expect([output.createdSourceCount, liveSources.size]).toEqual([
    createdSourceCount,
    liveSourceCount,
  ]);
});

test('during a tempo sweep from 40 to 240 and back, each step sounds once and in time', async () => {
  const { player, output, stopAt } = await startTestPlayer(SIXTEENTHS, {
    bpm: 40,
    song: createSong([{ bars: 10 }]),
  });
  for (let change = 0; change <= 400; change++) {
    output.advanceBy(0.04);
    player.setTempo(240 - Math.abs(200 - change));
  }
  const hits = stopAt(60);
  const intervals = hits.slice(1).map(({ time }, index) => time - hits[index].time);
  expect(hits).toHaveLength(160);
  expect(Math.min(...intervals)).toBeGreaterThan(15 / 240 - 0.001);
  expect(Math.max(...intervals)).toBeLessThan(15 / 40 + 0.001);
});

test('no sequence of tempo, swing and feel changes loses a hit, repeats one or skips a round robin', async () => {
  const rhythm = createRhythm({
    tracks: [createTrack('2'.repeat(16), { soundId: 'ganza-shake' })],
    feel: [0, 0.04, -0.26, -0.34],
  });
  const changeArbitrary = fc.record({
    delayMs: fc.nat(300),
    bpm: fc.integer({ min: 40, max: 240 }),
    swing: fc.nat(100),
    feel: fc.nat(100),
  });
  const expectedPaths = Array.from(
    { length: 48 },
    (_, index) => `ganza-shake/v2_rr${(index % 4) + 1}.flac`,
  );
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 40 }),
    async (changes) => {
      const { player, output, stopAt } = await startTestPlayer(rhythm, {
        song: createSong([{ bars: 3 }]),
      });
      for (const { delayMs, bpm, ...settings } of changes) {
        output.advanceBy(delayMs / 1000);
        player.setTempo(bpm);
        player.setInputs(createInputs(rhythm, { settings, song: createSong([{ bars: 3 }]) }));
      }
      expect(stopAt(60).map(({ path }) => path)).toEqual(expectedPaths);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("a part's tempo starts exactly on its bar line", async () => {
  const song = createSong([{}, { tempo: 60 }], { tempo: 240 });
  const { stopAt } = await startTestPlayer(QUARTER_NOTES, { song });
  expectTimes(stopAt(10), [0, 0.25, 0.5, 0.75, 1, 2, 3, 4]);
});

describe('a blocked JavaScript thread', () => {
  test('loses no hit in 3.2 s', async () => {
    const { output, stopAt } = await startTestPlayer(SIXTEENTHS);
    for (const stallTime of [0.6, 3.85, 7.35]) {
      output.advanceClock(stallTime);
      output.stallFor(3.2);
    }
    expectTimes(stopAt(11.95), listMultiples(0.125, 96));
  });

  test('resumes in phase and without a burst after longer than the lookahead', async () => {
    const { output, stopAt } = await startTestPlayer(QUARTER_NOTES);
    output.stallFor(60.2);
    expectTimes(
      stopAt(61.7).filter(({ time }) => time > 5),
      [60.5, 61, 61.5],
    );
  });
});

describe('voices', () => {
  test("stay within a phone's limits for 30 minutes of eight full rows at 240 BPM", async () => {
    const output = new SimulatedOutput();
    Object.assign(output.limits, { lookaheadSeconds: 1, maxQueuedVoiceCount: 200 });
    const { stopAt } = await startTestPlayer(EIGHT_FULL_ROWS, { output, bpm: 240 });
    const liveCounts = listMultiples(1, 1800).map((time) => {
      output.advanceClock(time);
      return output.liveSources.size;
    });
    expect(Math.max(...liveCounts)).toBeLessThan(270);
    expect(stopAt(1799.99)).toHaveLength(1800 * 16 * 8);
  });

  test('are capped at the queue limit without losing a hit', async () => {
    const output = new SimulatedOutput();
    Object.assign(output.limits, { lookaheadSeconds: 1, maxQueuedVoiceCount: 40 });
    const { stopAt } = await startTestPlayer(EIGHT_FULL_ROWS, { output, bpm: 240 });
    expect(output.liveSources.size).toBe(40);
    expect(stopAt(4.99)).toHaveLength(5 * 16 * 8);
  });

  test('never start after a stop, and none remains', async () => {
    const { player, output } = await startTestPlayer(EIGHT_FULL_ROWS);
    for (let run = 0; run < 200; run++) {
      await player.start(START_GROOVE);
      output.advanceBy(0.12);
      player.stop();
      output.advanceBy(0.05);
    }
    output.advanceBy(1);
    expect(output.playedVoices).toHaveLength(200 * 8);
    expect(output.liveSources.size).toBe(0);
  });
});

describe.each(['sendInterruption', 'loseDevice'] as const)('after %s', (event) => {
  test('the transport reports that it has stopped', async () => {
    const { output, statuses } = await startTestPlayer(QUARTER_NOTES);
    output[event]();
    output.advanceBy(0.05);
    expect(statuses.at(-1)!.state).toBe('stopped');
  });

  test('a new start sounds again', async () => {
    const { player, output, stopAt } = await startTestPlayer(QUARTER_NOTES);
    output[event]();
    output.advanceClock(10 - output.limits.minLeadSeconds);
    await player.start(START_GROOVE);
    expectTimes(
      stopAt(10.7).filter(({ time }) => time > 1),
      [10, 10.5],
    );
  });
});

test('an output that cannot be activated gives an error and leaves the transport stopped', async () => {
  const output = new SimulatedOutput();
  output.activate = () => Promise.reject(new Error('The audio session is in use'));
  const { statuses, errors } = await startTestPlayer(QUARTER_NOTES, { output });
  expect(errors).toEqual([{ type: 'audioUnavailable' }]);
  expect(statuses.at(-1)).toMatchObject({ state: 'stopped', isStarting: false });
});
