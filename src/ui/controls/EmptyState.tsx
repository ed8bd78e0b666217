import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon size={36} strokeWidth={1.5} color={colors.textMuted} />
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: { textAlign: 'center' },
});
