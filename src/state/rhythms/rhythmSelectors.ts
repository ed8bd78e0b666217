import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  BUILT_IN_RHYTHMS,
  DEFAULT_RHYTHM_ID,
  findBuiltInRhythm,
} from '../../library/rhythms/catalog';
import type { BankId, Rhythm } from '../../music/rhythm';
import type { RootState } from '../rootReducer';
import type { BrowserBankId } from '../settings/settingsSchema';

/** Finds a saved or built-in rhythm. */
export function selectRhythm(state: RootState, rhythmId: string): Rhythm | undefined {
  return state.records.rhythms[rhythmId] ?? findBuiltInRhythm(rhythmId);
}

/** Finds a rhythm as it sounds: the editor's draft takes precedence over the saved version. */
export function selectPlayableRhythm(state: RootState, rhythmId: string): Rhythm | undefined {
  const { draft } = state.editor;
  if (draft?.id === rhythmId) return draft;
  return selectRhythm(state, rhythmId) ?? state.transfer.preview?.rhythms[rhythmId];
}

/** The rhythm chosen on the Grooves tab, or the default one if that has been deleted. */
export function selectCurrentRhythm(state: RootState): Rhythm {
  return (
    selectRhythm(state, state.records.settings.rhythmId) ?? findBuiltInRhythm(DEFAULT_RHYTHM_ID)!
  );
}

export function selectIsFavourite(state: RootState, rhythm: Rhythm): boolean {
  return isFavourite(rhythm, state.records.stars);
}

/** Most recently saved first. */
export const selectUserRhythms = createSelector(
  [(state: RootState) => state.records.rhythms],
  (rhythms) => Object.values(rhythms).sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
);

export const selectAllRhythms = createSelector([selectUserRhythms], (userRhythms) => [
  ...userRhythms,
  ...BUILT_IN_RHYTHMS,
]);

const selectFavouriteRhythms = createSelector(
  [selectAllRhythms, (state: RootState) => state.records.stars],
  (rhythms, stars) => rhythms.filter((rhythm) => isFavourite(rhythm, stars)),
);

/** A built-in bank does not depend on the user's rhythms, so a save never rebuilds it. */
const listBuiltInBank = weakMapMemoize((bankId: BankId) =>
  BUILT_IN_RHYTHMS.filter((rhythm) => rhythm.bankId === bankId),
);

export function selectBankRhythms(state: RootState, bankId: BrowserBankId): Rhythm[] {
  if (bankId === 'user') return selectUserRhythms(state);
  return bankId === 'favourites' ? selectFavouriteRhythms(state) : listBuiltInBank(bankId);
}

function isFavourite(rhythm: Rhythm, stars: Record<string, true>): boolean {
  return rhythm.favourite || stars[rhythm.id] === true;
}
