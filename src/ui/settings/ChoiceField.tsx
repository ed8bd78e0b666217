import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { spacing } from '../theme';

interface ChoiceFieldProps<Value> {
  label: string;
  values: readonly Value[];
  getValueLabel(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** A single choice with a visible label. */
export function ChoiceField<Value extends string | number>({
  label,
  values,
  getValueLabel,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const options = values.map((option) => ({ value: option, label: getValueLabel(option) }));
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
