import type { ReactElement } from 'react';
import { countHits, createEuclideanPhrase } from '../../../music/edits/phraseEdits';
import type { Phrase } from '../../../music/phrase';
import { applyPhraseEdit } from '../../../state/editor/editCommands';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { EditSlider } from './EditSlider';

/** `phrase` is that of the selected row. */
export function EuclideanSlider({ phrase }: { phrase: Phrase }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stepCount = phrase.steps.length;
  return (
    <EditSlider
      label={t('editor.row.euclideanHits')}
      value={countHits(phrase)}
      max={stepCount}
      onChange={(hitCount, undoGroupId) =>
        dispatch(applyPhraseEdit(() => createEuclideanPhrase(stepCount, hitCount), { undoGroupId }))
      }
    />
  );
}
