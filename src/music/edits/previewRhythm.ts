import type { Rhythm } from '../rhythm';
import { findOwnPhrase, type BarAddress } from './barEdits';
import { findPattern } from './patternAccess';

/**
 * Returns the rhythm to play while the bar at `address` is being edited. It is for playback only:
 * in a loop, rows that keep their groove also keep its grid, which a stored rhythm may not do.
 */
export function createPreviewRhythm(
  rhythm: Rhythm,
  address: BarAddress,
  isLooping: boolean,
): Rhythm {
  const pattern = findPattern(rhythm, address.patternId);
  if (!pattern) return rhythm;
  if (isLooping) {
    const tracks = rhythm.tracks.map((track, rowIndex) => ({
      ...track,
      ...findOwnPhrase(rhythm, { ...address, rowIndex }),
    }));
    return {
      ...rhythm,
      tracks,
      stepsPerBar: pattern.stepsPerBar,
      fills: [],
      intro: null,
      ending: null,
    };
  }
  // A requested fill plays only its last bar. As the intro, it plays whole and leads into the groove.
  const isFill = typeof address.patternId === 'number';
  return isFill ? { ...rhythm, fills: [pattern], intro: pattern } : rhythm;
}
