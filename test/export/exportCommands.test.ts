import { expect, test, vi } from 'vitest';
import { createRhythm, createRhythmRecords, createSong, createTrack } from '../support/builders';
import { REAL_SAMPLES, runExport } from './exportSupport';

const RHYTHM = createRhythm();
const RECORDS = createRhythmRecords(RHYTHM);
const DRY_SETUP = { records: { 'settings/reverb': 0 }, options: { bpm: 120 } };

function createMockFiles() {
  const file = {
    appendBytes: vi.fn(async () => {}),
    deliver: vi.fn(async () => {}),
    discard: vi.fn(async () => {}),
  };
  return { file, files: { pickFile: vi.fn(), createFile: vi.fn(async () => file) } };
}

/** Each part lasts 128 s. */
function createLongSong(partCount: number) {
  return createSong(Array(partCount).fill({ bars: 64 }), { tempo: 120 });
}

test.each([
  ['a/b\\c: "d"?', 'a-b-c- -d--.mid'],
  ['../..', '-.mid'],
  ['NUL', 'NUL-.mid'],
  ['a\u202eb\ud83e', 'a-b-.mid'],
  ['Baião 🥁', 'Baião 🥁.mid'],
])('the name %j gives the file name %j', async (name, expected) => {
  const { file } = await runExport(createRhythm({ name }), { options: { format: 'midi' } });
  expect(file.name).toBe(expected);
});

test('progress rises in steps to 1', async () => {
  const shares: number[] = [];
  await runExport(RHYTHM, { ...DRY_SETUP, onProgress: (share) => shares.push(share) });
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.length).toBeGreaterThan(4);
  expect(shares.at(-1)).toBe(1);
});

test('a long export gives the thread back between chunks', async () => {
  let nowMs = 0;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const events: string[] = [];
  await runExport(RHYTHM, {
    ...DRY_SETUP,
    services: {
      renderSupport: { ...REAL_SAMPLES, yieldToEventLoop: async () => void events.push('yield') },
    },
    onProgress: () => {
      nowMs += 100;
      events.push('chunk');
    },
  });
  clock.mockRestore();
  expect(events.join(' ')).toMatch(/^(chunk yield ?){5,}$/);
});

test('cancelling stops the writing and discards the file', async () => {
  const { file, files } = createMockFiles();
  const controller = new AbortController();
  const { result } = await runExport(RHYTHM, {
    services: { files },
    signal: controller.signal,
    onProgress: (share) => share > 0 && controller.abort(),
  });
  expect(result.type).toBe('cancelled');
  expect(file.appendBytes).toHaveBeenCalledTimes(2);
  expect(file.discard).toHaveBeenCalled();
  expect(file.deliver).not.toHaveBeenCalled();
});

test('full storage is reported, and the partial file is discarded', async () => {
  const { file, files } = createMockFiles();
  file.appendBytes.mockRejectedValue(new Error('ENOSPC'));
  const { result } = await runExport(RHYTHM, { services: { files } });
  expect(result.type).toBe('writeFailed');
  expect(file.discard).toHaveBeenCalled();
});

test('a sample that does not load fails the export instead of leaving a gap', async () => {
  const loadSample = () => Promise.reject(new Error('offline'));
  const services = { renderSupport: { ...REAL_SAMPLES, loadSample } };
  expect(await runExport(RHYTHM, { services })).toEqual({ result: { type: 'sampleLoadFailed' } });
});

test.each([
  { case: 'a song over 60 minutes', item: createLongSong(29), expected: 'tooLong' },
  {
    case: 'stems over 2 GB',
    item: createLongSong(28),
    options: { format: 'stems', bitDepth: 24 } as const,
    expected: 'tooLarge',
  },
  { case: 'a song without parts', item: createSong([]), expected: 'silent' },
  {
    case: 'an empty rhythm',
    item: createRhythm({ tracks: [createTrack('.'.repeat(16))] }),
    expected: 'silent',
  },
])('$case is refused before a file is created', async ({ item, options, expected }) => {
  const { files } = createMockFiles();
  const { result } = await runExport(item, { options, records: RECORDS, services: { files } });
  expect(result.type).toBe(expected);
  expect(files.createFile).not.toHaveBeenCalled();
});
