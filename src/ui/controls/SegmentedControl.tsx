import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useWindowLayout } from '../useWindowLayout';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleName}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isWide && styles.padded, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.md,
  },
  padded: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.border },
});
