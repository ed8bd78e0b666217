import fc from 'fast-check';
import { is } from 'valibot';
import { expect, test } from 'vitest';
import { readMidiScore } from '../../src/formats/midiImport/midiScore';
import { rhythmSchema } from '../../src/formats/rhythmSchema';
import { createRhythm } from '../support/builders';
import { importFile } from './importSupport';
import {
  createMeter,
  createMidiFile,
  createRockBeat,
  createTempo,
  createText,
} from './midiBuilder';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };
const HEADER_BYTES = 14;
const VALID_FILE = createMidiFile([
  [createMeter(4, 4), createTempo(100)],
  [createText('trackName', 'Drums'), ...createRockBeat(2)],
]);

function createChunk(id: string, data: ArrayLike<number>) {
  const prefix = Buffer.alloc(8, id);
  prefix.writeUInt32BE(data.length, 4);
  return Buffer.concat([prefix, Uint8Array.from(data)]);
}

function createFileWithTrack(data: ArrayLike<number>) {
  const header = createMidiFile([[]]).subarray(0, HEADER_BYTES);
  return Buffer.concat([header, createChunk('MTrk', data)]);
}

function getFailure(bytes: Uint8Array) {
  const result = readMidiScore(bytes);
  return result.success ? undefined : result.failure;
}

function failsOrGivesValidRhythm(bytes: Uint8Array) {
  return !!getFailure(bytes) || is(rhythmSchema, createRhythm(importFile(bytes).groove));
}

test.each([
  ['an empty file', new Uint8Array(), 'notMidi'],
  ['a WAV file', Buffer.from('RIFF\0\0\0\0WAVEfmt '), 'notMidi'],
  ['a file without notes', createMidiFile([[createTempo(100)]]), 'noNotes'],
  ['SMPTE timing', createMidiFile([[]], { framesPerSecond: 25, ticksPerFrame: 40 }), 'timecode'],
  ['257 tracks', createMidiFile(Array.from({ length: 257 }, () => [])), 'tooManyTracks'],
  ['a meter of 0/4', createMidiFile([[createMeter(0, 4), ...createRockBeat()]]), 'damaged'],
  ['a track that ends inside a note', createFileWithTrack([0, 0x99, 36]), 'damaged'],
  [
    'an event length that overflows to -7',
    createFileWithTrack([0, 0xf0, 0x8f, 0xff, 0xff, 0xff, 0x79]),
    'damaged',
  ],
])('%s is refused with its cause', (_name, bytes, expected) => {
  expect(getFailure(bytes)).toBe(expected);
});

test('a file cut at any length is reported as truncated', () => {
  for (let length = 4; length < VALID_FILE.length; length++)
    expect(getFailure(VALID_FILE.subarray(0, length)), `${length} bytes`).toBe('truncated');
});

test('an unknown chunk and trailing bytes are skipped', () => {
  const bytes = Buffer.concat([
    VALID_FILE.subarray(0, HEADER_BYTES),
    createChunk('XFIH', [1, 2, 3]),
    VALID_FILE.subarray(HEADER_BYTES),
    Buffer.from([0x1a]),
  ]);
  expect(importFile(bytes).groove).toEqual(importFile(VALID_FILE).groove);
});

test('a damaged layout is ignored', () => {
  const layout = createText('text', 'brazilian-drum-machine/1 {"rows":7');
  const { rows } = importFile(createMidiFile([[layout, ...createRockBeat()]]));
  expect(rows).toEqual(importFile(VALID_FILE).rows);
});

test('a track of random bytes fails or gives a valid rhythm', () => {
  const files = fc.uint8Array({ maxLength: 64 }).map(createFileWithTrack);
  fc.assert(fc.property(files, failsOrGivesValidRhythm), PROPERTY_OPTIONS);
});

test('a file with random bytes replaced fails or gives a valid rhythm', () => {
  const replacement = fc.tuple(fc.nat(VALID_FILE.length - 1), fc.nat(255));
  const files = fc.array(replacement, { minLength: 1, maxLength: 4 }).map((replacements) => {
    const bytes = VALID_FILE.slice();
    for (const [index, value] of replacements) bytes[index] = value;
    return bytes;
  });
  fc.assert(fc.property(files, failsOrGivesValidRhythm), PROPERTY_OPTIONS);
});
