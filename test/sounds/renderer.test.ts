import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { findSound, SOUNDS } from '../../src/library/sounds/catalog';
import { encodeFlac } from '../../tools/sounds/dsp/flac';
import { RECIPES } from '../../tools/sounds/recipes';
import { SAMPLE_CACHE } from '../../tools/sounds/sampleCache';
import { renderSound } from '../../tools/sounds/synth/renderSound';
import { getMean, measureBrightnessHz } from './measurements';

function renderById(soundId: string) {
  return renderSound(findSound(soundId)!, RECIPES[soundId]!);
}

test('recipes and catalogue list the same sounds', () => {
  expect(Object.keys(RECIPES).sort()).toEqual(SOUNDS.map((sound) => sound.id).sort());
});

test.each(['caixa-hit', 'ganza-shake', 'cuica-high', 'reco-reco-short'])(
  '%s renders to the same bytes as in the build',
  async (soundId) => {
    const built = readFileSync(path.join(SAMPLE_CACHE.sampleDirectory, soundId, 'v4_rr4.flac'));
    const rendered = await encodeFlac(renderById(soundId)[15]!);
    expect(rendered.equals(built)).toBe(true);
  },
);

test.each(['surdo-terceira-open', 'zabumba-open', 'pandeiro-couro-thumb', 'triangulo-closed'])(
  '%s is brighter in its loudest layer than in its softest',
  (soundId) => {
    const brightness = renderById(soundId).map(measureBrightnessHz);
    expect(getMean(brightness.slice(12))).toBeGreaterThan(1.1 * getMean(brightness.slice(0, 4)));
  },
);

test.each([
  ['surdo-terceira-open', 'surdo-terceira-muted'],
  ['zabumba-open', 'zabumba-muted'],
  ['pandeiro-couro-thumb', 'pandeiro-couro-muted'],
  ['triangulo-open', 'triangulo-closed'],
])('%s rings more than twice as long as %s', (openId, mutedId) => {
  expect(renderById(openId)[12]!.length).toBeGreaterThan(2 * renderById(mutedId)[12]!.length);
});
