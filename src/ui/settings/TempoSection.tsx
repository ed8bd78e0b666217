import type { ReactElement } from 'react';
import { setMidiClockMode } from '../../state/settings/settingsCommands';
import {
  MAX_EXTRA_LATENCY_MS,
  MIDI_CLOCK_MODES,
  MIN_EXTRA_LATENCY_MS,
} from '../../state/settings/settingsSchema';
import { ChoiceField } from '../controls/ChoiceField';
import { Field } from '../controls/Field';
import { StepperSlider } from '../controls/StepperSlider';
import { LinkSettings } from '../link/LinkSettings';
import { useAppDispatch, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { TempoLockSwitch } from '../transport/TempoLockSwitch';
import { SettingsSection } from './SettingsSection';

export function TempoSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [clockMode] = useSetting('midiClock');
  const [latencyMs, setLatencyMs] = useSetting('extraLatencyMs');
  return (
    <SettingsSection title={t('settings.tempoSync')}>
      <TempoLockSwitch />
      <LinkSettings />
      <ChoiceField
        label={t('midi.clock.title')}
        values={MIDI_CLOCK_MODES}
        getValueLabel={(mode) => t(`midi.clock.modes.${mode}`)}
        value={clockMode}
        onChange={(mode) => dispatch(setMidiClockMode(mode))}
      />
      <Field hint={t('midi.latency.detail')}>
        <StepperSlider
          label={t('midi.latency.label')}
          min={MIN_EXTRA_LATENCY_MS}
          max={MAX_EXTRA_LATENCY_MS}
          value={latencyMs}
          valueText={t('midi.latency.value', { latencyMs })}
          onChange={setLatencyMs}
        />
      </Field>
    </SettingsSection>
  );
}
