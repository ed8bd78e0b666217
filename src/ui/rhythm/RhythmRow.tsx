import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { getCurrentItemProps } from '../reactNativeWeb';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';
import { describeRhythm } from './describeRhythm';
import { RhythmWheel } from './RhythmWheel';

export const RHYTHM_ROW_HEIGHT = 62;

interface RhythmRowProps {
  rhythm: Rhythm;
  highlight?: 'current' | 'queued';
  onPress(): void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function RhythmRow({ rhythm, highlight, onPress, children }: RhythmRowProps): ReactElement {
  const { t } = useTranslation();
  // The row's height is fixed, so enlarged text has room for only one line.
  const nameLineCount = PixelRatio.getFontScale() > 1 ? 1 : 2;
  return (
    <View style={[styles.row, highlight && styles[highlight]]}>
      <Touchable
        {...getCurrentItemProps(highlight === 'current')}
        onPress={onPress}
        style={styles.main}
      >
        <RhythmWheel rhythm={rhythm} size={44} hasCursor={highlight === 'current'} />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={nameLineCount}>
            {rhythm.name}
          </AppText>
          <AppText
            variant="caption"
            color={highlight === 'queued' ? 'accent' : 'textMuted'}
            numberOfLines={1}
          >
            {highlight === 'queued' ? t('grooves.nextBar') : describeRhythm(rhythm)}
          </AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: RHYTHM_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.lg,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  queued: { borderColor: colors.accent, borderStyle: 'dashed' },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    borderRadius: radii.lg,
  },
  labels: { flex: 1, gap: 2 },
});
