import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { Overlay } from './OverlayHost';
import type { FocusTarget } from './OverlayLayer';

/** In characters. A longer title, such as one with a user's name in it, is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 26;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Gives the sheet its maximum height, and leaves padding and scrolling to `children`. */
  isFullHeight?: boolean;
  /** Widens the panel in a wide window. */
  hasTwoColumns?: boolean;
  /** Placed before the Close button. */
  headerAction?: ReactNode;
  /** A row of buttons that stays in view. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet on a phone, and a centred panel in a wide window. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  hasTwoColumns,
  headerAction,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const closeButtonRef = useRef<FocusTarget>(null);
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom, isShort ? spacing.md : spacing.lg),
  };
  return (
    <Overlay initialFocusRef={closeButtonRef} title={title} onClose={onClose}>
      <View
        style={[styles.frame, isWide && styles.wideFrame, { paddingTop: insets.top + spacing.sm }]}
      >
        <View
          style={[
            styles.panel,
            isWide && styles.widePanel,
            isWide && isShort && styles.landscapePanel,
            isWide && hasTwoColumns && styles.twoColumnPanel,
            isFullHeight && styles.fullHeight,
            (isFullHeight || !!footer) && bottomPadding,
          ]}
        >
          <View style={[styles.header, isShort && styles.shortHeader]}>
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'strong' : 'heading'}
              style={styles.title}
            >
              {title}
            </AppText>
            {headerAction}
            <IconButton ref={closeButtonRef} label={t('common.close')} icon={X} onPress={onClose} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !footer && bottomPadding]}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.footer, isShort && styles.shortFooter]}>{footer}</View>}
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
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.background,
  },
  widePanel: { width: 520, maxWidth: '88%', borderRadius: radii.xl },
  landscapePanel: { width: 680 },
  twoColumnPanel: { width: 900 },
  fullHeight: { flex: 1, maxHeight: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shortHeader: { paddingVertical: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  shortFooter: { paddingTop: spacing.sm },
});
