import { Zip, ZipDeflate } from 'fflate';
import { createFileName } from '../../formats/fileName';
import { encodeWavFrames, encodeWavHeader, type BitDepth } from '../../formats/wavFile';
import type { OutgoingFile } from '../../ports/files';
import {
  AudioRenderer,
  type AudioBus,
  type AudioExtent,
  type AudioSettings,
} from './audioRenderer';
import type { ExportPlan } from './exportPlan';
import type { ExportTask } from './exportTask';

/** With the default origin, MS-DOS, `unzip` garbles accented names. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o100644 << 16 };

export type ByteSink = Pick<OutgoingFile, 'appendBytes'>;

export interface WavSettings extends AudioSettings {
  bitDepth: BitDepth;
}

export interface StemLabels {
  reverb: string;
  getStripName(stripId: string): string;
}

export async function writeMix(
  plan: ExportPlan,
  settings: WavSettings,
  task: ExportTask,
  sink: ByteSink,
): Promise<void> {
  const renderer = new AudioRenderer(plan, settings, task);
  const extent = await renderer.measureExtent();
  await writeWav(renderer, { type: 'mix' }, extent, settings, (bytes, share) => {
    task.reportProgress(share);
    return sink.appendBytes(bytes);
  });
}

/** Writes a zip archive with a dry WAV file for each instrument, and one with all their reverb. */
export async function writeStems(
  plan: ExportPlan,
  settings: WavSettings & { labels: StemLabels },
  task: ExportTask,
  sink: ByteSink,
): Promise<void> {
  const renderer = new AudioRenderer(plan, settings, task);
  const extent = await renderer.measureExtent();
  const stems = extent.stripIds.map((stripId): { name: string; bus: AudioBus } => ({
    name: settings.labels.getStripName(stripId),
    bus: { type: 'strip', stripId },
  }));
  stems.sort((a, b) => a.name.localeCompare(b.name));
  if (settings.reverb > 0) stems.push({ name: settings.labels.reverb, bus: { type: 'reverb' } });

  const pendingParts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    pendingParts.push(part);
  });
  async function flushParts(): Promise<void> {
    for (const part of pendingParts.splice(0)) await sink.appendBytes(part);
  }

  for (const [stemIndex, { name, bus }] of stems.entries()) {
    const number = String(stemIndex + 1).padStart(2, '0');
    // Audio barely compresses. Level 0 is still deflate, because streaming readers reject a stored
    // entry whose size follows its data.
    const entry = new ZipDeflate(createFileName(`${number} ${name}`, '.wav'), { level: 0 });
    zip.add(Object.assign(entry, UNIX_FILE_ATTRIBUTES));
    await writeWav(renderer, bus, extent, settings, (bytes, share) => {
      task.reportProgress((stemIndex + share) / stems.length);
      entry.push(bytes);
      return flushParts();
    });
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flushParts();
}

/** `onBytes` also receives the share of the file that has been rendered. */
async function writeWav(
  renderer: AudioRenderer,
  bus: AudioBus,
  extent: AudioExtent,
  { sampleRate, bitDepth }: WavSettings,
  onBytes: (bytes: Uint8Array, share: number) => Promise<void>,
): Promise<void> {
  await onBytes(encodeWavHeader({ sampleRate, bitDepth, channelCount: 2 }, extent.frameCount), 0);
  let frameCount = 0;
  await renderer.renderBus(bus, extent, (chunk) => {
    frameCount += chunk[0].length;
    return onBytes(encodeWavFrames(chunk, bitDepth), frameCount / extent.frameCount);
  });
}
