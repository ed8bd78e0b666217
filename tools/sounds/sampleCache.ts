import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import type { Sound } from '../../src/library/sounds/types';
import { LAYER_LEVELS_DB } from '../../src/music/velocity';

export interface SampleCache {
  sampleDirectory: string;
  /** Holds the hash of the inputs that the samples were rendered from. */
  stampPath: string;
}

const GENERATED_DIRECTORY = path.join(__dirname, '..', '..', 'generated');

export const SAMPLE_CACHE: SampleCache = {
  sampleDirectory: path.join(GENERATED_DIRECTORY, 'public', 'samples'),
  stampPath: path.join(GENERATED_DIRECTORY, 'samples.stamp'),
};

function listEntries(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort();
}

/** Hashes all that shapes the samples. Gains, pans and names do not, so they need no new render. */
export function hashInputs(sounds: Sound[]): string {
  const hash = createHash('sha256');
  hash.update(JSON.stringify([SAMPLE_RATE, LAYER_LEVELS_DB]));
  hash.update(JSON.stringify(sounds, ['id', 'family', 'leadInSeconds', 'samples']));
  for (const entry of listEntries(__dirname).filter((name) => /\.(ts|json)$/.test(name))) {
    hash.update(readFileSync(path.join(__dirname, entry)));
  }
  return hash.digest('hex');
}

export function isCacheValid(cache: SampleCache, sounds: Sound[], inputHash: string): boolean {
  if (!existsSync(cache.stampPath) || readFileSync(cache.stampPath, 'utf8') !== inputHash)
    return false;
  return sounds
    .flatMap((sound) => sound.samples)
    .every((sample) => existsSync(path.join(cache.sampleDirectory, sample)));
}

/** Deletes whatever belongs to none of `sounds`, since the whole directory ships in the app. */
export function removeStaleFiles({ sampleDirectory }: SampleCache, sounds: Sound[]): void {
  const expected = new Set(
    sounds.flatMap((sound) => [sound.id, ...sound.samples.map(path.normalize)]),
  );
  for (const entry of listEntries(sampleDirectory).filter((name) => !expected.has(name))) {
    rmSync(path.join(sampleDirectory, entry), { recursive: true, force: true });
  }
}
