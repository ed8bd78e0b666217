import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../controls/ScreenHeader';

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('common.tabs.editor')} />;
}
