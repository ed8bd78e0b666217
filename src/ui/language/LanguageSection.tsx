import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '../controls/MessageCard';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SettingsSection } from '../settings/SettingsSection';
import { useSetting } from '../storeHooks';

export function LanguageSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const [setting, setSetting] = useSetting('language');
  const hasLoadFailed = i18n.resolvedLanguage !== i18n.language;
  return (
    <SettingsSection title={t('settings.language.title')}>
      <SegmentedControl
        label={t('settings.language.title')}
        // Each language is named in itself, so that its speakers find it from the other one.
        options={[
          { value: 'device', label: t('settings.language.device') },
          { value: 'en', label: 'English' },
          { value: 'pt', label: 'Português' },
        ]}
        value={setting}
        onChange={setSetting}
      />
      {hasLoadFailed && (
        <MessageCard
          role="alert"
          icon={TriangleAlert}
          tone="danger"
          title={t('settings.language.loadFailed')}
        />
      )}
    </SettingsSection>
  );
}
