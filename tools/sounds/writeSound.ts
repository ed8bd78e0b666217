import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { Sound } from '../../src/library/sounds/types';
import { encodeFlac } from './dsp/flac';
import { RECIPES } from './recipes';
import { renderSound } from './synth/renderSound';

export interface WriteSoundTask {
  sound: Sound;
  sampleDirectory: string;
}

/** Renders one sound and writes its FLAC files. */
export async function writeSound({ sound, sampleDirectory }: WriteSoundTask): Promise<void> {
  const voice = RECIPES[sound.id];
  if (!voice) throw new Error(`Sound "${sound.id}" has no recipe in tools/sounds/recipes`);
  await mkdir(path.join(sampleDirectory, sound.id), { recursive: true });
  for (const [index, samples] of renderSound(sound, voice).entries()) {
    const filePath = path.join(sampleDirectory, sound.samples[index]!);
    writeFileAtomic.sync(filePath, await encodeFlac(samples), { fsync: false });
  }
}
