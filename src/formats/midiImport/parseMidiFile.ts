import { parseMidi, type MidiData } from 'midi-file';
import { createFailure, MAX_MIDI_TRACK_COUNT, type ImportResult } from './importFailure';

const HEADER_CHUNK_ID = 'MThd';
const TRACK_CHUNK_ID = 'MTrk';
/** A four-byte id and a 32-bit length. */
const CHUNK_PREFIX_BYTES = 8;
const TRACK_COUNT_OFFSET = 10;
const MIN_FILE_BYTES = 14;

/** Never throws, and takes time linear in the length of `bytes`. */
export function parseMidiFile(bytes: Uint8Array): ImportResult<MidiData> {
  if (readChunkId(bytes, 0) !== HEADER_CHUNK_ID) return createFailure('notMidi');
  if (bytes.length < MIN_FILE_BYTES) return createFailure('truncated');
  const trackCount = createView(bytes).getUint16(TRACK_COUNT_OFFSET);
  if (trackCount > MAX_MIDI_TRACK_COUNT) return createFailure('tooManyTracks');
  const knownChunks = copyKnownChunks(bytes, trackCount);
  if (!knownChunks) return createFailure('truncated');
  try {
    return { success: true, value: parseMidi(addBoundsCheck(knownChunks)) };
  } catch {
    return createFailure('damaged');
  }
}

/**
 * Returns the header and `trackCount` tracks, or undefined if `bytes` ends before them. The format
 * requires a reader to skip other chunks, and `parseMidi` rejects them.
 */
function copyKnownChunks(bytes: Uint8Array, trackCount: number): Uint8Array | undefined {
  const view = createView(bytes);
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let copiedChunkCount = 0;
  let offset = 0;
  while (copiedChunkCount <= trackCount) {
    if (offset + CHUNK_PREFIX_BYTES > bytes.length) return undefined;
    const endOffset = offset + CHUNK_PREFIX_BYTES + view.getUint32(offset + 4);
    if (endOffset > bytes.length) return undefined;
    if (offset === 0 || readChunkId(bytes, offset) === TRACK_CHUNK_ID) {
      output.set(bytes.subarray(offset, endOffset), outputLength);
      outputLength += endOffset - offset;
      copiedChunkCount++;
    }
    offset = endOffset;
  }
  return output.subarray(0, outputLength);
}

/**
 * `parseMidi` trusts each event's length. One that overflows to a negative number makes it read
 * the same events forever, so it gets an array whose `slice` rejects such a range.
 */
function addBoundsCheck(bytes: Uint8Array): Uint8Array {
  function sliceWithinBounds(start: number, end: number): Uint8Array {
    if (end < start || end > bytes.length)
      throw new RangeError(`Range ${start}-${end} is outside an array of ${bytes.length} bytes.`);
    return addBoundsCheck(bytes.subarray(start, end));
  }
  return Object.assign(bytes, { slice: sliceWithinBounds });
}

function readChunkId(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
