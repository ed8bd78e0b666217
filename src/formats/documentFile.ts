import { strFromU8, strToU8 } from 'fflate';
import { btou } from 'js-base64';
import * as v from 'valibot';
import { DocumentError } from './documentError';

const FORMAT_NAME = 'brazilian-drum-machine';
/** Raising it requires a migration and new fixtures. See docs/files.md. */
const FORMAT_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;

const BYTE_ORDER_MARK = /^\ufeff/;
const REPLACEMENT_CHARACTER = '\ufffd';
/** Covers the `format` field, which is written first. */
const HEADER_LENGTH = 256;

const formatSchema = v.object({ format: v.literal(FORMAT_NAME) });
const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new DocumentError({ type: 'tooLarge', maxMegabytes: maxByteCount / BYTES_PER_MEGABYTE });
}

/** Encodes `content` with the format's name and version, as UTF-8 JSON. */
export function encodeDocument(content: object, maxByteCount: number): Uint8Array {
  const json = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...content });
  // `decodeDocument` takes an unescaped replacement character for a wrong encoding.
  const bytes = strToU8(json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd'));
  assertByteCount(bytes.length, maxByteCount);
  return bytes;
}

/** Checks the format's name and version, and returns the content without validating it. */
export function decodeDocument(bytes: Uint8Array): unknown {
  // Hermes may lack TextDecoder. `btou` decodes UTF-8 in the same way on every engine.
  const text = btou(strFromU8(bytes, true)).replace(BYTE_ORDER_MARK, '');
  if (text.trim() === '') throw new DocumentError({ type: 'empty' });

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  const hasFormatName = json.success ? v.is(formatSchema, json.output) : hasFormatHeader(text);
  if (!hasFormatName) throw new DocumentError({ type: 'foreign' });
  if (hasEncodingError(text)) throw new DocumentError({ type: 'encoding' });
  if (!json.success) throw new DocumentError({ type: 'syntax' });

  const { version } = parseFields(versionSchema, json.output);
  if (version > FORMAT_VERSION) throw new DocumentError({ type: 'newerVersion' });
  return json.output;
}

/** Throws a `DocumentError` with the path of the first invalid field. */
export function parseFields<Output>(
  schema: v.GenericSchema<unknown, Output>,
  content: unknown,
): Output {
  const result = v.safeParse(schema, content, { abortEarly: true });
  if (result.success) return result.output;
  throw new DocumentError({ type: 'invalidField', path: v.getDotPath(result.issues[0]) ?? '' });
}

/** UTF-16 has a zero byte beside each ASCII character. */
function hasFormatHeader(text: string): boolean {
  return text.slice(0, HEADER_LENGTH).replaceAll('\0', '').includes(`"${FORMAT_NAME}"`);
}

/** The last character is exempt, because truncation can split its byte sequence. */
function hasEncodingError(text: string): boolean {
  return text.slice(0, -1).includes(REPLACEMENT_CHARACTER);
}
