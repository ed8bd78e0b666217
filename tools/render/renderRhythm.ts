import { encodeMidiFile, type MidiNote } from '../../src/formats/midiFile';
import { SAMPLE_RATE } from '../../src/library/sounds/sampleRate';
import { getStrokeNote } from '../../src/midi/noteMap';
import { getBeatsPerBar } from '../../src/music/meter';
import { planBar } from '../../src/music/planBar';
import { NO_PRACTICE } from '../../src/music/practice';
import type { Rhythm } from '../../src/music/rhythm';
import type { Song } from '../../src/music/song';
import { getNextBar } from '../../src/music/transport/advance';
import type { GrooveSettings, Repertoire } from '../../src/music/transport/bar';
import { getFirstBar, type StartRequest } from '../../src/music/transport/start';
import { NEUTRAL_MIX } from '../../src/playback/instrumentMix';
import type { MixerLevels } from '../../src/playback/mixer';
import { Player, type PlayerError } from '../../src/playback/player';
import { DEFAULT_SETTINGS } from '../../src/state/settings/settingsSchema';
import type { StereoChannels } from './mixVoices';
import { OfflineOutput } from './offlineOutput';

/** Longer than the longest sample plus the reverb. */
const MAX_TAIL_SECONDS = 5;
/** Half of the least significant bit of a 16-bit file. */
const SILENCE_THRESHOLD = 2 ** -16;

/** The whole result is held in memory. */
const MAX_AUDIO_SECONDS = 1800;

const START_REQUEST: StartRequest = { type: 'song', songId: 'render' };

export interface RenderOptions extends GrooveSettings, MixerLevels {
  bars: number;
  bpm: number;
  seed: number;
}

/** Plays the rhythm through the app's player. Frame 0 is the downbeat, and the last hits ring out. */
export async function renderRhythm(
  rhythm: Rhythm,
  overrides: Partial<RenderOptions> = {},
): Promise<StereoChannels> {
  const options = applyDefaults(rhythm, overrides);
  const barsSeconds = (options.bars * getBeatsPerBar(rhythm.timeSig) * 60) / options.bpm;
  if (barsSeconds > MAX_AUDIO_SECONDS) {
    throw new Error(
      `${options.bars} bars at ${options.bpm} BPM exceed the ${MAX_AUDIO_SECONDS} s limit.`,
    );
  }
  const output = new OfflineOutput(barsSeconds + MAX_TAIL_SECONDS);
  const errors: PlayerError[] = [];
  const player = new Player({
    output,
    ticker: output,
    bpm: options.bpm,
    inputs: {
      repertoire: createRepertoire(rhythm, options),
      settings: options,
      mix: NEUTRAL_MIX,
      practice: NO_PRACTICE,
      seed: options.seed,
    },
    levels: options,
    onStatusChange: () => {},
    onAudioBlockedChange: () => {},
    onError: (error) => errors.push(error),
  });
  await player.loadRhythm(rhythm);
  if (errors.length > 0) throw new Error(`Rendering failed: ${JSON.stringify(errors[0])}`);
  await player.start(START_REQUEST);
  output.advanceClock(barsSeconds + MAX_TAIL_SECONDS);

  const [left, right] = await output.renderAudio();
  const barsEndFrame = Math.round(barsSeconds * SAMPLE_RATE);
  const endFrame = Math.max(barsEndFrame, findSilenceStart(left), findSilenceStart(right));
  return [left.subarray(0, endFrame), right.subarray(0, endFrame)];
}

export function renderRhythmToMidi(
  rhythm: Rhythm,
  overrides: Partial<RenderOptions> = {},
): Uint8Array {
  const options = applyDefaults(rhythm, overrides);
  const repertoire = createRepertoire(rhythm, options);
  const beatsPerBar = getBeatsPerBar(rhythm.timeSig);
  const notes: MidiNote[] = [];
  let bar = getFirstBar(START_REQUEST, repertoire);
  while (bar) {
    for (const { beat, rowIndex, stroke, midiVelocity } of planBar(bar, options, options.seed)) {
      notes.push({
        beat: bar.barIndex * beatsPerBar + beat,
        noteNumber: getStrokeNote(
          { rowIndex, rowSoundId: rhythm.tracks[rowIndex]!.soundId, stroke },
          'slots',
        ),
        velocity: midiVelocity,
      });
    }
    bar = getNextBar(bar, repertoire, options);
  }
  const beatCount = options.bars * beatsPerBar;
  return encodeMidiFile({ notes, timeSig: rhythm.timeSig, bpm: options.bpm, beatCount });
}

function applyDefaults(rhythm: Rhythm, overrides: Partial<RenderOptions>): RenderOptions {
  const bpm = rhythm.tempo ?? DEFAULT_SETTINGS.bpm;
  return { ...DEFAULT_SETTINGS, bpm, bars: 4, seed: 0, ...overrides };
}

/** A song of one part, because a song stops by itself after its bar count. */
function createRepertoire(
  rhythm: Rhythm,
  { bars, jamLevel, fillEvery }: RenderOptions,
): Repertoire {
  const { id, name, updatedAt } = rhythm;
  const parts = [{ id, rhythmId: id, bars, jamLevel, fillEvery, order: 0 }];
  const song: Song = { id, name, order: 0, parts, createdAt: updatedAt, updatedAt };
  return { findRhythm: () => rhythm, findSong: () => song };
}

function findSilenceStart(channel: Float32Array): number {
  return channel.findLastIndex((value) => Math.abs(value) > SILENCE_THRESHOLD) + 1;
}
