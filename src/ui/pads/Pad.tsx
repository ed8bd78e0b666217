import Plus from 'lucide-react-native/icons/plus';
import { MotiView } from 'moti';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { PAD_ACTIONS } from '../../midi/controlMap';
import { getBeatsPerBar } from '../../music/meter';
import { pressPad } from '../../state/pads/padCommands';
import { selectPadRhythm, selectPadStatus } from '../../state/pads/padSelectors';
import { AppText } from '../controls/AppText';
import { useTriggerLabel } from '../midi/useTriggerLabel';
import { getCurrentItemProps, NO_PRESS_DELAY_PROPS } from '../reactNativeWeb';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors, radii, spacing } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { selectPadName } from './selectPadName';

const PRESS_TRANSITION = { scale: { type: 'timing', duration: 70 } } as const;

interface PadProps {
  padIndex: number;
  /** Null where the pad is too small for a wheel. */
  wheelSize: number | null;
  onAssign(): void;
}

/** Lights on touch-down and commits on release, so that a long press never switches the rhythm. */
export function Pad({ padIndex, wheelSize, onAssign }: PadProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPressed, setIsPressed] = useState(false);
  const name = useAppSelector((state) => selectPadName(state, padIndex, t));
  const rhythm = useAppSelector((state) => selectPadRhythm(state, padIndex));
  const status = useAppSelector((state) => selectPadStatus(state, padIndex));
  const triggerLabel = useTriggerLabel(PAD_ACTIONS[padIndex]!);
  const number = padIndex + 1;

  return (
    <MotiView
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
        <View style={styles.picture}>
          {rhythm && wheelSize !== null && (
            <RhythmWheel rhythm={rhythm} size={wheelSize} hasCursor={status === 'playing'} />
          )}
          {!rhythm && <Plus size={20} color={colors.textMuted} />}
        </View>
        <AppText variant="label" color={status ? 'accent' : 'textMuted'} numberOfLines={1}>
          {number}
          {status === 'queued' && <SwitchCountdown />}
          {status === 'playing' && ` · ${t('pads.playing')}`}
          {status !== 'queued' && status !== 'playing' && triggerLabel && (
            <AppText variant="small" color="textMuted">{` · ${triggerLabel}`}</AppText>
          )}
        </AppText>
        <AppText
          variant={wheelSize === null ? 'label' : 'strong'}
          color={rhythm ? 'text' : 'textMuted'}
          numberOfLines={2}
        >
          {name}
        </AppText>
      </Pressable>
    </MotiView>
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
    justifyContent: 'space-between',
    padding: spacing.sm + 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: 2 },
  unassigned: { borderColor: colors.border, borderStyle: 'dashed', backgroundColor: 'transparent' },
  selected: { borderColor: colors.accent },
  queued: { borderColor: colors.accent, borderStyle: 'dashed' },
  playing: { borderColor: colors.accent, backgroundColor: colors.accentTrack },
  pressed: { backgroundColor: colors.accentTrack },
  picture: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
