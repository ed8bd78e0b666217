import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { WaveFile } from 'wavefile';
import { BUILT_IN_RHYTHMS, findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { MAX_BPM, MIN_BPM } from '../../src/music/tempo';
import { MAX_VOLUME } from '../../src/playback/mixer';
import { DEFAULT_SETTINGS } from '../../src/state/settings/settingsSchema';
import { renderRhythm, renderRhythmToMidi, type RenderOptions } from './renderRhythm';
import { readSample } from './sampleFiles';

const MAX_BAR_COUNT = 4000;

interface CommandOptions extends Partial<RenderOptions> {
  rhythm?: string;
  out?: string;
  list?: boolean;
  sounds?: string;
  jam: number;
  volume: number;
}

function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
  };
}

function encodeWav(channels: Float32Array[]): Uint8Array {
  const wav = new WaveFile();
  const pcmChannels = channels.map(
    (channel) => new Int16Array(channel.map((value) => Math.round(value * 32_767))),
  );
  wav.fromScratch(channels.length, SAMPLE_RATE, '16', pcmChannels);
  return wav.toBuffer();
}

async function writeOutputFile(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, bytes);
}

async function writeSounds(outputDirectory: string): Promise<void> {
  for (const path of SOUNDS.flatMap((sound) => sound.samples)) {
    const sample = await readSample(path);
    const outputPath = join(outputDirectory, path.replace(/\.flac$/, '.wav'));
    await writeOutputFile(outputPath, encodeWav([sample.getChannelData(0)]));
  }
}

async function writeRhythm(
  rhythmId: string,
  outputPath: string,
  options: Partial<RenderOptions>,
): Promise<void> {
  const rhythm = findBuiltInRhythm(rhythmId);
  if (!rhythm) throw new Error(`unknown rhythm id "${rhythmId}". --list prints the ids.`);
  switch (extname(outputPath).toLowerCase()) {
    case '.wav':
      return writeOutputFile(outputPath, encodeWav(await renderRhythm(rhythm, options)));
    case '.mid':
      return writeOutputFile(outputPath, renderRhythmToMidi(rhythm, options));
    default:
      throw new Error(`--out must end in .wav or .mid, but is "${outputPath}".`);
  }
}

async function runCommand({
  rhythm,
  out,
  list,
  sounds,
  jam,
  volume,
  ...options
}: CommandOptions): Promise<void> {
  if (list) return console.log(JSON.stringify({ sounds: SOUNDS, rhythms: BUILT_IN_RHYTHMS }));
  if (sounds) return writeSounds(sounds);
  if (!rhythm || !out) throw new Error('pass --rhythm with --out, or --list, or --sounds.');
  return writeRhythm(rhythm, out, { ...options, jamLevel: jam, masterVolume: volume });
}

const parsePercent = createIntegerParser(0, 100);
const program = new Command('npm run -s render --')
  .description("Renders rhythms and sounds with the app's engine.")
  .option('--rhythm <id>', 'built-in rhythm to render')
  .option('--out <file>', 'output path, ending in .wav or .mid')
  .option('--bars <n>', 'bar count (default: 4)', createIntegerParser(1, MAX_BAR_COUNT))
  .option('--bpm <n>', "tempo (default: the rhythm's)", createIntegerParser(MIN_BPM, MAX_BPM))
  .option('--jam <n>', 'jamming level, 0-100', parsePercent, DEFAULT_SETTINGS.jamLevel)
  .option('--fill-every <n>', 'fill interval in bars, 0 for none', createIntegerParser(0, 16))
  .option('--triplet-fills', 'play only triplet fills')
  .option('--swing <n>', '0-100', parsePercent, DEFAULT_SETTINGS.swing)
  .option('--feel <n>', '0-100', parsePercent, DEFAULT_SETTINGS.feel)
  .option('--reverb <n>', '0-100', parsePercent, DEFAULT_SETTINGS.reverb)
  .option(
    '--volume <n>',
    '0-127',
    createIntegerParser(0, MAX_VOLUME),
    DEFAULT_SETTINGS.masterVolume,
  )
  .option('--seed <n>', 'seed for jamming (default: 0)', createIntegerParser(0, 2 ** 32 - 1))
  .option('--list', 'print all sounds and rhythms as JSON')
  .option('--sounds <directory>', 'write every sample as a WAV file')
  .action(runCommand);

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
