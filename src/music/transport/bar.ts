import type { Rhythm } from '../rhythm';
import type { Part, Song } from '../song';

export type Section = 'audition' | 'intro' | 'groove' | 'ending';

/** A rhythm to play, and the pad that selected it, if any. */
export interface RhythmCue {
  rhythmId: string;
  padIndex: number | null;
}

export interface SongCursor {
  songId: string;
  part: Part;
  partIndex: number;
  /** The part's or the song's BPM, or null when neither has one. */
  tempo: number | null;
  isLooping: boolean;
}

/**
 * The transport's state during one bar. Every later bar is derived from it by `getNextBar`, so
 * the planner can run ahead while commands change only the bar being heard.
 */
export interface Bar {
  section: Section;
  rhythm: Rhythm;
  padIndex: number | null;
  song: SongCursor | null;
  /** Bars since the start, excluding the intro. */
  barIndex: number;
  /** Bars since the start of the section or song part. */
  sectionBarIndex: number;
  playedFillCount: number;
  /** Beat of this bar from which a requested fill plays. */
  fillStartBeat: number | null;
  isFillQueued: boolean;
  isEndingQueued: boolean;
  queuedCue: RhythmCue | null;
}

export interface Repertoire {
  findRhythm(rhythmId: string): Rhythm | undefined;
  findSong(songId: string): Song | undefined;
}

export interface GrooveSettings {
  /** 0 to 100. */
  swing: number;
  /** 0 to 100. */
  feel: number;
  /** 0 to 100. A song part overrides it. */
  jamLevel: number;
  /** 1 to 16 bars, or 0 for no fills. A song part overrides it. */
  fillEvery: number;
  tripletFills: boolean;
}

export function createBar(section: Section, rhythm: Rhythm): Bar {
  return {
    section,
    rhythm,
    padIndex: null,
    song: null,
    barIndex: 0,
    sectionBarIndex: 0,
    playedFillCount: 0,
    fillStartBeat: null,
    isFillQueued: false,
    isEndingQueued: false,
    queuedCue: null,
  };
}
