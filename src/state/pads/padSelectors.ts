import type { Rhythm } from '../../music/rhythm';
import type { RhythmCue } from '../../music/transport/bar';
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

/** A pad that was reassigned during playback is not playing: its former rhythm is. */
export function selectPadStatus(
  state: RootState,
  padIndex: number,
): 'playing' | 'queued' | 'selected' | undefined {
  const { playingCue, queuedCue } = state.transport.status;
  const matchesPad = (cue: RhythmCue | null): boolean =>
    cue?.padIndex === padIndex && cue.rhythmId === selectPadRhythmId(state, padIndex);
  if (matchesPad(queuedCue)) return 'queued';
  if (matchesPad(playingCue)) return 'playing';
  return !playingCue && selectCurrentPadIndex(state) === padIndex ? 'selected' : undefined;
}
