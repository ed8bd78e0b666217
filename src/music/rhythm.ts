export const BUILT_IN_BANK_IDS = [
  'samba',
  'bossaNova',
  'forro',
  'afro',
  'marcha',
  'folclore',
  'drumset',
] as const;

export const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '6/8'] as const;

/** Strokes that every instrument has. The planner expands each into hits of the row's sound. */
export const ORNAMENTS = ['flam', 'double', 'roll'] as const;

export const MAX_ROW_COUNT = 8;
export const MAX_PATTERN_BARS = 4;

/** Step velocities. */
export const REST = 0;
export const GHOST = 1;
export const NORMAL = 2;
export const ACCENT = 3;

export type BankId = (typeof BUILT_IN_BANK_IDS)[number] | 'user';
export type TimeSignature = (typeof TIME_SIGNATURES)[number];
export type StepsPerBar = 16 | 24;
export type Ornament = (typeof ORNAMENTS)[number];

/** Offsets of a beat's four sixteenths, in sixteenths. Negative is early. The first is 0. */
export type Feel = [number, number, number, number];

/** One row of a rhythm: one instrument. */
export interface Track {
  /** The row's default stroke. */
  soundId: string;
  /** One velocity per step, from `REST` to `ACCENT`. */
  steps: number[];
  /** 0 to 1. */
  jamProbability: number;
  /** Per step: a stroke name of the same instrument, an `Ornament`, or null for `soundId`. */
  strokes?: (string | null)[];
  /** Added to the sound's own gain. Default 0. */
  levelDb?: number;
  /** -1 (left) to 1 (right). Defaults to the instrument's pan. */
  pan?: number;
}

/** Replaces the steps of one row. It plays with that row's sound, level and pan. */
export interface PatternTrack extends Track {
  /** Index into `Rhythm.tracks`. Defaults to the first row with the same `soundId`. */
  row?: number;
}

/** A fill, intro or ending. A row without a track keeps its groove; an all-rest track is silent. */
export interface Pattern {
  /** Each has `bars` times the pattern's steps per bar. */
  tracks: PatternTrack[];
  bars: number;
  /** Defaults to the rhythm's. */
  stepsPerBar?: StepsPerBar;
}

export interface Rhythm {
  id: string;
  name: string;
  bankId: BankId;
  builtIn: boolean;
  timeSig: TimeSignature;
  stepsPerBar: StepsPerBar;
  /** The one-bar groove. */
  tracks: Track[];
  fills: Pattern[];
  intro: Pattern | null;
  ending: Pattern | null;
  favourite: boolean;
  /** ISO 8601. */
  updatedAt: string;
  /** Style id. */
  style?: string;
  /** BPM. */
  tempo?: number;
  /** Inclusive minimum and maximum BPM. */
  tempoRange?: [number, number];
  feel?: Feel;
}
