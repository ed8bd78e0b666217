import type { Pattern, Rhythm, Track } from '../../src/music/rhythm';
import type { Part, Song } from '../../src/music/song';
import type { GrooveSettings, Repertoire } from '../../src/music/transport/bar';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const PLAIN_SETTINGS: GrooveSettings = {
  swing: 0,
  feel: 100,
  jamLevel: 0,
  fillEvery: 0,
  tripletFills: false,
};

/** `steps` has one velocity digit or `.` per step. Spaces are ignored. */
export function createTrack(steps: string, overrides: Partial<Track> = {}): Track {
  const velocities = [...steps.replaceAll(' ', '')].map((step) =>
    step === '.' ? 0 : Number(step),
  );
  return { soundId: 'caixa-hit', steps: velocities, jamProbability: 0, ...overrides };
}

/** The inverse of `createTrack`, without spaces. */
export function formatSteps({ steps }: { steps: number[] }) {
  return steps.join('').replaceAll('0', '.');
}

/** A pattern for row 0. Each element of `bars` is in the format of `createTrack`. */
export function createPattern(...bars: string[]): Pattern {
  const track = { ...createTrack(bars.join('')), row: 0 };
  return {
    tracks: [track],
    bars: bars.length,
    stepsPerBar: (track.steps.length / bars.length) as 16 | 24,
  };
}

/** By default, one row of quarter notes in 4/4. */
export function createRhythm(overrides: Partial<Rhythm> = {}): Rhythm {
  return {
    id: 'rhythm-a',
    name: 'Rhythm A',
    bankId: 'user',
    builtIn: false,
    timeSig: '4/4',
    stepsPerBar: (overrides.tracks?.[0]?.steps.length ?? 16) as 16 | 24,
    tracks: [createTrack('3... 3... 3... 3...')],
    fills: [],
    intro: null,
    ending: null,
    favourite: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createSong(parts: Partial<Part>[], overrides: Partial<Song> = {}): Song {
  return {
    id: 'song-a',
    name: 'Song A',
    order: 0,
    parts: parts.map((part, order) => ({
      id: `part-${order}`,
      rhythmId: 'rhythm-a',
      bars: 1,
      jamLevel: 0,
      fillEvery: 0,
      order,
      ...part,
    })),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createRepertoire(rhythms: Rhythm[], songs: Song[] = []): Repertoire {
  return {
    findRhythm: (rhythmId) => rhythms.find(({ id }) => id === rhythmId),
    findSong: (songId) => songs.find(({ id }) => id === songId),
  };
}

/** Maps each rhythm's storage key to the rhythm. */
export function createRhythmRecords(...rhythms: Rhythm[]): Record<string, Rhythm> {
  return Object.fromEntries(rhythms.map((rhythm) => [`rhythms/${rhythm.id}`, rhythm]));
}

export function createSongRecords(...songs: Song[]): Record<string, Song> {
  return Object.fromEntries(songs.map((song) => [`songs/${song.id}`, song]));
}
