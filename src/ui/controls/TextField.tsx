import type { ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fontFamily, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isCompact?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isCompact,
  error,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {!isCompact && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        autoCorrect={false}
        {...props}
        style={[styles.input, !!error && styles.invalid]}
      />
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
});
