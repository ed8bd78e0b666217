import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../text/useTranslation';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useViewSize } from '../useViewSize';
import { useWindowLayout } from '../useWindowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The mean for a heading, in points. A name that would not fit is set smaller and on two lines. */
const CHARACTER_WIDTH = 11;

interface ScreenHeaderProps {
  title?: string;
  /** Shown after the title, or below it where there is no room. */
  status?: string;
  /** Shows a back button and a smaller title. */
  onBack?(): void;
  /** Actions, placed after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, status, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowLayout();
  const [{ width }, handleLayout] = useViewSize();
  const isCompact = !!onBack && width > 0 && (title ?? '').length * CHARACTER_WIDTH > width;
  const compactVariant = isNarrow ? 'label' : 'strong';
  const regularVariant = onBack || isShort ? 'heading' : 'title';
  return (
    <View style={[styles.header, isShort && styles.shortHeader, isNarrow && styles.narrowHeader]}>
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
        <View onLayout={handleLayout} style={styles.labels}>
          <AppText
            role="heading"
            variant={isCompact ? compactVariant : regularVariant}
            numberOfLines={isCompact ? 2 : 1}
            style={styles.title}
          >
            {title}
          </AppText>
          {status && (
            <AppText variant="caption" color="textMuted">
              {status}
            </AppText>
          )}
        </View>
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
  narrowHeader: { gap: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
