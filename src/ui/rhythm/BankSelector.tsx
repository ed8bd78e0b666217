import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BROWSER_BANK_IDS, type BrowserBankId } from '../../state/settings/settingsSchema';
import { Chip } from '../controls/Chip';
import { useChipInView } from '../controls/useChipInView';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';

export interface BankSelectorProps {
  bankId: BrowserBankId;
  onBankChange(bankId: BrowserBankId): void;
}

export function BankSelector({ bankId, onBankChange }: BankSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowLayout();
  const { scrollViewRef, handleChipLayout } = useChipInView(bankId);
  const showsAllBanks = isWide && !isShort;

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
          onLayout={(event) => handleChipLayout(id, event)}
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
