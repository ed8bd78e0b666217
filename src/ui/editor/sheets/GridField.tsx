import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPatternMeter } from '../../../music/edits/barEdits';
import type { PatternId } from '../../../music/edits/patternAccess';
import { setGrid } from '../../../music/edits/timingEdits';
import { getAllowedGrids, hasTripletGrid } from '../../../music/meter';
import type { Rhythm } from '../../../music/rhythm';
import { applyEdit } from '../../../state/editor/editCommands';
import { useAppDispatch } from '../../storeHooks';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { Field } from './Field';

export function GridField({
  rhythm,
  patternId,
}: {
  rhythm: Rhythm;
  patternId: PatternId;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeSig, stepsPerBar } = getPatternMeter(rhythm, patternId);
  const options = getAllowedGrids(timeSig).map((value) => ({
    value,
    label:
      value === 24 && hasTripletGrid(timeSig)
        ? t('editor.timing.tripletSteps')
        : t('editor.timing.steps', { count: value }),
  }));
  return (
    <Field caption={t('editor.timing.grid')}>
      <SegmentedControl
        label={t('editor.timing.grid')}
        options={options}
        value={stepsPerBar}
        onChange={(value) => dispatch(applyEdit((current) => setGrid(current, patternId, value)))}
      />
    </Field>
  );
}
