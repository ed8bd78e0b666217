import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkSettings } from '../link/LinkSettings';
import { TempoLockSwitch } from '../transport/TempoLockSwitch';
import { SettingsSection } from './SettingsSection';

export function TempoSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.tempoSync')}>
      <LinkSettings />
      <TempoLockSwitch />
    </SettingsSection>
  );
}
