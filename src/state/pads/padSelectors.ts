import type { Rhythm } from '../../music/rhythm';
import { selectRhythm } from '../rhythms/rhythmSelectors';
import type { RootState } from '../rootReducer';

export const PAD_INDICES = [0, 1, 2, 3, 4, 5, 6, 7];

/** Returns undefined for an empty pad. */
export function selectPadRhythmId(state: RootState, padIndex: number): string | undefined {
  return state.records.pads[padIndex];
}

/** Returns undefined for an empty pad, and for one whose rhythm has been deleted. */
export function selectPadRhythm(state: RootState, padIndex: number): Rhythm | undefined {
  const rhythmId = selectPadRhythmId(state, padIndex);
  return rhythmId === undefined ? undefined : selectRhythm(state, rhythmId);
}

/** The pad that was pressed last or, before any press, the first one that can play. */
export function selectCurrentPadIndex(state: RootState): number | undefined {
  return (
    state.transport.selectedPadIndex ??
    PAD_INDICES.find((padIndex) => selectPadRhythm(state, padIndex))
  );
}
