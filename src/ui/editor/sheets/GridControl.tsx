import type { ReactElement } from 'react';
import { getAllowedGrids, hasTripletGrid } from '../../../music/meter';
import type { Rhythm, StepsPerBar } from '../../../music/rhythm';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { useTranslation } from '../../text/useTranslation';

interface GridControlProps {
  meter: Pick<Rhythm, 'timeSig' | 'stepsPerBar'>;
  onChange(stepsPerBar: StepsPerBar): void;
}

export function GridControl({
  meter: { timeSig, stepsPerBar },
  onChange,
}: GridControlProps): ReactElement {
  const { t } = useTranslation();
  const options = getAllowedGrids(timeSig).map((value) => ({
    value,
    label:
      value === 24 && hasTripletGrid(timeSig)
        ? t('editor.timing.tripletSteps')
        : t('editor.timing.steps', { count: value }),
  }));
  return (
    <SegmentedControl
      label={t('editor.timing.grid')}
      options={options}
      value={stepsPerBar}
      onChange={onChange}
    />
  );
}
