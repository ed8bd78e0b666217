import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import type { NoteMapId } from '../../src/midi/noteMap';
import type { Rhythm } from '../../src/music/rhythm';
import type { GrooveSettings } from '../../src/music/transport/bar';
import { AudioRenderer } from '../../src/playback/export/audioRenderer';
import {
  createRhythmPlan,
  getPlanLayout,
  type ExportPlan,
} from '../../src/playback/export/exportPlan';
import { ExportTask } from '../../src/playback/export/exportTask';
import { renderMidiFile } from '../../src/playback/export/renderMidiFile';
import { createStereoChunk, type StereoChunk } from '../../src/playback/export/stereoChunk';
import { writeMix, type ByteSink } from '../../src/playback/export/writeAudioFiles';
import { NEUTRAL_MIX } from '../../src/playback/instrumentMix';
import type { MixerLevels } from '../../src/playback/mixer';
import { DEFAULT_SETTINGS } from '../../src/state/settings/settingsSchema';
import { readSample } from './sampleFiles';

const MAX_AUDIO_SECONDS = 1800;

export interface RenderOptions extends GrooveSettings, MixerLevels {
  bars: number;
  bpm: number;
  seed: number;
  noteMapId: NoteMapId;
}

/** Renders the mix into memory. Frame 0 is the downbeat, and the last hits ring out. */
export async function renderRhythm(
  rhythm: Rhythm,
  overrides: Partial<RenderOptions> = {},
): Promise<StereoChunk> {
  const options = applyDefaults(rhythm, overrides);
  const settings = { ...options, sampleRate: SAMPLE_RATE };
  const renderer = new AudioRenderer(createPlan(rhythm, options), settings, createTask());
  const extent = await renderer.measureExtent();
  const [left, right] = createStereoChunk(extent.frameCount);
  let frameCount = 0;
  await renderer.renderBus({ type: 'mix' }, extent, (chunk) => {
    left.set(chunk[0], frameCount);
    right.set(chunk[1], frameCount);
    frameCount += chunk[0].length;
  });
  return [left, right];
}

/** Streams the same audio as `renderRhythm` to a 16-bit WAV file. */
export async function renderRhythmToWav(
  rhythm: Rhythm,
  overrides: Partial<RenderOptions>,
  sink: ByteSink,
): Promise<void> {
  const options = applyDefaults(rhythm, overrides);
  const plan = createPlan(rhythm, options);
  if (getPlanLayout(plan).durationSeconds > MAX_AUDIO_SECONDS) {
    throw new Error(
      `${options.bars} bars at ${options.bpm} BPM exceed the ${MAX_AUDIO_SECONDS} s limit.`,
    );
  }
  await writeMix(plan, { ...options, sampleRate: SAMPLE_RATE, bitDepth: 16 }, createTask(), sink);
}

export function renderRhythmToMidi(
  rhythm: Rhythm,
  overrides: Partial<RenderOptions> = {},
): Promise<Uint8Array> {
  const options = applyDefaults(rhythm, overrides);
  const settings = { noteMapId: options.noteMapId, sectionNames: null };
  return renderMidiFile(createPlan(rhythm, options), settings, createTask());
}

function applyDefaults(rhythm: Rhythm, overrides: Partial<RenderOptions>): RenderOptions {
  const bpm = rhythm.tempo ?? DEFAULT_SETTINGS.bpm;
  return { ...DEFAULT_SETTINGS, bpm, bars: 4, seed: 0, ...overrides };
}

function createPlan(rhythm: Rhythm, options: RenderOptions): ExportPlan {
  const { bars, bpm, seed } = options;
  const inputs = { settings: options, mix: NEUTRAL_MIX, seed };
  return createRhythmPlan(rhythm, inputs, { barCount: bars, bpm, isLoop: false });
}

/** Nothing else runs on the command's thread, so it never has to yield. */
function createTask(): ExportTask {
  return new ExportTask({ loadSample: readSample, yieldToEventLoop: async () => {} });
}
