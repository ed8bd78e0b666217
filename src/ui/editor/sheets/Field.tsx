import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../controls/AppText';
import { spacing } from '../../theme';

/** A caption above the controls that it describes. */
export function Field({
  caption,
  children,
}: {
  caption: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.xs },
});
