import { measureThresholds, type VelocityThresholds } from './dynamics';
import { findTypicalBarIndex, listBars, type FileBar } from './fileBars';
import type { MidiScore, ScoreNote, ScoreTrack, ScoreTimeline } from './midiScore';
import type { NoteSource } from './noteSource';
import { measureTiming, type PlayerTiming } from './playerTiming';

/** The notes of one source, with all that is measured over the whole file. */
export interface DrumPart extends ScoreTimeline, PlayerTiming {
  /** In time order. */
  notes: ScoreNote[];
  /** The bars that have notes. */
  bars: FileBar[];
  typicalBarIndex: number;
  /** By note number. */
  thresholds: Map<number, VelocityThresholds>;
}

/** `source` must have at least one note. */
export function readDrumPart(score: MidiScore, { channel, trackIndex }: NoteSource): DrumPart {
  const noteTracks = trackIndex === null ? score.tracks : [score.tracks[trackIndex]!];
  const timeline = mergeTimelines(score.hasIndependentTracks ? noteTracks : score.tracks);
  const notes = sortByTick(
    noteTracks.flatMap((track) => track.notes.filter((note) => note.channel === channel)),
  );
  const bars = listBars(notes, timeline, score.ticksPerQuarter);
  return {
    ...timeline,
    ...measureTiming(bars),
    notes,
    bars,
    typicalBarIndex: findTypicalBarIndex(bars),
    thresholds: measureThresholds(notes),
  };
}

function mergeTimelines(tracks: ScoreTrack[]): ScoreTimeline {
  return {
    meters: sortByTick(tracks.flatMap((track) => track.meters)),
    quartersPerMinute: sortByTick(tracks.flatMap((track) => track.quartersPerMinute)),
    layouts: sortByTick(tracks.flatMap((track) => track.layouts)),
    endTick: Math.max(...tracks.map((track) => track.endTick)),
  };
}

function sortByTick<Item extends { tick: number }>(items: Item[]): Item[] {
  return items.sort((a, b) => a.tick - b.tick);
}
