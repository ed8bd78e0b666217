import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { encodeShareLink } from '../../src/formats/shareLink';
import { readFixture, readLink } from './sharingSupport';

const LINK = readFixture('link-v1.txt').toString().trim();
const { song, rhythms } = JSON.parse(readFixture('song-v1.json').toString());
const EXPECTED_MUSIC = { kind: 'song', song, rhythms };

function wrapLines(separator: string) {
  return LINK.match(/.{1,40}/g)!.join(separator);
}

test('the version 1 link opens whole', async () => {
  expect(await readLink(LINK)).toEqual(EXPECTED_MUSIC);
});

test.each([
  ['trailing punctuation', `(${LINK}).`],
  ['a message around it', `Ouve, é 100% bom: ${LINK}\nAté amanhã`],
  ['line breaks', wrapLines('\r\n')],
  ['e-mail quote marks', wrapLines('\n> ')],
  ['percent-encoded zero-width spaces', wrapLines('%E2%80%8B')],
  ['Markdown escapes', LINK.replace(/[-_.]/g, '\\$&')],
  ['percent-encoding', encodeURIComponent(LINK)],
  ['double percent-encoding', `?u=${encodeURIComponent(encodeURIComponent(LINK))}&h=1`],
  ['a tracking parameter', `${LINK}?utm_source=chat`],
])('a link with %s opens', async (_, text) => {
  expect(await readLink(text)).toEqual(EXPECTED_MUSIC);
});

test('a link that is cut anywhere in its fragment is reported as truncated', async () => {
  for (let length = LINK.indexOf('=') + 1; length < LINK.length - 1; length++) {
    await expect(readLink(LINK.slice(0, length))).rejects.toMatchObject({
      problem: { type: 'linkTruncated' },
    });
  }
});

test('a changed character never gives other music', async () => {
  for (let index = LINK.indexOf('=') + 1; index < LINK.length; index += 5) {
    const text = `${LINK.slice(0, index)}A${LINK.slice(index + 1)}`;
    const result = await readLink(text).catch((error) => error.problem);
    expect(result).toBeOneOf([EXPECTED_MUSIC, { type: expect.stringMatching(/^link/) }]);
  }
});

test.each([
  ['text without a link', 'https://example.com/', 'noLink'],
  ['a newer link', LINK.replace('share=1', 'share=2'), 'newerVersion'],
  ['a link that inflates to 2 MB', encodeShareLink('', new Uint8Array(2_000_000)), 'tooLarge'],
  ['a link over the length limit', `#share=1.40000.${'A'.repeat(40_000)}`, 'linkTooLong'],
])('%s is rejected with its cause', async (_, text, type) => {
  await expect(readLink(text)).rejects.toMatchObject({ problem: { type } });
});

test('no link is made for data over the length limit', () => {
  expect(() => encodeShareLink('', randomBytes(30_000))).toThrow('linkTooLong');
});
