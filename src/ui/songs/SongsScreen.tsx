import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../controls/ScreenHeader';

export function SongsScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('common.tabs.songs')} />;
}
