import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/AppText';
import { colors, radii, spacing } from '../theme';

export function ExportProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('exporting.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label">{t('exporting.progress')}</AppText>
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
