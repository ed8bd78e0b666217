import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { BROWSER_BANK_IDS, type BrowserBankId } from '../../state/settings/settingsSchema';
import { Chip } from '../controls/Chip';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useWindowLayout } from '../useWindowLayout';

export interface BankSelectorProps {
  bankId: BrowserBankId;
  onBankChange(bankId: BrowserBankId): void;
}

export function BankSelector({ bankId, onBankChange }: BankSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const showsAllBanks = isWide && !isShort;

  /** The selected bank is restored at launch and may be off screen. */
  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - 2 * TOUCH_TARGET_SIZE);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('grooves.banks')}
      style={[styles.chips, showsAllBanks && styles.wrapped]}
    >
      {BROWSER_BANK_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`common.banks.${id}`)}
          isSelected={id === bankId}
          onLayout={id === bankId ? scrollToChip : undefined}
          onPress={() => onBankChange(id)}
        />
      ))}
    </View>
  );
  if (showsAllBanks) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
});
