import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OfflineAudioContext } from 'node-web-audio-api';
import type { DecodedSample } from './recordedNodes';

export const SAMPLE_RATE = 48_000;

const SAMPLE_DIRECTORY = join(__dirname, '../../generated/public/samples');
const decodingContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);

export async function readSample(path: string): Promise<DecodedSample> {
  const bytes = new Uint8Array(await readFile(join(SAMPLE_DIRECTORY, path)));
  return decodingContext.decodeAudioData(bytes.buffer);
}
