import type { ReactElement } from 'react';
import { getPatternMeter } from '../../../music/edits/barEdits';
import type { PatternId } from '../../../music/edits/patternAccess';
import { setGrid } from '../../../music/edits/timingEdits';
import type { Rhythm } from '../../../music/rhythm';
import { applyEdit } from '../../../state/editor/editCommands';
import { Field } from '../../controls/Field';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { GridControl } from './GridControl';

export function GridField({
  rhythm,
  patternId,
}: {
  rhythm: Rhythm;
  patternId: PatternId;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Field label={t('editor.timing.grid')}>
      <GridControl
        meter={getPatternMeter(rhythm, patternId)}
        onChange={(value) => dispatch(applyEdit((current) => setGrid(current, patternId, value)))}
      />
    </Field>
  );
}
