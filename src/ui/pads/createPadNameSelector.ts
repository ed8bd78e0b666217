import type { TFunction } from 'i18next';
import { selectPadRhythm, selectPadRhythmId } from '../../state/pads/padSelectors';
import type { RootState } from '../../state/rootReducer';

/** Translates once, because the selector runs after every action. */
export function createPadNameSelector(
  t: TFunction,
): (state: RootState, padIndex: number) => string {
  const emptyName = t('pads.empty');
  const missingName = t('common.missingRhythm');
  return (state, padIndex) => {
    if (selectPadRhythmId(state, padIndex) === undefined) return emptyName;
    return selectPadRhythm(state, padIndex)?.name ?? missingName;
  };
}
