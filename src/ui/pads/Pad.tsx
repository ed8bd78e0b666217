import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PAD_ACTIONS } from '../../midi/controlMap';
import { getBeatsPerBar } from '../../music/meter';
import { pressPad } from '../../state/pads/padCommands';
import { selectPadRhythm, selectPadStatus } from '../../state/pads/padSelectors';
import { AppText } from '../controls/AppText';
import { MotionView } from '../controls/MotionView';
import { useTriggerLabel } from '../midi/useTriggerLabel';
import { getCurrentItemProps, NO_PRESS_DELAY_PROPS } from '../reactNativeWeb';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { createPadNameSelector } from './createPadNameSelector';
import type { PadLayout } from './padLayout';

const PRESS_TRANSITION = { scale: { type: 'timing', duration: 70 } } as const;

interface PadProps extends PadLayout {
  padIndex: number;
  onAssign(): void;
}

/** Lights on touch-down and commits on release, so that a long press never switches the rhythm. */
export function Pad({
  padIndex,
  wheelSize,
  isWheelCentered,
  nameLineCount,
  onAssign,
}: PadProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPressed, setIsPressed] = useState(false);
  const selectPadName = createPadNameSelector(t);
  const name = useAppSelector((state) => selectPadName(state, padIndex));
  const rhythm = useAppSelector((state) => selectPadRhythm(state, padIndex));
  const status = useAppSelector((state) => selectPadStatus(state, padIndex));
  const triggerLabel = useTriggerLabel(PAD_ACTIONS[padIndex]!);
  const number = padIndex + 1;

  return (
    <MotionView
      animate={{ scale: isPressed ? 0.96 : 1 }}
      transition={PRESS_TRANSITION}
      style={styles.container}
    >
      <Pressable
        {...NO_PRESS_DELAY_PROPS}
        {...getCurrentItemProps(status === 'playing' || status === 'selected')}
        role="button"
        aria-label={t('pads.padLabel', { number, name })}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onPress={rhythm ? () => dispatch(pressPad(padIndex)) : onAssign}
        onLongPress={onAssign}
        style={[
          styles.pad,
          wheelSize === null && styles.compact,
          !rhythm && styles.unassigned,
          status && styles[status],
          isPressed && styles.pressed,
        ]}
      >
        <View style={isWheelCentered ? styles.centeredPicture : styles.cornerPicture}>
          {rhythm && wheelSize !== null && (
            <RhythmWheel rhythm={rhythm} size={wheelSize} hasCursor={status === 'playing'} />
          )}
          {!rhythm && <Plus size={20} color={colors.textMuted} />}
        </View>
        <AppText
          variant={wheelSize === null ? 'label' : 'strong'}
          color={rhythm ? 'text' : 'textMuted'}
          numberOfLines={nameLineCount}
        >
          {name}
        </AppText>
      </Pressable>
      {/* Outside the button, whose accessible name must contain all of its text and stay constant. */}
      <View style={[styles.status, wheelSize === null && styles.compactStatus]}>
        <AppText variant="label" color={status ? 'accent' : 'textMuted'} numberOfLines={1}>
          {number}
          {status === 'queued' && <SwitchCountdown />}
          {status === 'playing' && ` · ${t('pads.playing')}`}
          {status !== 'queued' && status !== 'playing' && triggerLabel && (
            <AppText variant="small" color="textMuted">{` · ${triggerLabel}`}</AppText>
          )}
        </AppText>
      </View>
    </MotionView>
  );
}

function SwitchCountdown(): string {
  const { t } = useTranslation();
  const count =
    usePlayhead(({ bar, beatIndex }) => getBeatsPerBar(bar.rhythm.timeSig) - beatIndex) ?? 0;
  return ` · ${t('pads.nextIn', { count })}`;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pad: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.sm + 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  compact: { justifyContent: 'center', paddingTop: 18, paddingBottom: 0, borderRadius: radii.md },
  status: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  compactStatus: { top: spacing.xs },
  unassigned: { borderColor: colors.border, borderStyle: 'dashed', backgroundColor: 'transparent' },
  selected: { borderColor: colors.accent },
  queued: { borderColor: colors.accent, borderStyle: 'dashed' },
  playing: { borderColor: colors.accent, backgroundColor: colors.accentTrack },
  pressed: { backgroundColor: colors.accentTrack },
  centeredPicture: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: spacing.lg,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerPicture: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
