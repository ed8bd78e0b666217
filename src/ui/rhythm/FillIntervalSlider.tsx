import type { ReactElement } from 'react';
import { MAX_FILL_EVERY } from '../../formats/fieldSchemas';
import { Slider, type SliderProps } from '../controls/Slider';
import { useTranslation } from '../text/useTranslation';

export function FillIntervalSlider(
  props: Pick<SliderProps, 'value' | 'onChange' | 'style'>,
): ReactElement {
  const { t } = useTranslation();
  const valueText =
    props.value === 0 ? t('grooves.fillsOff') : t('grooves.fillInterval', { count: props.value });
  return (
    <Slider {...props} label={t('grooves.fillEvery')} max={MAX_FILL_EVERY} valueText={valueText} />
  );
}
