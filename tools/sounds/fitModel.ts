import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { WaveFile } from 'wavefile';
import { decodeFlac } from './dsp/flac';
import { getSum, type Recording } from './dsp/signal';
import { fitStrokes } from './fit/fitStrokes';
import type { PitchRange } from './fit/fitTone';
import { serializeModel } from './model/modelFile';

const USAGE = `Usage: tsx tools/sounds/fitModel.ts --out MODEL.json --credit TEXT [options] RECORDING...

Each RECORDING (WAV, or mono 16-bit FLAC) is the same stroke at a different strength.
  --modes N        number of modes (default 48; 0 for a shaker)
  --max-t60 S      longest decay time of a mode (seconds, default 9)
  --pitch MIN-MAX  fit a harmonic tone with its fundamental in this range (Hz), in place of modes
  --bounce         keep the fast level changes of a buzz, clap or jingle
  --low-cut HZ     high-pass the recording first (default 25)
  --start S        ignore the recording before this time (seconds)
  --end S          ignore the recording after this time (seconds)`;

function decodeWav(bytes: Uint8Array): Recording {
  const wav = new WaveFile(bytes);
  wav.toBitDepth('32f');
  const { numChannels, sampleRate } = wav.fmt as { numChannels: number; sampleRate: number };
  const interleaved = wav.getSamples(true);
  const samples = Float32Array.from(
    { length: interleaved.length / numChannels },
    (_, frame) =>
      getSum([...interleaved.subarray(frame * numChannels, (frame + 1) * numChannels)]) /
      numChannels,
  );
  return { samples, sampleRate };
}

async function readRecording(filePath: string): Promise<Recording> {
  const bytes = await readFile(filePath);
  return filePath.toLowerCase().endsWith('.wav') ? decodeWav(bytes) : decodeFlac(bytes);
}

function parseNumber(option: string, text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (!(Number(text) >= 0)) throw new Error(`--${option} must be a number from 0, got "${text}"`);
  return Number(text);
}

function parsePitchRange(text: string | undefined): PitchRange | undefined {
  if (text === undefined) return undefined;
  const [minimumHz = NaN, maximumHz = NaN] = text.split('-').map(Number);
  if (!(minimumHz >= 40 && minimumHz < maximumHz && maximumHz <= 8000)) {
    throw new Error(`--pitch must be MIN-MAX within 40-8000 Hz, got "${text}"`);
  }
  return [minimumHz, maximumHz];
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      credit: { type: 'string' },
      modes: { type: 'string' },
      'max-t60': { type: 'string' },
      pitch: { type: 'string' },
      bounce: { type: 'boolean' },
      'low-cut': { type: 'string' },
      start: { type: 'string' },
      end: { type: 'string' },
    },
  });
  if (!values.out || !values.credit || positionals.length === 0) throw new Error(USAGE);
  const strokes = fitStrokes(await Promise.all(positionals.map(readRecording)), {
    modeCount: parseNumber('modes', values.modes) ?? 48,
    maxT60Seconds: parseNumber('max-t60', values['max-t60']),
    pitchRange: parsePitchRange(values.pitch),
    hasBounce: values.bounce,
    lowCutHz: parseNumber('low-cut', values['low-cut']),
    startSeconds: parseNumber('start', values.start),
    endSeconds: parseNumber('end', values.end),
  });
  const formatOptions = { ...(await resolveConfig(values.out)), parser: 'json' };
  await writeFile(values.out, await format(serializeModel(strokes, values.credit), formatOptions));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
