import { describe, expect, test } from 'vitest';
import {
  findInstrument,
  findSound,
  INSTRUMENTS,
  resolveStroke,
  SOUNDS,
} from '../../src/library/sounds/catalog';
import { DRUM_KIT } from '../../src/library/sounds/instruments/drumKit';
import { SOUND_SETS } from '../../src/library/sounds/soundSets';

describe('catalogue', () => {
  test('has at least 100 sounds, 80 of them outside the drum kit', () => {
    const kitSoundCount = DRUM_KIT.flatMap((instrument) => instrument.sounds).length;
    expect(SOUNDS.length).toBeGreaterThanOrEqual(100);
    expect(SOUNDS.length - kitSoundCount).toBeGreaterThanOrEqual(80);
  });

  test('finds every sound and instrument by its id', () => {
    for (const sound of SOUNDS) expect(findSound(sound.id)).toBe(sound);
    for (const instrument of INSTRUMENTS) expect(findInstrument(instrument.id)).toBe(instrument);
  });

  test('orders 16 samples by layer and then round robin', () => {
    const { samples } = findSound('zabumba-open')!;
    expect(samples).toHaveLength(16);
    expect(samples[6]).toBe('zabumba-open/v2_rr3.flac');
  });

  test('never amplifies a sample', () => {
    expect(SOUNDS.filter((sound) => sound.gainDb > 0)).toEqual([]);
  });

  test('keeps every lead-in within 40 ms', () => {
    expect(SOUNDS.filter((sound) => sound.leadInSeconds > 0.04)).toEqual([]);
  });
});

describe('damping', () => {
  test.each([
    ['surdo-primeira-muted', 'open'],
    ['surdo-primeira-open', 'open'],
    ['triangulo-closed', 'open'],
    ['hihat-pedal', 'open'],
  ])('%s stops the %s stroke', (soundId, stroke) => {
    expect(findSound(soundId)!.damps).toContain(stroke);
  });

  test.each([
    ['pandeiro-couro-jingles', 'thumb'],
    ['zabumba-bacalhau', 'open'],
    ['agogo-high', 'low'],
    ['ride-bow', 'bow'],
  ])('%s leaves the %s stroke ringing', (soundId, stroke) => {
    expect(findSound(soundId)!.damps).not.toContain(stroke);
  });
});

describe('resolveStroke', () => {
  test('returns the named stroke of the same instrument', () => {
    expect(resolveStroke('surdo-segunda-open', 'muted')?.id).toBe('surdo-segunda-muted');
  });

  test.each([null, 'bacalhau'])('falls back to the sound itself for stroke %s', (stroke) => {
    expect(resolveStroke('surdo-segunda-muted', stroke)?.id).toBe('surdo-segunda-muted');
  });

  test('returns undefined for an unknown sound', () => {
    expect(resolveStroke('unknown', 'open')).toBeUndefined();
  });
});

describe('sound sets', () => {
  test('number at least 12', () => {
    expect(new Set(SOUND_SETS.map((set) => set.id)).size).toBeGreaterThanOrEqual(12);
  });

  test('have distinct programs other than the reserved 0 and 13', () => {
    const programs = [0, 13, ...SOUND_SETS.map((set) => set.midiProgram)];
    expect(new Set(programs).size).toBe(programs.length);
  });

  test('each hold eight known sounds', () => {
    for (const set of SOUND_SETS) expect(set.soundIds.filter(findSound), set.id).toHaveLength(8);
  });
});
