import { chooseFill } from '../fills';
import type { PatternBar } from '../phrase';
import type { Pattern } from '../rhythm';
import type { Bar, GrooveSettings } from './bar';

export interface ActivePattern extends PatternBar {
  /** Beat of the bar from which the pattern replaces the groove. */
  startBeat: number;
}

/** Returns the fill, intro or ending that plays in `bar`, or null for the plain groove. */
export function findActivePattern(bar: Bar, settings: GrooveSettings): ActivePattern | null {
  switch (bar.section) {
    case 'audition':
      return null;
    case 'groove':
      return findActiveFill(bar, settings);
    case 'intro':
    case 'ending': {
      const pattern = bar.rhythm[bar.section] ?? getCurrentFill(bar, settings);
      return { pattern, barIndex: bar.sectionBarIndex, startBeat: 0 };
    }
  }
}

function findActiveFill(bar: Bar, settings: GrooveSettings): ActivePattern | null {
  const fillEvery = bar.song?.part.fillEvery ?? settings.fillEvery;
  if (fillEvery === 0 && bar.fillStartBeat === null) return null;

  const pattern = getCurrentFill(bar, settings);
  const lastBarIndex = pattern.bars - 1;
  if (fillEvery > 0) {
    // A fill of several bars starts early, so that it ends on the fill bar.
    const barsUntilFillBar = fillEvery - 1 - (bar.sectionBarIndex % fillEvery);
    const barIndex = lastBarIndex - barsUntilFillBar;
    if (barIndex >= 0) return { pattern, barIndex, startBeat: 0 };
  }
  if (bar.fillStartBeat === null) return null;
  return { pattern, barIndex: lastBarIndex, startBeat: bar.fillStartBeat };
}

function getCurrentFill(bar: Bar, settings: GrooveSettings): Pattern {
  return chooseFill(bar.rhythm, bar.playedFillCount, settings.tripletFills);
}
