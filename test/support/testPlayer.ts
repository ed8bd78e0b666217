import { NO_PRACTICE, type PracticeOptions } from '../../src/music/practice';
import type { Rhythm } from '../../src/music/rhythm';
import type { Song } from '../../src/music/song';
import type { GrooveSettings } from '../../src/music/transport/bar';
import type { StartRequest } from '../../src/music/transport/start';
import { NEUTRAL_MIX, type InstrumentMix } from '../../src/playback/instrumentMix';
import type { MixerLevels } from '../../src/playback/mixer';
import { Player, type PlayerError, type PlayerStatus } from '../../src/playback/player';
import { listSounds } from '../../src/playback/rhythmSounds';
import { createRepertoire, PLAIN_SETTINGS } from './builders';
import { flushPromises, SimulatedOutput } from './simulatedOutput';

export const START_GROOVE: StartRequest = {
  type: 'rhythm',
  cue: { rhythmId: 'rhythm-a', padIndex: null },
  section: 'groove',
};

interface TestPlayerOptions {
  output?: SimulatedOutput;
  bpm?: number;
  settings?: Partial<GrooveSettings>;
  levels?: Partial<MixerLevels>;
  mix?: Partial<InstrumentMix>;
  practice?: Partial<PracticeOptions>;
  song?: Song;
}

export function createInputs(
  rhythm: Rhythm,
  { settings, song, mix, practice }: TestPlayerOptions = {},
) {
  return {
    repertoire: createRepertoire([rhythm], song && [song]),
    settings: { ...PLAIN_SETTINGS, ...settings },
    mix: { ...NEUTRAL_MIX, ...mix },
    practice: { ...NO_PRACTICE, ...practice },
    seed: 0,
  };
}

export function createTestPlayer(rhythm: Rhythm, options: TestPlayerOptions = {}) {
  const { output = new SimulatedOutput(), bpm = 120 } = options;
  const statuses: PlayerStatus[] = [];
  const errors: PlayerError[] = [];
  const player = new Player({
    output,
    ticker: output,
    bpm,
    inputs: createInputs(rhythm, options),
    levels: { masterVolume: 127, reverb: 0, ...options.levels },
    onStatusChange: (status) => statuses.push(status),
    onAudioBlockedChange: () => {},
    onError: (error) => errors.push(error),
  });

  /** Plays until `time`, stops, and returns every hit that sounded. */
  function stopAt(time: number) {
    output.advanceClock(time);
    player.stop();
    output.advanceBy(1);
    return output.listPlayedHits();
  }

  return { player, output, statuses, errors, stopAt };
}

async function loadAllSamples(player: Player, output: SimulatedOutput, rhythm: Rhythm) {
  const loads: Promise<unknown>[] = [];
  const loadSample = output.loadSample.bind(output);
  output.loadSample = (path) => {
    const load = loadSample(path);
    loads.push(load);
    return load;
  };
  player.preloadSounds(listSounds([rhythm]), []);
  player.notes.prepareForNotes();
  // Each finished load starts the next one.
  while (loads.length > 0) {
    await Promise.allSettled(loads.splice(0));
    await flushPromises();
  }
  output.loadSample = loadSample;
}

/** Starts `options.song`, or else the rhythm, at time 0 with all samples loaded. */
export async function startTestPlayer(rhythm: Rhythm, options: TestPlayerOptions = {}) {
  const testPlayer = createTestPlayer(rhythm, options);
  await loadAllSamples(testPlayer.player, testPlayer.output, rhythm);
  await testPlayer.player.start(
    options.song ? { type: 'song', songId: options.song.id } : START_GROOVE,
  );
  return testPlayer;
}
