import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { findSound } from '../../src/library/sounds/catalog';
import {
  hashInputs,
  isCacheValid,
  removeStaleFiles,
  type SampleCache,
} from '../../tools/sounds/sampleCache';

const sound = findSound('clave-hit')!;
let cache: SampleCache;

beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'samples-'));
  cache = {
    sampleDirectory: path.join(directory, 'samples'),
    stampPath: path.join(directory, 'stamp'),
  };
  mkdirSync(path.join(cache.sampleDirectory, sound.id), { recursive: true });
  for (const sample of sound.samples) writeFileSync(path.join(cache.sampleDirectory, sample), '');
  writeFileSync(cache.stampPath, hashInputs([sound]));
  return () => rmSync(directory, { recursive: true });
});

test('a new gain keeps the cache valid', () => {
  const sounds = [{ ...sound, gainDb: -30 }];
  expect(isCacheValid(cache, sounds, hashInputs(sounds))).toBe(true);
});

test('a new lead-in invalidates the cache', () => {
  const sounds = [{ ...sound, leadInSeconds: 0.01 }];
  expect(isCacheValid(cache, sounds, hashInputs(sounds))).toBe(false);
});

test('a missing sample invalidates the cache', () => {
  rmSync(path.join(cache.sampleDirectory, sound.samples[5]!));
  expect(isCacheValid(cache, [sound], hashInputs([sound]))).toBe(false);
});

test('removeStaleFiles deletes only what the catalogue does not list', () => {
  const expected = readdirSync(cache.sampleDirectory, { recursive: true });
  mkdirSync(path.join(cache.sampleDirectory, 'removed-sound'));
  writeFileSync(path.join(cache.sampleDirectory, sound.id, 'v1_rr1.flac.partial'), '');
  removeStaleFiles(cache, [sound]);
  expect(readdirSync(cache.sampleDirectory, { recursive: true })).toEqual(expected);
});
