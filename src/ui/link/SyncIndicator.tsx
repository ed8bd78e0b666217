// PLACEHOLDER
import Unlink from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../theme';

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('link.syncOff')}>
      <Unlink size={14} color={colors.textMuted} />
    </View>
  );
}
