import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button and a smaller title. */
  onBack?(): void;
  /** Actions, placed after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          hasBackground={false}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={onBack || isShort ? 'heading' : 'title'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
  },
  shortHeader: { marginVertical: spacing.xs },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
});
