import { createSelector } from '@reduxjs/toolkit';
import type { Rhythm } from '../../music/rhythm';
import { PAD_INDICES, selectPadRhythmId } from '../pads/padSelectors';
import type { RootState } from '../rootReducer';

export function selectHasUnsavedChanges({ editor: { document } }: RootState): boolean {
  return document !== null && document.rhythm !== document.baseline;
}

/** True if the open rhythm has a saved version. */
export function selectIsDocumentStored({ editor, records }: RootState): boolean {
  return editor.draft !== null && records.rhythms[editor.draft.id] !== undefined;
}

/** True while the transport plays something other than the open rhythm. */
export function selectIsOtherRhythmPlaying({ editor, transport }: RootState): boolean {
  const { playingCue, song } = transport.status;
  return song !== null || (playingCue !== null && playingCue.rhythmId !== editor.draft?.id);
}

/** Most recently edited first. */
export const selectStoredDrafts = createSelector(
  [(state: RootState) => state.records.drafts],
  (drafts) => Object.values(drafts).sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
);

/** Omits the open draft, so that an edit does not rebuild the list of all rhythms. */
export function selectNeverSavedDrafts(state: RootState): Rhythm[] {
  return selectStoredDrafts(state).filter(
    ({ id }) => !state.records.rhythms[id] && id !== state.editor.draft?.id,
  );
}

export function selectSongNamesUsingRhythm({ records }: RootState, rhythmId: string): string[] {
  return Object.values(records.songs)
    .filter(({ parts }) => parts.some((part) => part.rhythmId === rhythmId))
    .sort((a, b) => a.order - b.order)
    .map(({ name }) => name);
}

export function selectPadIndicesUsingRhythm(state: RootState, rhythmId: string): number[] {
  return PAD_INDICES.filter((padIndex) => selectPadRhythmId(state, padIndex) === rhythmId);
}
