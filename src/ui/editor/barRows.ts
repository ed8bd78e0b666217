import { findOwnPhrase, getPhrase, type BarAddress } from '../../music/edits/barEdits';
import type { Phrase } from '../../music/phrase';
import type { Rhythm } from '../../music/rhythm';

/** The opacity of a row that keeps its groove during a fill, intro or ending. */
export const KEPT_GROOVE_OPACITY = 0.35;

/** One row of one bar, as the grid and the wheel draw it. */
export interface BarRow {
  soundId: string;
  phrase: Phrase;
  keepsGroove: boolean;
}

export function listBarRows(rhythm: Rhythm, { patternId, barIndex }: BarAddress): BarRow[] {
  return rhythm.tracks.map(({ soundId }, rowIndex) => {
    const address = { patternId, barIndex, rowIndex };
    const keepsGroove = patternId !== 'groove' && !findOwnPhrase(rhythm, address);
    return { soundId, phrase: getPhrase(rhythm, address), keepsGroove };
  });
}
