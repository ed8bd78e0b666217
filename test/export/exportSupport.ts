import { WaveFile } from 'wavefile';
import type { Rhythm } from '../../src/music/rhythm';
import type { Song } from '../../src/music/song';
import type { ExportObserver } from '../../src/playback/export/exportTask';
import type { Services } from '../../src/ports/services';
import { exportFile } from '../../src/state/export/exportCommands';
import {
  selectDefaultExportOptions,
  type ExportOptions,
} from '../../src/state/export/exportOptions';
import type { TransferSubject } from '../../src/state/transfer/transferSlice';
import { readSample } from '../../tools/render/sampleFiles';
import { createTestApp, MemoryStorage } from '../support/testApp';

const LABELS = {
  intro: 'Intro',
  ending: 'Ending',
  reverb: 'Reverb',
  getStripName: (stripId: string) => stripId,
};

export const REAL_SAMPLES = { loadSample: readSample, yieldToEventLoop: async () => {} };

export interface ExportSetup extends ExportObserver {
  options?: Partial<ExportOptions>;
  /** Stored records, such as `{ 'settings/swing': 50 }`. */
  records?: Record<string, unknown>;
  services?: Partial<Services>;
}

/** Exports through the app's store, with the real samples. */
export async function runExport(
  item: Rhythm | Song,
  { options, records, services, ...observer }: ExportSetup = {},
) {
  const { store, files } = createTestApp(new MemoryStorage(records), {
    renderSupport: REAL_SAMPLES,
    ...services,
  });
  const subject: TransferSubject =
    'parts' in item ? { type: 'song', song: item } : { type: 'rhythm', rhythm: item };
  const allOptions = { ...selectDefaultExportOptions(store.getState()), ...options };
  const result = await store.dispatch(
    exportFile({ subject, options: allOptions, labels: LABELS, ...observer }),
  );
  return { result, file: files.deliveredFiles[0] };
}

/** Decodes with an independent parser. Values are from -1 to 1. */
export function decodeWav(bytes: Uint8Array) {
  const wav: any = new WaveFile(bytes);
  const fullScale = 2 ** (wav.fmt.bitsPerSample - 1);
  const [left, right] = wav
    .getSamples()
    .map((channel: Float64Array) => channel.map((value) => value / fullScale)) as Float64Array[];
  return { left, right, sampleRate: wav.fmt.sampleRate, bitDepth: wav.fmt.bitsPerSample };
}

export async function exportWav(item: Rhythm | Song, setup?: ExportSetup) {
  return decodeWav((await runExport(item, setup)).file.bytes);
}

/** The shorter signal is padded with silence. */
export function measureMaxDifference(a: ArrayLike<number>, b: ArrayLike<number>) {
  let max = 0;
  for (let frame = 0; frame < Math.max(a.length, b.length); frame++) {
    max = Math.max(max, Math.abs((a[frame] ?? 0) - (b[frame] ?? 0)));
  }
  return max;
}

export function measurePeak(signal: ArrayLike<number>) {
  return measureMaxDifference(signal, []);
}
