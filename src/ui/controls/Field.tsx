import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface FieldProps {
  /** Shown above the controls. */
  label?: string;
  /** Shown below the controls. */
  hint?: string;
  children: ReactNode;
}

/** Keeps controls and the text that describes them together, and apart from their neighbours. */
export function Field({ label, hint, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, !!label && styles.labelled, !!hint && styles.hinted]}>
      {label && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelled: { marginTop: spacing.xs },
  hinted: { marginBottom: spacing.xs },
});
