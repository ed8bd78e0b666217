import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

const TONES = {
  neutral: { backgroundColor: colors.surface, iconColor: colors.textMuted },
  warning: { backgroundColor: colors.accentSurface, iconColor: colors.accent },
  danger: { backgroundColor: colors.dangerSurface, iconColor: colors.danger },
};

interface MessageCardProps extends Pick<ViewProps, 'role' | 'aria-live'> {
  icon: LucideIcon;
  tone?: keyof typeof TONES;
  title?: string;
  /** One paragraph each. */
  details?: string[];
  /** Placed after the text. */
  action?: ReactNode;
}

/** A state, a warning or an error among the controls of a screen or a sheet. */
export function MessageCard({
  icon: Icon,
  tone = 'neutral',
  title,
  details = [],
  action,
  ...viewProps
}: MessageCardProps): ReactElement {
  const { backgroundColor, iconColor } = TONES[tone];
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor }]}>
      <Icon size={20} color={iconColor} style={styles.icon} />
      <View style={styles.text}>
        {title && <AppText variant="label">{title}</AppText>}
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color={tone === 'neutral' ? 'textMuted' : 'text'}>
            {detail}
          </AppText>
        ))}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  icon: { flexShrink: 0 },
  text: { flex: 1, gap: spacing.xs },
});
