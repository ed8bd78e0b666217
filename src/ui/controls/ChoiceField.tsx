import type { ReactElement } from 'react';
import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

interface ChoiceFieldProps<Value> {
  label: string;
  /** Leaves `label` to screen readers, where the options explain themselves. */
  isLabelHidden?: boolean;
  hint?: string;
  values: readonly Value[];
  getValueLabel(value: Value): string;
  value: NoInfer<Value>;
  onChange(value: Value): void;
}

/** A single choice among a few values. */
export function ChoiceField<Value extends string | number>({
  isLabelHidden,
  hint,
  values,
  getValueLabel,
  ...controlProps
}: ChoiceFieldProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: getValueLabel(value) }));
  return (
    <Field label={isLabelHidden ? undefined : controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} options={options} />
    </Field>
  );
}
