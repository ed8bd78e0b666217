import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { colors, radii, spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { Overlay } from './OverlayHost';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Gives the sheet its maximum height, and leaves padding and scrolling to `children`. */
  isFullHeight?: boolean;
  /** A row of buttons that stays in view. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet on a phone, and a centred panel in a wide window. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View
        style={[styles.frame, isWide && styles.wideFrame, { paddingTop: insets.top + spacing.sm }]}
      >
        <View
          style={[
            styles.panel,
            isWide && styles.widePanel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', alignItems: 'center', paddingBottom: spacing.sm },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.background,
  },
  widePanel: { width: 520, borderRadius: radii.xl },
  fullHeight: { flex: 1, maxHeight: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
