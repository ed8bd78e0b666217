import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OfflineAudioContext } from 'node-web-audio-api';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import type { AudioBuffer } from '../../src/ports/audioGraph';
import { SAMPLE_CACHE } from '../sounds/sampleCache';

const decodingContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);

export async function readSample(path: string): Promise<AudioBuffer> {
  const bytes = new Uint8Array(await readFile(join(SAMPLE_CACHE.sampleDirectory, path)));
  return decodingContext.decodeAudioData(bytes.buffer);
}
