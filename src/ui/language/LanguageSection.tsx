import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { MessageCard } from '../controls/MessageCard';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SettingsSection } from '../settings/SettingsSection';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export function LanguageSection(): ReactElement {
  const { t, language, requestedLanguage } = useTranslation();
  const [setting, setSetting] = useSetting('language');
  const hasLoadFailed = language !== requestedLanguage;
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
