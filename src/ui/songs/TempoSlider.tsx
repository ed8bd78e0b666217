import type { ReactElement } from 'react';
import type { Rhythm } from '../../music/rhythm';
import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { AppText } from '../controls/AppText';
import type { SliderProps } from '../controls/Slider';
import { JazzChartTempo } from '../rhythm/JazzChartTempo';
import { StepperSlider } from '../controls/StepperSlider';
import { useTranslation } from '../text/useTranslation';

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
      <JazzChartTempo bpm={bpm} rhythm={rhythm} />
      {tempoRange && (
        <AppText variant="caption" color="textMuted">
          {t('songs.usualTempo', { name, min: tempoRange[0], max: tempoRange[1] })}
        </AppText>
      )}
    </>
  );
}
