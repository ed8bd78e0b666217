import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled switch whose whole surface is the touch target. */
export function Switch({ label, detail, value, onChange, style }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.container, !!detail && styles.detailed, style]}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {detail && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  detailed: { paddingVertical: spacing.sm },
  labels: { flex: 1, gap: 2 },
  track: { width: 32, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
});
