import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import {
  MAX_COUNT_IN_BARS,
  MAX_SILENT_CYCLE_BARS,
  MAX_TRAINER_BARS,
  MAX_TRAINER_STEP_BPM,
} from '../../state/settings/settingsSchema';
import { ChoiceField } from '../controls/ChoiceField';
import { StepperSlider } from '../controls/StepperSlider';
import { Switch } from '../controls/Switch';
import { useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

const COUNT_IN_CHOICES = Array.from({ length: MAX_COUNT_IN_BARS + 1 }, (_, barCount) => barCount);

export function PracticePage(): ReactElement {
  const { t } = useTranslation();
  const [clickOn, setClickOn] = useSetting('clickOn');
  const [countInBars, setCountInBars] = useSetting('countInBars');
  const [trainerOn, setTrainerOn] = useSetting('trainerOn');
  const [silentBarsOn, setSilentBarsOn] = useSetting('silentBarsOn');
  const isFollowing = useAppSelector((state) => state.transport.status.isFollowing);
  const formatBars = (count: number): string => t('common.bars', { count });
  const formatBpm = (bpm: number): string => `${bpm} ${t('transport.bpm')}`;
  return (
    <>
      <ChoiceField
        label={t('practice.countIn')}
        values={COUNT_IN_CHOICES}
        getValueLabel={(count) => (count === 0 ? t('common.off') : formatBars(count))}
        value={countInBars}
        onChange={setCountInBars}
      />
      <Switch label={t('practice.click')} value={clickOn} onChange={setClickOn} />

      <Switch
        label={t('practice.trainer.title')}
        detail={t(isFollowing ? 'practice.trainer.synced' : 'practice.trainer.detail')}
        value={trainerOn}
        onChange={setTrainerOn}
        style={styles.groupStart}
      />

      <SettingStepper
        name="bpm"
        label={t('practice.trainer.from')}
        min={MIN_BPM}
        max={MAX_BPM}
        formatValue={formatBpm}
      />
      <SettingStepper
        name="trainerTargetBpm"
        label={t('practice.trainer.target')}
        min={MIN_BPM}
        max={MAX_BPM}
        formatValue={formatBpm}
      />
      <SettingStepper
        name="trainerStepBpm"
        label={t('practice.trainer.step')}
        max={MAX_TRAINER_STEP_BPM}
        formatValue={formatBpm}
      />
      <SettingStepper
        name="trainerBars"
        label={t('practice.trainer.interval')}
        max={MAX_TRAINER_BARS}
        formatValue={formatBars}
      />

      <Switch
        label={t('practice.silentBars.title')}
        detail={t('practice.silentBars.detail')}
        value={silentBarsOn}
        onChange={setSilentBarsOn}
        style={styles.groupStart}
      />

      <SettingStepper
        name="audibleBarCount"
        label={t('practice.silentBars.audible')}
        max={MAX_SILENT_CYCLE_BARS}
        formatValue={formatBars}
      />
      <SettingStepper
        name="silentBarCount"
        label={t('practice.silentBars.silent')}
        max={MAX_SILENT_CYCLE_BARS}
        formatValue={formatBars}
      />
    </>
  );
}

interface SettingStepperProps {
  name:
    | 'bpm'
    | 'trainerTargetBpm'
    | 'trainerStepBpm'
    | 'trainerBars'
    | 'audibleBarCount'
    | 'silentBarCount';
  label: string;
  min?: number;
  max: number;
  formatValue(value: number): string;
}

function SettingStepper({
  name,
  min = 1,
  formatValue,
  ...props
}: SettingStepperProps): ReactElement {
  const [value, setValue] = useSetting(name);
  return (
    <StepperSlider
      {...props}
      min={min}
      value={value}
      valueText={formatValue(value)}
      onChange={setValue}
    />
  );
}

const styles = StyleSheet.create({
  groupStart: { marginTop: spacing.sm },
});
