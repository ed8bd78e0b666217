import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { AppText } from '../controls/AppText';
import type { SliderProps } from '../controls/Slider';
import { StepperSlider } from './StepperSlider';

export function TempoSlider(
  props: Pick<SliderProps, 'label' | 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  const valueText = t('songs.bpm', { bpm: props.value });
  return <StepperSlider {...props} min={MIN_BPM} max={MAX_BPM} valueText={valueText} />;
}

/** Gives `bpm` as a jazz chart counts it, and the rhythm's tempo range. */
export function TempoHints({ bpm, rhythm }: { bpm: number; rhythm: Rhythm }): ReactElement {
  const { t } = useTranslation();
  const { name, tempoRange } = rhythm;
  return (
    <>
      {findStyle(rhythm.style)?.isDoubledOnJazzCharts && (
        <AppText variant="caption" color="textMuted">
          {t('transport.jazzChartTempo', { bpm, doubledBpm: 2 * bpm })}
        </AppText>
      )}
      {tempoRange && (
        <AppText variant="caption" color="textMuted">
          {t('songs.usualTempo', { name, min: tempoRange[0], max: tempoRange[1] })}
        </AppText>
      )}
    </>
  );
}
