import { createBar, type Bar, type GrooveSettings, type Repertoire, type SongCursor } from './bar';
import { findActivePattern } from './patterns';
import { findNextPart, refreshCursor } from './songOrder';

/** Returns the bar that follows `bar`, or null when the transport stops at the bar line. */
export function getNextBar(bar: Bar, repertoire: Repertoire, settings: GrooveSettings): Bar | null {
  const activePattern = findActivePattern(bar, settings);
  const endsPattern = !!activePattern && activePattern.barIndex >= activePattern.pattern.bars - 1;
  const next: Bar = {
    ...createBar(bar.section, bar.rhythm),
    padIndex: bar.padIndex,
    song: bar.song,
    barIndex: bar.section === 'intro' ? 0 : bar.barIndex + 1,
    sectionBarIndex: bar.sectionBarIndex + 1,
    playedFillCount: bar.playedFillCount + (bar.section === 'groove' && endsPattern ? 1 : 0),
    fillStartBeat: bar.isFillQueued ? 0 : null,
  };

  if (bar.isEndingQueued) return startEnding(next);

  const queuedRhythm = bar.queuedCue && repertoire.findRhythm(bar.queuedCue.rhythmId);
  if (bar.queuedCue && queuedRhythm) {
    return {
      ...next,
      section: 'groove',
      rhythm: queuedRhythm,
      padIndex: bar.queuedCue.padIndex,
      song: null,
      sectionBarIndex: next.barIndex,
    };
  }

  switch (bar.section) {
    case 'audition':
      return null;
    case 'intro':
      if (!endsPattern) return next;
      return continueGroove({ ...next, section: 'groove', sectionBarIndex: 0 }, repertoire);
    case 'groove':
      return continueGroove(next, repertoire);
    case 'ending':
      return endsPattern ? null : next;
  }
}

/** Applies edits to the bar being heard. A change of meter waits for the next bar. */
export function refreshBar(bar: Bar, repertoire: Repertoire): Bar {
  const rhythm = repertoire.findRhythm(bar.rhythm.id);
  return {
    ...bar,
    rhythm: rhythm?.timeSig === bar.rhythm.timeSig ? rhythm : bar.rhythm,
    song: bar.song && refreshCursor(bar.song, repertoire),
  };
}

function continueGroove(next: Bar, repertoire: Repertoire): Bar | null {
  if (next.song) return continueSong(next, next.song, repertoire);
  const rhythm = repertoire.findRhythm(next.rhythm.id);
  return rhythm ? { ...next, rhythm } : null;
}

function continueSong(next: Bar, cursor: SongCursor, repertoire: Repertoire): Bar | null {
  const rhythm = repertoire.findRhythm(cursor.part.rhythmId);
  if (rhythm && next.sectionBarIndex < cursor.part.bars) return { ...next, rhythm };
  if (rhythm && cursor.isLooping) return { ...next, rhythm, sectionBarIndex: 0 };
  const nextPart = findNextPart(cursor, repertoire);
  if (nextPart) return { ...next, ...nextPart, sectionBarIndex: 0 };
  return repertoire.findSong(cursor.songId)?.playsEnding ? startEnding(next) : null;
}

function startEnding(next: Bar): Bar {
  return { ...next, section: 'ending', sectionBarIndex: 0, fillStartBeat: null };
}
