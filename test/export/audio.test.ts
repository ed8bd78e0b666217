import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { AudioRenderer } from '../../src/playback/export/audioRenderer';
import { createSongPlan } from '../../src/playback/export/exportPlan';
import { ExportTask } from '../../src/playback/export/exportTask';
import { Resampler } from '../../src/playback/export/resampler';
import { createRhythm, createRhythmRecords, createSong, createTrack } from '../support/builders';
import { OfflineOutput } from '../support/offlineAudio/offlineOutput';
import type { SimulatedOutput } from '../support/simulatedOutput';
import { createInputs, startTestPlayer } from '../support/testPlayer';
import {
  decodeWav,
  exportWav,
  measureMaxDifference,
  measurePeak,
  REAL_SAMPLES,
  runExport,
} from './exportSupport';

/** -80 dBFS. */
const TOLERANCE = 1e-4;

/** A ringing stroke that the next bar damps, a lead-in and a grace note: all cross the bar line. */
const RHYTHM = createRhythm({
  tracks: [
    createTrack('1... .... .... ..3.', { soundId: 'surdo-primeira-open', strokes: ['muted'] }),
    createTrack('3... .... 3... ....', { soundId: 'ganza-shake' }),
    createTrack('3... .... .... ....', { strokes: ['flam'] }),
  ],
});
const RECORDS = createRhythmRecords(RHYTHM);
const ONE_SECOND = { barCount: 1, bpm: 240 };

test('a song equals what the player and its audio graph produce', async () => {
  const rhythm = findBuiltInRhythm('baiao')!;
  const parts = [
    { rhythmId: rhythm.id, jamLevel: 100, tempo: 233 },
    { rhythmId: rhythm.id, bars: 2, fillEvery: 2 },
  ];
  const song = createSong(parts, { tempo: 240, playsIntro: true, playsEnding: true });
  const levels = { masterVolume: 127, reverb: 80 };
  const mix = { strips: { zabumba: { levelDb: 6, pan: -0.7, isMuted: false } } };
  const setup = { song, levels, mix, settings: { swing: 40 } };

  const output = new OfflineOutput(10);
  await startTestPlayer(rhythm, { ...setup, output: output as SimulatedOutput });
  output.advanceClock(12);
  const played = await output.renderAudio();

  const plan = createSongPlan(song, createInputs(rhythm, setup), 120);
  const task = new ExportTask(REAL_SAMPLES);
  const renderer = new AudioRenderer(plan, { ...levels, sampleRate: 48_000 }, task);
  const chunks: Float32Array[][] = [];
  await renderer.renderBus({ type: 'mix' }, await renderer.measureExtent(), (chunk) => {
    chunks.push(chunk);
  });

  expect(measurePeak(played[0])).toBeGreaterThan(0.8);
  played.forEach((playedChannel, channelIndex) => {
    const exported = chunks.flatMap((chunk) => [...chunk[channelIndex]]);
    expect(measureMaxDifference(exported, playedChannel)).toBeLessThan(TOLERANCE);
  });
});

describe('a rhythm', () => {
  test('of two 4/4 bars at 120 BPM and 44.1 kHz has exactly 176,400 frames', async () => {
    const options = { barCount: 2, bpm: 120, sampleRate: 44_100 } as const;
    const { left, sampleRate } = await exportWav(RHYTHM, { options });
    expect([left.length, sampleRate]).toEqual([176_400, 44_100]);
  });

  test('loops like the middle of a longer performance', async () => {
    // Four bars bring every round robin back to its first sample.
    const loop = await exportWav(RHYTHM, { options: { barCount: 4, bpm: 240 } });
    const song = createSong([{ bars: 9 }], { tempo: 240 });
    const { left } = await exportWav(song, { records: RECORDS });
    const frameCount = loop.left.length;
    const secondPass = left.subarray(frameCount, 2 * frameCount);
    expect(measureMaxDifference(loop.left, secondPass)).toBeLessThan(TOLERANCE);
  });

  test('wraps a tail that is longer than the loop as often as it takes', async () => {
    const crash = createRhythm({
      timeSig: '2/4',
      tracks: [createTrack('.... .... 1... ....', { soundId: 'crash-hit' })],
    });
    const loop = await exportWav(crash, { options: { ...ONE_SECOND, bitDepth: 24 } });
    const single = await exportWav(createSong([{}], { tempo: 240 }), {
      records: createRhythmRecords(crash),
      options: { bitDepth: 24 },
    });
    const folded = new Float64Array(loop.left.length);
    single.left.forEach((value, frame) => (folded[frame % folded.length] += value));
    expect(single.left.length).toBeGreaterThan(3 * folded.length);
    expect(measureMaxDifference(loop.left, folded)).toBeLessThan(TOLERANCE / 10);
  });
});

test('a song rings out past its last bar line and ends in silence', async () => {
  const { left } = await exportWav(createSong([{}], { tempo: 240 }), { records: RECORDS });
  expect(measurePeak(left.subarray(48_000))).toBeGreaterThan(0.01);
  expect(measurePeak(left.subarray(-480))).toBeLessThan(TOLERANCE);
});

test('the volume and the practice aids do not change the file', async () => {
  const records = {
    'settings/masterVolume': 0,
    'settings/clickOn': true,
    'settings/countInBars': 1,
    'settings/silentBarsOn': true,
    'settings/audibleBarCount': 1,
    'settings/trainerOn': true,
    'settings/trainerBars': 1,
  };
  const options = { barCount: 2, bpm: 240 };
  const { file: expected } = await runExport(RHYTHM, { options });
  const { file } = await runExport(RHYTHM, { options, records });
  expect(Buffer.compare(file.bytes, expected.bytes)).toBe(0);
});

describe('stems', () => {
  async function exportStems(records = {}) {
    const options = { ...ONE_SECOND, format: 'stems', bitDepth: 24 } as const;
    return unzipSync((await runExport(RHYTHM, { options, records })).file.bytes);
  }

  test('sum to the mix', async () => {
    const mix = await exportWav(RHYTHM, { options: { ...ONE_SECOND, bitDepth: 24 } });
    const stems = Object.values(await exportStems()).map(decodeWav);
    const sum = mix.right.map((_, frame) =>
      stems.reduce((total, { right }) => total + right[frame], 0),
    );
    expect(measureMaxDifference(sum, mix.right)).toBeLessThan(TOLERANCE / 100);
  });

  test('have one file for each instrument that is not muted, and one for the reverb', async () => {
    const strips = { caixa: { levelDb: 0, pan: null, isMuted: true } };
    expect(Object.keys(await exportStems({ 'settings/mixStrips': strips }))).toEqual([
      '01 ganza.wav',
      '02 surdo-primeira.wav',
      '03 Reverb.wav',
    ]);
  });
});

describe('resampling from 48 to 44.1 kHz', () => {
  function createSine(hz: number, sampleRate: number) {
    return Float32Array.from({ length: sampleRate / 20 }, (_, frame) =>
      Math.sin((2 * Math.PI * hz * frame) / sampleRate),
    );
  }

  test.each([100, 10_000, 19_500])('reproduces a sine of %i Hz within -70 dB', (hz) => {
    const output = new Resampler(48_000, 44_100).resample(createSine(hz, 48_000));
    const expected = createSine(hz, 44_100);
    const error = measureMaxDifference(output.subarray(64, -64), expected.subarray(64, -64));
    expect(20 * Math.log10(error)).toBeLessThan(-70);
  });
});
