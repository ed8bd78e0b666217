import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { auditionSound } from '../../state/transport/transportCommands';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { getInstrumentName, getSoundColor, getSoundName } from './soundDisplay';

/** One chip for each sound, which plays it when tapped. */
export function InstrumentChips({ soundIds }: { soundIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const distinctIds = [...new Set(soundIds)];

  /** Adds the stroke where an instrument has several chips. */
  function getChipLabel(soundId: string): string {
    const name = getInstrumentName(soundId);
    const isRepeated = distinctIds.some((id) => id !== soundId && getInstrumentName(id) === name);
    return isRepeated ? getSoundName(t, soundId) : name;
  }

  return (
    <View style={styles.chips}>
      {distinctIds.map((soundId) => (
        <Touchable
          key={soundId}
          onPress={() => dispatch(auditionSound(soundId))}
          style={styles.chip}
        >
          <View style={[styles.dot, { backgroundColor: getSoundColor(soundId) }]} />
          <AppText variant="caption">{getChipLabel(soundId)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
