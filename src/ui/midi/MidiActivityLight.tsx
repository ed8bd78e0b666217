import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MidiActivity } from '../../state/midi/midiSlice';
import { AppText } from '../controls/AppText';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';
import { describeTrigger } from './describeTrigger';

const LIGHT_DURATION_MS = 200;

/** Shows the last message, even one on an ignored channel, so that a controller can be set up. */
export function MidiActivityLight(): ReactElement {
  const { t } = useTranslation();
  const activity = useAppSelector((state) => state.midi.activity);
  const [expiredActivity, setExpiredActivity] = useState<MidiActivity | null>(activity);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredActivity(activity), LIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [activity]);

  return (
    <View style={styles.row}>
      <View style={[styles.light, activity !== expiredActivity && styles.lit]} />
      <AppText variant="caption" color="textMuted" isNumeric style={styles.text}>
        {activity
          ? t('midi.devices.activity', {
              trigger: describeTrigger(activity.trigger),
              channel: activity.channel,
            })
          : t('midi.devices.noActivity')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  light: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  lit: { backgroundColor: colors.accent },
  text: { flex: 1 },
});
