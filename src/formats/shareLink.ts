import { unzlibSync, zlibSync } from 'fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { DocumentError } from './documentError';
import { assertByteCount } from './documentFile';
import { MAX_SHARED_BYTE_COUNT } from './sharedMusic';

const LINK_VERSION = 1;
/** Base64 characters. */
const MAX_DATA_LENGTH = 32_000;
/** Messengers leave a final `-` or `_` out of a link, so the data is never last. */
const TERMINATOR = 'z';
/** The Adler-32 checksum that ends a zlib stream. */
const CHECKSUM_BYTE_COUNT = 4;

const FRAGMENT_PATTERN = /#share=(\d*)\.?(\d*)\.?([\w-]*)/;
/** Matches repeated encoding too, as redirection services apply it. */
const PERCENT_ESCAPE = /%(?:25)*([\da-f]{2})/gi;
/** White space, invisible characters, e-mail quote marks and Markdown escapes. */
const INSERTED_CHARACTERS = /[^!-~]|[>\\]/g;

/** Returns `baseUrl#share=VERSION.LENGTH.DATA`. A browser never sends the fragment to a server. */
export function encodeShareLink(baseUrl: string, documentBytes: Uint8Array): string {
  const data = fromUint8Array(zlibSync(documentBytes, { level: 9 }), true);
  if (data.length > MAX_DATA_LENGTH) throw new DocumentError({ type: 'linkTooLong' });
  return `${baseUrl}#share=${LINK_VERSION}.${data.length}.${data}${TERMINATOR}`;
}

/** Returns the document bytes of the first share link in `text`, which may be a whole message. */
export function decodeShareLink(text: string): Uint8Array {
  const match = FRAGMENT_PATTERN.exec(removeInsertedCharacters(text));
  if (!match) throw new DocumentError({ type: 'noLink' });
  const [, version, lengthText, data = ''] = match;
  const dataLength = Number(lengthText);
  if (Number(version) > LINK_VERSION) throw new DocumentError({ type: 'newerVersion' });
  if (dataLength > MAX_DATA_LENGTH) throw new DocumentError({ type: 'linkTooLong' });
  if (data === '' || data.length < dataLength) throw new DocumentError({ type: 'linkTruncated' });

  const { bytes, checksum } = inflateData(data.slice(0, dataLength));
  assertByteCount(bytes.length, MAX_SHARED_BYTE_COUNT);
  // fflate writes the checksum but does not verify it.
  if (checksum !== readChecksum(zlibSync(bytes, { level: 0 })))
    throw new DocumentError({ type: 'linkDamaged' });
  return bytes;
}

function removeInsertedCharacters(text: string): string {
  return text
    .replace(PERCENT_ESCAPE, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(INSERTED_CHARACTERS, '');
}

/** The output is truncated one byte past the limit, so memory is bounded for any input. */
function inflateData(base64: string): { bytes: Uint8Array; checksum: string } {
  try {
    const stream = toUint8Array(base64);
    const bytes = unzlibSync(stream, { out: new Uint8Array(MAX_SHARED_BYTE_COUNT + 1) });
    return { bytes, checksum: readChecksum(stream) };
  } catch {
    throw new DocumentError({ type: 'linkDamaged' });
  }
}

function readChecksum(zlibStream: Uint8Array): string {
  return zlibStream.subarray(-CHECKSUM_BYTE_COUNT).join();
}
