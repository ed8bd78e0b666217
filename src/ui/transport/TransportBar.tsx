import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { togglePlayback } from '../../state/transport/transportCommands';
import {
  selectIsPlaying,
  selectTransportRhythm,
  selectTransportSong,
} from '../../state/transport/transportSelectors';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors, spacing } from '../theme';
import { PositionDisplay } from './PositionDisplay';
import { TempoControl } from './TempoControl';

export function TransportBar({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const title = useAppSelector(
    (state) => (selectTransportSong(state) ?? selectTransportRhythm(state))?.name,
  );
  return (
    <View role="region" aria-label={t('transport.label')} style={[styles.bar, style]}>
      <PlayButton />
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

function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const hasRhythm = useAppSelector((state) => selectTransportRhythm(state) !== undefined);
  return (
    <IconButton
      actsOnTouchDown
      label={isPlaying ? t('transport.stop') : t('transport.play')}
      icon={isPlaying ? Square : Play}
      color="onAccent"
      isIconFilled
      disabled={!isPlaying && !hasRhythm}
      onPress={() => dispatch(togglePlayback())}
      style={styles.playButton}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  playButton: { width: 54, height: 54, backgroundColor: colors.accent },
  status: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
});
