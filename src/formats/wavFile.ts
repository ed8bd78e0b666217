/** A PCM WAV file in two steps, a header and then frames, so that it can be streamed. */

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;

export const BIT_DEPTHS = [16, 24] as const;
export type BitDepth = (typeof BIT_DEPTHS)[number];

export interface WavFormat {
  sampleRate: number;
  channelCount: number;
  bitDepth: BitDepth;
}

export function getWavByteCount(format: WavFormat, frameCount: number): number {
  return HEADER_BYTE_COUNT + frameCount * getFrameByteCount(format);
}

export function encodeWavHeader(format: WavFormat, frameCount: number): Uint8Array {
  const frameByteCount = getFrameByteCount(format);
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const setTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  setTag(0, 'RIFF');
  view.setUint32(4, getWavByteCount(format, frameCount) - 8, true);
  setTag(8, 'WAVE');
  setTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, format.channelCount, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, format.sampleRate * frameByteCount, true);
  view.setUint16(32, frameByteCount, true);
  view.setUint16(34, format.bitDepth, true);
  setTag(36, 'data');
  view.setUint32(40, frameCount * frameByteCount, true);
  return header;
}

/** Interleaves `channels`, whose values are from -1 to 1, as little-endian integers. */
export function encodeWavFrames(channels: Float32Array[], bitDepth: BitDepth): Uint8Array {
  const frameByteCount = getFrameByteCount({ channelCount: channels.length, bitDepth });
  const frameCount = channels[0]!.length;
  const fullScale = 2 ** (bitDepth - 1) - 1;
  const bytes = new Uint8Array(frameCount * frameByteCount);
  channels.forEach((channel, channelIndex) => {
    let offset = (channelIndex * bitDepth) / 8;
    for (let frame = 0; frame < frameCount; frame++, offset += frameByteCount) {
      const value = Math.round(channel[frame]! * fullScale);
      bytes[offset] = value;
      bytes[offset + 1] = value >> 8;
      if (bitDepth === 24) bytes[offset + 2] = value >> 16;
    }
  });
  return bytes;
}

function getFrameByteCount({ channelCount, bitDepth }: Omit<WavFormat, 'sampleRate'>): number {
  return (channelCount * bitDepth) / 8;
}
