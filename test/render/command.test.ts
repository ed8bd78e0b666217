import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseMidi } from 'midi-file';
import { afterAll, expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import { renderRhythmToMidi } from '../../tools/render/renderRhythm';
import { createRhythm, createTrack } from '../support/builders';

const outputDirectory = mkdtempSync(join(tmpdir(), 'render-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runRender(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'tools/render/main.ts', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

test('--out writes a stereo WAV file of the requested bars and their tail', () => {
  const path = join(outputDirectory, 'batucada.wav');
  runRender('--rhythm', 'batucada', '--bars', '3', '--bpm', '120', '--out', path);
  const wav: any = new WaveFile(readFileSync(path));
  const seconds = wav.data.chunkSize / wav.fmt.byteRate;
  expect(wav.fmt.numChannels).toBe(2);
  expect(seconds).toBeGreaterThan(6);
  expect(seconds).toBeLessThan(9);
});

test('--list prints rhythms that use only the listed sounds', () => {
  const { sounds, rhythms } = JSON.parse(runRender('--list').stdout);
  const usedIds = new Set<string>(
    rhythms.flatMap(({ tracks }) => tracks.map(({ soundId }) => soundId)),
  );
  expect(usedIds).toContain('caixa-hit');
  expect(sounds.map(({ id }) => id)).toEqual(expect.arrayContaining([...usedIds]));
});

test.each([
  [['--rhythm', 'polka', '--out', 'x.wav'], 'unknown rhythm id "polka"'],
  [['--rhythm', 'batucada', '--bpm', '999', '--out', 'x.wav'], 'from 40 to 240'],
])('%j fails with a message', (args, message) => {
  expect(runRender(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});

test('a MIDI file maps rows and strokes to slot notes, each ended before it repeats', async () => {
  const surdo = createTrack('33.. .... .... ....', {
    soundId: 'surdo-primeira-open',
    strokes: ['double', 'muted'],
  });
  const rhythm = createRhythm({ tracks: [createTrack('.'.repeat(16)), surdo] });
  const [events] = parseMidi(await renderRhythmToMidi(rhythm, { bars: 1 })).tracks;
  expect(
    events.flatMap((event) => ('noteNumber' in event ? `${event.type} ${event.noteNumber}` : [])),
  ).toEqual(['noteOn 37', 'noteOff 37', 'noteOn 37', 'noteOff 37', 'noteOn 73', 'noteOff 73']);
});
