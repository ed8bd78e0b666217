import { chooseFill } from './fills';
import { getBeatsPerBar } from './meter';
import type { Rhythm } from './rhythm';
import { getOrderedParts, type Part, type Song } from './song';
import type { Bar, Repertoire } from './transport/bar';

/** A part, or the intro or ending that is played with that part's rhythm and tempo. */
export interface SongSegment {
  section: 'intro' | 'groove' | 'ending';
  part: Part;
  rhythm: Rhythm;
  barCount: number;
  startSeconds: number;
  durationSeconds: number;
}

export interface SongLayout {
  /** In playing order. A part whose rhythm is missing has none. */
  segments: SongSegment[];
  /** Bars of the parts, without the intro and ending. */
  barCount: number;
  durationSeconds: number;
}

/** Computes when each part plays. `defaultBpm` applies where neither part nor song has a tempo. */
export function getSongLayout(
  song: Song,
  findRhythm: Repertoire['findRhythm'],
  defaultBpm: number,
): SongLayout {
  const layout: SongLayout = { segments: [], barCount: 0, durationSeconds: 0 };

  function appendSegment(section: SongSegment['section'], part: Part, rhythm: Rhythm): void {
    const barCount =
      section === 'groove' ? part.bars : (rhythm[section] ?? chooseFill(rhythm, 0, false)).bars;
    const bpm = part.tempo ?? song.tempo ?? defaultBpm;
    const startSeconds = layout.durationSeconds;
    const durationSeconds = (barCount * getBeatsPerBar(rhythm.timeSig) * 60) / bpm;
    layout.segments.push({ section, part, rhythm, barCount, startSeconds, durationSeconds });
    layout.durationSeconds += durationSeconds;
    if (section === 'groove') layout.barCount += barCount;
  }

  const playableParts = getOrderedParts(song).flatMap((part) => {
    const rhythm = findRhythm(part.rhythmId);
    return rhythm ? [{ part, rhythm }] : [];
  });
  for (const [index, { part, rhythm }] of playableParts.entries()) {
    const isLast = index === playableParts.length - 1;
    if (song.playsIntro && index === 0) appendSegment('intro', part, rhythm);
    appendSegment('groove', part, rhythm);
    if (song.playsEnding && isLast) appendSegment('ending', part, rhythm);
  }
  return layout;
}

/** Returns the played share of `segment`, from 0 to 1, or null if `bar` is not in it. */
export function getSegmentProgress(
  segment: SongSegment,
  bar: Bar,
  stepIndex: number,
): number | null {
  if (bar.section !== segment.section || bar.song?.part.id !== segment.part.id) return null;
  const playedBars = bar.sectionBarIndex + stepIndex / bar.rhythm.stepsPerBar;
  // A part that is shortened while it plays can be past its end until the next bar line.
  return Math.min(1, playedBars / segment.barCount);
}

/** Returns null outside the layout, as in an ending that End has started early. */
export function getElapsedSeconds(layout: SongLayout, bar: Bar, stepIndex: number): number | null {
  for (const segment of layout.segments) {
    const progress = getSegmentProgress(segment, bar, stepIndex);
    if (progress !== null) return segment.startSeconds + progress * segment.durationSeconds;
  }
  return null;
}
