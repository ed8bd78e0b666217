import { Midi } from '@tonejs/midi';
import { expect, test } from 'vitest';
import type { Rhythm } from '../../src/music/rhythm';
import type { Song } from '../../src/music/song';
import {
  createPattern,
  createRhythm,
  createRhythmRecords,
  createSong,
  createTrack,
} from '../support/builders';
import { runExport, type ExportSetup } from './exportSupport';

const SIX_EIGHT = createRhythm({
  id: 'six-eight',
  name: 'Barravento',
  timeSig: '6/8',
  tracks: [createTrack('3...'.repeat(6))],
});

async function exportMidi(item: Rhythm | Song, setup: ExportSetup = {}) {
  const options = { ...setup.options, format: 'midi' } as const;
  return new Midi((await runExport(item, { ...setup, options })).file.bytes);
}

/** The parser returns one character for each byte. */
function decodeUtf8(text: string) {
  return Buffer.from(text, 'latin1').toString('utf8');
}

test('6/8 at 94 BPM has the meter and the duration of its bars', async () => {
  const { header, tracks } = await exportMidi(SIX_EIGHT, { options: { barCount: 4, bpm: 94 } });
  expect(header.timeSignatures).toMatchObject([{ timeSignature: [6, 8] }]);
  expect(header.ticksToSeconds(tracks[0].endOfTrackTicks!)).toBeCloseTo((8 * 60) / 94, 4);
});

test('a song changes meter and tempo at its parts, and skips a missing rhythm', async () => {
  const parts = [{}, { rhythmId: 'deleted' }, { rhythmId: SIX_EIGHT.id, tempo: 60 }, {}];
  const { header, tracks } = await exportMidi(createSong(parts, { tempo: 120 }), {
    records: createRhythmRecords(createRhythm(), SIX_EIGHT),
  });
  const expectedTimes = [0, 3, 6, 9, 12, 14, 16, 18, 20, 22, 24, 27, 30, 33].map((sixths) =>
    expect.closeTo(sixths / 6, 4),
  );
  expect(header.timeSignatures.map(({ timeSignature }) => timeSignature.join('/'))).toEqual([
    '4/4',
    '6/8',
    '4/4',
  ]);
  expect(tracks[0].notes.map(({ time }) => time)).toEqual(expectedTimes);
});

test('a marker names the intro, each part and the ending', async () => {
  const pattern = createPattern('3333 3333 3333 3333');
  const song = createSong([{ label: 'Refrão 🥁', bars: 2 }, {}], {
    playsIntro: true,
    playsEnding: true,
  });
  const { header } = await exportMidi(song, {
    records: createRhythmRecords(createRhythm({ intro: pattern, ending: pattern })),
  });
  const markers = header.meta.filter(({ type }) => type === 'marker');
  expect(markers.map(({ ticks, text }) => [ticks / header.ppq / 4, decodeUtf8(text)])).toEqual([
    [0, 'Intro'],
    [1, 'Refrão 🥁'],
    [3, 'Rhythm A'],
    [4, 'Ending'],
  ]);
});

test('feel and swing move the notes', async () => {
  const tracks = [createTrack('3333 .... .... ....')];
  const midi = await exportMidi(createRhythm({ tracks, feel: [0, 0, -0.25, -0.25] }), {
    options: { barCount: 1 },
    records: { 'settings/swing': 75 },
  });
  expect(midi.tracks[0].notes.map(({ ticks }) => ticks / 240)).toEqual([0, 1.25, 1.75, 3]);
});

test("a loop's first grace note moves to its end", async () => {
  const tracks = [createTrack('3... .... .... ....', { strokes: ['flam'] })];
  const midi = await exportMidi(createRhythm({ tracks }), { options: { barCount: 1 } });
  const bars = midi.tracks[0].notes.map(({ ticks }) => ticks / 3840);
  expect(bars).toEqual([0, expect.closeTo(0.99, 1)]);
});

test('two rows on one General MIDI note give the louder note only', async () => {
  const tracks = [createTrack('1... .... .... ....'), createTrack('3... .... .... ....')];
  const midi = await exportMidi(createRhythm({ tracks }), {
    options: { barCount: 1, noteMapId: 'generalMidi' },
  });
  expect(midi.tracks[0].channel).toBe(9);
  expect(midi.tracks[0].notes).toMatchObject([{ midi: 38, velocity: 120 / 127 }]);
});

test('any name stays text inside the file', async () => {
  const name = '"Forró" </a> \\ 🥁';
  expect(decodeUtf8((await exportMidi(createRhythm({ name }))).name)).toBe(name);
});
