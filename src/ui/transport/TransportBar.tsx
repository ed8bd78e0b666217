import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  selectTransportRhythm,
  selectTransportSong,
} from '../../state/transport/transportSelectors';
import { AppText } from '../controls/AppText';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { PlayButton } from './PlayButton';
import { PositionDisplay } from './PositionDisplay';
import { TempoControl } from './TempoControl';

export function TransportBar({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const title = useAppSelector(
    (state) => (selectTransportSong(state) ?? selectTransportRhythm(state))?.name,
  );
  return (
    <View role="region" aria-label={t('transport.label')} style={[styles.bar, style]}>
      <PlayButton size={54} />
      <View style={styles.status}>
        <AppText variant="strong" numberOfLines={1}>
          {title ?? t('common.missingRhythm')}
        </AppText>
        <PositionDisplay />
      </View>
      <TempoControl />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  status: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
});
