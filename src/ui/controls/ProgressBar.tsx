import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { colors, radii, spacing } from '../theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" isNumeric>
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.level, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: radii.pill, backgroundColor: colors.accentTrack, overflow: 'hidden' },
  level: { height: spacing.sm, backgroundColor: colors.accent },
});
