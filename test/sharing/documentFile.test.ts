import { expect, test, vi } from 'vitest';
import { MAX_BACKUP_BYTE_COUNT } from '../../src/formats/backupFile';
import { deliverSharedFile } from '../../src/state/sharing/outgoingCommands';
import { readDocument } from '../../src/state/sharing/readDocument';
import { createRhythm } from '../support/builders';
import { createApp, readFile, readFixture } from './sharingSupport';

const BACKUP_TEXT = readFixture('backup-v1.json').toString();

function editBackup(editContent: (content: any) => unknown) {
  const content = JSON.parse(BACKUP_TEXT);
  editContent(content);
  return Buffer.from(JSON.stringify(content));
}

test.each([
  ['an empty file', Buffer.from(' \n'), 'empty'],
  ['an image', Buffer.from([0x89, 0x50, 0x4e, 0x47]), 'foreign'],
  ['the JSON of another app', Buffer.from('{"version":1}'), 'foreign'],
  ['a truncated file', Buffer.from(BACKUP_TEXT.slice(0, 900)), 'syntax'],
  ['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), 'encoding'],
  ['Latin-1', Buffer.from(BACKUP_TEXT.replace(/[“”]/g, ''), 'latin1'), 'encoding'],
  ['a newer version', editBackup((content) => (content.version = 2)), 'newerVersion'],
])('%s is rejected with its cause', async (_, bytes, type) => {
  await expect(readFile(bytes)).rejects.toMatchObject({ problem: { type } });
});

test.each<[string, string, (content: any) => unknown]>([
  ['a velocity of 9', 'rhythms.1.tracks.0.steps.0', (c) => (c.rhythms[1].tracks[0].steps[0] = 9)],
  ['a tempo of 900', 'settings.bpm', (c) => (c.settings.bpm = 900)],
  ['a missing list', 'songs', (c) => delete c.songs],
  ['a repeated rhythm id', 'rhythms', (c) => c.rhythms.push(c.rhythms[0])],
  ['a repeated part id', 'songs.0', (c) => c.songs[0].parts.push(c.songs[0].parts[0])],
  ['the rhythm id __proto__', 'rhythms.0', (c) => (c.rhythms[0].id = '__proto__')],
  ['a backslash in a song id', 'songs.0', (c) => (c.songs[0].id = 'a\\b')],
  [
    'a part that plays constructor',
    'songs.0',
    (c) => (c.songs[0].parts[0].rhythmId = 'constructor'),
  ],
  ['a pad that plays toString', 'pads.0', (c) => (c.pads[0] = 'toString')],
  ['the star __proto__', 'stars.0', (c) => (c.stars[0] = '__proto__')],
  ['the current rhythm valueOf', 'settings.rhythmId', (c) => (c.settings.rhythmId = 'valueOf')],
  [
    'the stroke constructor',
    'rhythms.0',
    (c) => (c.rhythms[0].tracks[0].strokes[0] = 'constructor'),
  ],
])('a backup with %s is rejected at %s', async (_, path, editContent) => {
  await expect(readFile(editBackup(editContent))).rejects.toMatchObject({
    problem: { type: 'invalidField', path },
  });
});

test('an oversized file is rejected without being read', async () => {
  const file = { name: 'big.json', byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: vi.fn() };
  await expect(readDocument({ type: 'file', file })).rejects.toMatchObject({
    problem: { type: 'tooLarge', maxMegabytes: 32 },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['a byte order mark and CRLF', Buffer.from(`\ufeff${BACKUP_TEXT.replaceAll('\n', '\r\n')}`)],
  [
    'a time zone offset',
    editBackup((content) => (content.rhythms[1].updatedAt = '2027-01-08T09:00:00-03:00')),
  ],
  ['an unknown field', editBackup((content) => (content.rhythms[0].colour = 'red'))],
  ['an unknown setting', editBackup((content) => (content.settings.theme = 'light'))],
  ['a device setting', editBackup((content) => (content.settings.bufferFrames = 64))],
])('a backup with %s reads as the original', async (_, bytes) => {
  expect(await readFile(bytes)).toEqual(await readFile(Buffer.from(BACKUP_TEXT)));
});

test.each(['São João 🥁', '"a/b" <i>\\', 'a\ufffdb', 'a\ud83eb'])(
  'the name %j survives a shared file',
  async (name) => {
    const { dispatch, files } = createApp();
    await dispatch(deliverSharedFile({ type: 'rhythm', rhythm: createRhythm({ name }) }));
    expect(await readFile(files.deliveredFiles[0].bytes)).toMatchObject({ rhythm: { name } });
  },
);
