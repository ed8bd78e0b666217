import type { TFunction } from 'i18next';
import { selectPadRhythm, selectPadRhythmId } from '../../state/pads/padSelectors';
import type { RootState } from '../../state/rootReducer';

export function selectPadName(state: RootState, padIndex: number, t: TFunction): string {
  if (selectPadRhythmId(state, padIndex) === undefined) return t('pads.empty');
  return selectPadRhythm(state, padIndex)?.name ?? t('common.missingRhythm');
}
