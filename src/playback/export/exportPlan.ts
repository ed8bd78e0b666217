import { NO_PRACTICE } from '../../music/practice';
import type { Rhythm } from '../../music/rhythm';
import type { Song } from '../../music/song';
import { getSongLayout, type SongLayout } from '../../music/songLayout';
import { getFirstBar } from '../../music/transport/start';
import type { PlanInputs } from '../barHits';
import { BarQueue, getEndTime, type PlacedBar, type TimedHit } from '../barQueue';

/** The music of an export. A rhythm is a song of one part, because a song ends by itself. */
export interface ExportPlan {
  song: Song;
  inputs: PlanInputs;
  /** Applies where neither the song nor a part has a tempo. */
  defaultBpm: number;
  /** True if the end joins the start, and false if the last hits ring out. */
  isLoop: boolean;
}

export interface RhythmPlanOptions {
  barCount: number;
  bpm: number;
  isLoop: boolean;
}

export interface ExportBar extends PlacedBar {
  endTime: number;
  /** The hits between the two bar lines, in time order. Time 0 is the first downbeat. */
  hits: TimedHit[];
}

export function createSongPlan(song: Song, inputs: PlanInputs, defaultBpm: number): ExportPlan {
  const repertoire = { findRhythm: inputs.repertoire.findRhythm, findSong: () => song };
  const songInputs = { ...inputs, repertoire, practice: NO_PRACTICE };
  return { song, inputs: songInputs, defaultBpm, isLoop: false };
}

/** `rhythm` need not be in `inputs.repertoire`. */
export function createRhythmPlan(
  rhythm: Rhythm,
  inputs: Omit<PlanInputs, 'repertoire' | 'practice'>,
  { barCount, bpm, isLoop }: RhythmPlanOptions,
): ExportPlan {
  const { id, name, updatedAt } = rhythm;
  const { jamLevel, fillEvery } = inputs.settings;
  const parts = [{ id, rhythmId: id, bars: barCount, jamLevel, fillEvery, order: 0 }];
  const song: Song = { id, name, order: 0, parts, createdAt: updatedAt, updatedAt };
  const repertoire = { findRhythm: () => rhythm, findSong: () => song };
  const rhythmInputs = { ...inputs, repertoire, practice: NO_PRACTICE };
  return { song, inputs: rhythmInputs, defaultBpm: bpm, isLoop };
}

export function getPlanLayout({ song, inputs, defaultBpm }: ExportPlan): SongLayout {
  return getSongLayout(song, inputs.repertoire.findRhythm, defaultBpm);
}

/**
 * Plans one bar at a time, so that memory does not grow with the length. A grace note before the
 * first downbeat moves to the end of a loop. Otherwise it is dropped, as in playback.
 */
export function* iterateBars(plan: ExportPlan): Generator<ExportBar, void> {
  const { song, inputs, defaultBpm, isLoop } = plan;
  const firstBar = getFirstBar({ type: 'song', songId: song.id }, inputs.repertoire);
  if (!firstBar) return;
  const bpm = firstBar.song?.tempo ?? defaultBpm;
  const queue = new BarQueue({ runIndex: 0, firstBar, bpm, countInBeats: 0 }, inputs);
  const wrappedHits = isLoop ? queue.listHits(0).filter(({ time }) => time < 0) : [];

  let startTime = 0;
  let placedBar = queue.advanceTo(startTime);
  while (placedBar) {
    const endTime = getEndTime(placedBar);
    const hits = queue.listHits(endTime).filter(({ time }) => time >= startTime && time < endTime);
    const nextPlacedBar = queue.advanceTo(endTime);
    if (!nextPlacedBar) {
      hits.push(...wrappedHits.map((hit) => ({ ...hit, time: hit.time + endTime })));
      hits.sort((a, b) => a.time - b.time);
    }
    yield { ...placedBar, endTime, hits };
    startTime = endTime;
    placedBar = nextPlacedBar;
  }
}
