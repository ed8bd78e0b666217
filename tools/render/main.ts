import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { MAX_FILL_EVERY } from '../../src/formats/fieldSchemas';
import { encodeWavFrames, encodeWavHeader } from '../../src/formats/wavFile';
import { BUILT_IN_RHYTHMS, findBuiltInRhythm } from '../../src/library/rhythms/catalog';
import { SOUNDS } from '../../src/library/sounds/catalog';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { MAX_BPM, MIN_BPM } from '../../src/music/tempo';
import type { ByteSink } from '../../src/playback/export/writeAudioFiles';
import { MAX_VOLUME } from '../../src/playback/mixer';
import { DEFAULT_SETTINGS } from '../../src/state/settings/settingsSchema';
import { renderRhythmToMidi, renderRhythmToWav, type RenderOptions } from './renderRhythm';
import { readSample } from './sampleFiles';

const MAX_BAR_COUNT = 4000;
const MAX_SEED = 2 ** 32 - 1;
const SAMPLE_FORMAT = { sampleRate: SAMPLE_RATE, channelCount: 1, bitDepth: 16 } as const;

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

/** The file is created by the first write, so a refused render leaves an existing one intact. */
function createFileSink(path: string): ByteSink {
  let isCreated = false;
  return {
    async appendBytes(bytes) {
      if (!isCreated) await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flag: isCreated ? 'a' : 'w' });
      isCreated = true;
    },
  };
}

async function writeSounds(outputDirectory: string): Promise<void> {
  for (const path of SOUNDS.flatMap((sound) => sound.samples)) {
    const sample = await readSample(path);
    const sink = createFileSink(join(outputDirectory, path.replace(/\.flac$/, '.wav')));
    await sink.appendBytes(encodeWavHeader(SAMPLE_FORMAT, sample.length));
    await sink.appendBytes(encodeWavFrames([sample.getChannelData(0)], SAMPLE_FORMAT.bitDepth));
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
      return renderRhythmToWav(rhythm, options, createFileSink(outputPath));
    case '.mid':
      return createFileSink(outputPath).appendBytes(await renderRhythmToMidi(rhythm, options));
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
  .option(
    '--fill-every <n>',
    'fill interval in bars, 0 for none',
    createIntegerParser(0, MAX_FILL_EVERY),
  )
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
  .option('--seed <n>', 'seed for jamming (default: 0)', createIntegerParser(0, MAX_SEED))
  .option('--list', 'print all sounds and rhythms as JSON')
  .option('--sounds <directory>', 'write every sample as a WAV file')
  .action(runCommand);

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
