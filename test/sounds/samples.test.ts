import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { SOUNDS } from '../../src/library/sounds/catalog';
import type { Sound } from '../../src/library/sounds/types';
import { convertDbToGain } from '../../src/music/math';
import { LAYER_LEVELS_DB } from '../../src/music/velocity';
import { decodeFlac } from '../../tools/sounds/dsp/flac';
import {
  countFrames,
  getSum,
  measureEnergy,
  measureLevelDb,
  measurePeak,
} from '../../tools/sounds/dsp/signal';
import { SAMPLE_CACHE } from '../../tools/sounds/sampleCache';
import { findLoudestSeconds, getMean, measureSpeakerLossDb } from './measurements';

const SAMPLE_PATHS = SOUNDS.flatMap((sound) => sound.samples);
const samplesByPath = new Map<string, Float32Array>();

function getFilePath(samplePath: string) {
  return path.join(SAMPLE_CACHE.sampleDirectory, samplePath);
}

function getTakes(sound: Sound) {
  return sound.samples.map((samplePath) => samplesByPath.get(samplePath)!);
}

function getLayer(sound: Sound, layerIndex: number) {
  return getTakes(sound).slice(4 * layerIndex, 4 * layerIndex + 4);
}

/** The paths of the samples for which `isValid` is false. */
function findInvalidSamples(
  sounds: Sound[],
  isValid: (samples: Float32Array, sound: Sound) => boolean,
) {
  expect(sounds).not.toEqual([]);
  return sounds.flatMap((sound) =>
    sound.samples.filter((samplePath) => !isValid(samplesByPath.get(samplePath)!, sound)),
  );
}

beforeAll(async () => {
  for (const samplePath of SAMPLE_PATHS) {
    const { samples } = await decodeFlac(readFileSync(getFilePath(samplePath)));
    samplesByPath.set(samplePath, samples);
  }
}, 120_000);

test('the files take at most 60 MB', () => {
  const sizes = SAMPLE_PATHS.map((samplePath) => statSync(getFilePath(samplePath)).size);
  expect(getSum(sizes)).toBeLessThanOrEqual(60e6);
});

test('STREAMINFO declares mono, 48 kHz, 16 bits and the true frame count', () => {
  for (const samplePath of SAMPLE_PATHS) {
    const fields = readFileSync(getFilePath(samplePath)).readBigUInt64BE(18);
    expect({
      sampleRate: Number(fields >> 44n),
      channelCount: Number((fields >> 41n) & 7n) + 1,
      bitDepth: Number((fields >> 36n) & 31n) + 1,
      frameCount: Number(BigInt.asUintN(36, fields)),
    }).toEqual({
      sampleRate: 48_000,
      channelCount: 1,
      bitDepth: 16,
      frameCount: samplesByPath.get(samplePath)!.length,
    });
  }
});

test('every sound peaks just under full scale', () => {
  for (const sound of SOUNDS) {
    const peak = Math.max(...getTakes(sound).map(measurePeak));
    expect(peak, sound.id).toBeGreaterThan(0.9);
    expect(peak, sound.id).toBeLessThan(0.99);
  }
});

test('layers have the levels that the sampler assumes', () => {
  for (const sound of SOUNDS) {
    const levelsDb = LAYER_LEVELS_DB.map((_, layerIndex) =>
      getMean(getLayer(sound, layerIndex).map((samples) => measureLevelDb(samples))),
    );
    for (const [layerIndex, expectedDb] of LAYER_LEVELS_DB.entries()) {
      expect(levelsDb[layerIndex]! - levelsDb[3]!, sound.id).toBeCloseTo(expectedDb, 1);
    }
  }
});

test('no round robin is a scaled copy of the next', () => {
  for (const sound of SOUNDS) {
    const attacks = getTakes(sound).map((samples) => samples.subarray(0, countFrames(0.04)));
    for (const [index, next] of attacks.slice(1).entries()) {
      const attack = attacks[index]!;
      const product = attack.reduce((sum, sample, frame) => sum + sample * next[frame]!, 0);
      const correlation = product / Math.sqrt(measureEnergy(attack) * measureEnergy(next));
      expect(correlation, sound.samples[index]).toBeLessThan(0.9999);
    }
  }
});

test('every sample starts from zero', () => {
  expect(findInvalidSamples(SOUNDS, (samples) => samples[0] === 0)).toEqual([]);
});

test('every tail has faded 60 dB by its last 2 ms', () => {
  const hasFaded = (samples: Float32Array) =>
    measurePeak(samples.subarray(-countFrames(0.002))) <=
    convertDbToGain(-60) * measurePeak(samples);
  expect(findInvalidSamples(SOUNDS, hasFaded)).toEqual([]);
});

test('no sample has a DC offset above -60 dBFS', () => {
  const isCentred = (samples: Float32Array) =>
    Math.abs(samples.reduce((sum, sample) => sum + sample) / samples.length) < convertDbToGain(-60);
  expect(findInvalidSamples(SOUNDS, isCentred)).toEqual([]);
});

test('a sound without a lead-in starts within 2 ms', () => {
  const sounds = SOUNDS.filter((sound) => sound.leadInSeconds === 0);
  const startsAtOnce = (samples: Float32Array) =>
    measurePeak(samples.subarray(0, countFrames(0.002))) > 0.03 * measurePeak(samples);
  expect(findInvalidSamples(sounds, startsAtOnce)).toEqual([]);
});

test('a sound with a lead-in is loudest within 5 ms of the beat', () => {
  const sounds = SOUNDS.filter((sound) => sound.leadInSeconds > 0);
  const peaksOnBeat = (samples: Float32Array, sound: Sound) =>
    Math.round(1000 * Math.abs(findLoudestSeconds(samples) - sound.leadInSeconds)) <= 5;
  expect(findInvalidSamples(sounds, peaksOnBeat)).toEqual([]);
});

test("a low drum's normal stroke loses less than 18 dB on a phone's speaker", () => {
  for (const sound of SOUNDS.filter(({ family }) => family === 'lowDrum')) {
    expect(getMean(getLayer(sound, 1).map(measureSpeakerLossDb)), sound.id).toBeLessThan(18);
  }
});
