import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeMessage, getDataByteCount, NOTE_OFF, NOTE_ON } from '../../src/midi/message';
import { MidiParser } from '../../src/midi/parser';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const dataByte = fc.integer({ min: 0, max: 127 });

const channelMessages = fc.array(
  fc
    .record({
      status: fc.constantFrom(0x80, 0x90, 0xa0, 0xb0, 0xc0, 0xd0, 0xe0),
      channel: fc.constantFrom(1, 1, 10, 16),
      data1: dataByte,
      data2: fc.integer({ min: 1, max: 127 }),
      timestamp: fc.constant(0),
    })
    .map((message) => ({
      ...message,
      data2: getDataByteCount(message.status) === 2 ? message.data2 : 0,
    })),
  { maxLength: 30 },
);

function parseBytes(bytes: number[]) {
  return new MidiParser().parseChunk(bytes, 0);
}

test('a note-on has its status, channel, data and timestamp', () => {
  expect(new MidiParser().parseChunk([0x99, 36, 100], 12.5)).toEqual([
    { status: NOTE_ON, channel: 10, data1: 36, data2: 100, timestamp: 12.5 },
  ]);
});

test('a note-on with velocity 0 is a note-off', () => {
  expect(parseBytes([0x90, 55, 0])).toMatchObject([{ status: NOTE_OFF, data1: 55 }]);
});

test('a system common message cancels running status', () => {
  expect(parseBytes([0x90, 60, 1, 0xf2, 8, 0, 61, 1]).map(({ status }) => status)).toEqual([
    0x90, 0xf2,
  ]);
});

test('running status gives the same messages as full status bytes', () => {
  fc.assert(
    fc.property(channelMessages, (messages) => {
      const encoded = messages.map(encodeMessage);
      const bytes = encoded.flatMap((message, index) =>
        message[0] === encoded[index - 1]?.[0] ? message.slice(1) : message,
      );
      expect(parseBytes(bytes)).toEqual(messages);
    }),
    RUN_OPTIONS,
  );
});

test('the chunk size does not change the messages', () => {
  fc.assert(
    fc.property(channelMessages, fc.integer({ min: 1, max: 7 }), (messages, chunkSize) => {
      const bytes = messages.flatMap(encodeMessage);
      const parser = new MidiParser();
      const parsed = [];
      while (bytes.length > 0) parsed.push(...parser.parseChunk(bytes.splice(0, chunkSize), 0));
      expect(parsed).toEqual(messages);
    }),
    RUN_OPTIONS,
  );
});

test('real-time bytes inside messages are reported and disturb nothing', () => {
  fc.assert(
    fc.property(channelMessages, fc.array(fc.nat()), (messages, positions) => {
      const bytes = messages.flatMap(encodeMessage);
      for (const position of positions) bytes.splice(position % (bytes.length + 1), 0, 0xf8);
      const parsed = parseBytes(bytes);
      expect(parsed.filter(({ status }) => status !== 0xf8)).toEqual(messages);
      expect(parsed).toHaveLength(messages.length + positions.length);
    }),
    RUN_OPTIONS,
  );
});

test('System Exclusive is skipped, with or without its end byte', () => {
  fc.assert(
    fc.property(channelMessages, fc.array(dataByte), fc.boolean(), (messages, payload, hasEnd) => {
      const systemExclusive = [0xf0, ...payload, ...(hasEnd ? [0xf7] : [])];
      const bytes = messages.flatMap((message) => [...encodeMessage(message), ...systemExclusive]);
      expect(parseBytes(bytes)).toEqual(messages);
    }),
    RUN_OPTIONS,
  );
});

test('after random bytes, the next complete message is parsed', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      const parsed = parseBytes([...bytes, 0xc0, 13]);
      expect(parsed.at(-1)).toMatchObject({ status: 0xc0, channel: 1, data1: 13 });
      expect(
        parsed.filter(({ data1, data2, channel }) => data1 > 127 || data2 > 127 || channel > 16),
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
