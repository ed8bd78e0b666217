import type { ReactElement } from 'react';
import type { BarChoices, ImportedGroove } from '../../formats/midiImport/convertBar';
import type { FileBar } from '../../formats/midiImport/fileBars';
import { hasTripletGrid } from '../../music/meter';
import { StepperSlider } from '../controls/StepperSlider';
import { GridControl } from '../editor/sheets/GridControl';
import { useTranslation } from '../text/useTranslation';

interface BarFieldsProps {
  bars: FileBar[];
  barIndex: number;
  groove: ImportedGroove;
  onChange(changes: Partial<BarChoices>): void;
}

/** The slider skips empty bars, and each new bar gets the grid that fits it best. */
export function BarFields({ bars, barIndex, groove, onChange }: BarFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {bars.length > 1 && (
        <StepperSlider
          label={t('importing.bar')}
          min={0}
          max={bars.length - 1}
          value={barIndex}
          valueText={t('importing.barValue', {
            number: bars[barIndex]!.number,
            last: bars.at(-1)!.number,
          })}
          onChange={(index) => onChange({ barIndex: index, stepsPerBar: undefined })}
        />
      )}
      {hasTripletGrid(groove.timeSig) && (
        <GridControl meter={groove} onChange={(stepsPerBar) => onChange({ stepsPerBar })} />
      )}
    </>
  );
}
