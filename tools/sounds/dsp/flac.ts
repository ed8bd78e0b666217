import loadLibFlac from 'libflacjs';
import { Decoder } from 'libflacjs/lib/decoder.js';
import { Encoder } from 'libflacjs/lib/encoder.js';
import { addFLACMetaData } from 'libflacjs/lib/utils/index.js';
import { SAMPLE_RATE, type Recording } from './signal';

const FULL_SCALE = 32_768;

const libFlac = loadLibFlac();
const libFlacReady = new Promise<void>((resolve) => {
  if (libFlac.isReady()) resolve();
  else libFlac.on('ready', () => resolve());
});

/** Encodes mono 16-bit FLAC at `SAMPLE_RATE`. `samples` must lie strictly between -1 and 1. */
export async function encodeFlac(samples: Float32Array): Promise<Buffer> {
  await libFlacReady;
  const pcm = new Int32Array(samples.length);
  for (let frame = 0; frame < pcm.length; frame++) {
    pcm[frame] = Math.round(samples[frame]! * FULL_SCALE);
  }
  const encoder = new Encoder(libFlac, {
    sampleRate: SAMPLE_RATE,
    channels: 1,
    bitsPerSample: 16,
    compression: 5,
    totalSamples: pcm.length,
    verify: false,
  });
  try {
    if (!encoder.encode(pcm) || !encoder.encode() || !encoder.metadata) {
      throw new Error(`FLAC encoder failed in state ${encoder.getState()}`);
    }
    // The checksum and frame sizes in STREAMINFO are known only after the last frame.
    addFLACMetaData(encoder.rawData, encoder.metadata, false);
    return Buffer.concat(encoder.rawData);
  } finally {
    encoder.destroy();
  }
}

/** Decodes mono 16-bit FLAC. */
export async function decodeFlac(bytes: Uint8Array): Promise<Recording> {
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== 'fLaC') {
    throw new Error('Input does not start with the FLAC signature');
  }
  await libFlacReady;
  const decoder = new Decoder(libFlac, { verify: true });
  try {
    if (!decoder.decode(new Uint8Array(bytes)) || !decoder.metadata) {
      throw new Error('Input is not a valid FLAC stream');
    }
    const { channels, bitsPerSample, sampleRate } = decoder.metadata;
    if (channels !== 1 || bitsPerSample !== 16) {
      throw new Error(
        `Expected mono 16-bit FLAC, got ${channels} channels of ${bitsPerSample} bits`,
      );
    }
    const pcm = new Int16Array(decoder.getSamples()[0]!.buffer);
    const samples = new Float32Array(pcm.length);
    for (let frame = 0; frame < pcm.length; frame++) samples[frame] = pcm[frame]! / FULL_SCALE;
    return { samples, sampleRate };
  } finally {
    decoder.destroy();
  }
}
