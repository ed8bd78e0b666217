import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../controls/AppText';
import { Touchable } from '../../controls/Touchable';
import { useChipInView } from '../../controls/useChipInView';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string; color: string }[];
  value: Value | undefined;
  hasDots?: boolean;
  /** Wraps the chips onto several lines instead of scrolling them. */
  isWrapped?: boolean;
  onChange(value: NoInfer<Value>): void;
  /** Placed after the chips. */
  children?: ReactNode;
}

/** A single choice among chips that are outlined in an instrument family's colour. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  hasDots,
  isWrapped,
  onChange,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const { scrollViewRef, handleChipLayout } = useChipInView(value);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, isWrapped && styles.wrapped]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onLayout={(event) => handleChipLayout(option.value, event)}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && { borderColor: option.color }]}
        >
          {hasDots && <View style={[styles.dot, { backgroundColor: option.color }]} />}
          <AppText variant="label">{option.label}</AppText>
        </Touchable>
      ))}
      {children}
    </View>
  );
  if (isWrapped) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
