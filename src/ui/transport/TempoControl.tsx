import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { adjustTempo } from '../../state/settings/settingsCommands';
import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { useAdjustableValue } from '../controls/useAdjustableValue';
import { freeDragStyle } from '../reactNativeWeb';
import { useAppDispatch, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, TOUCH_TARGET_SIZE } from '../theme';
import { TempoSheet } from './TempoSheet';

const DRAG_POINTS_PER_BPM = 3;
const REPEAT_INTERVAL_MS = 70;

export function TempoControl(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <TempoStepButton deltaBpm={-1} />
      <TempoDisplay onTap={() => setIsSheetOpen(true)} />
      <TempoStepButton deltaBpm={1} />
      {isSheetOpen && <TempoSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** Dragging right or up raises the tempo. */
function TempoDisplay({ onTap }: { onTap(): void }): ReactElement {
  const { t } = useTranslation();
  const [bpm, setBpm] = useSetting('bpm');
  const [isLocked] = useSetting('tempoLock');
  const adjustableProps = useAdjustableValue({
    label: t('transport.tempo'),
    value: bpm,
    min: MIN_BPM,
    max: MAX_BPM,
    acceptsVerticalDrag: true,
    getDraggedValue: ({ startValue, deltaX, deltaY }) =>
      startValue + (deltaX - deltaY) / DRAG_POINTS_PER_BPM,
    onChange: setBpm,
    onTap,
  });
  return (
    <View {...adjustableProps} style={[styles.display, freeDragStyle]}>
      <AppText variant="heading" isNumeric>
        {bpm}
      </AppText>
      <View style={styles.unit}>
        {isLocked && <Lock size={10} color={colors.accent} />}
        <AppText variant="small" color="textMuted">
          {t('transport.bpm')}
        </AppText>
      </View>
    </View>
  );
}

/** Repeats while it is held. */
function TempoStepButton({ deltaBpm }: { deltaBpm: 1 | -1 }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => dispatch(adjustTempo(deltaBpm)), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deltaBpm, dispatch, isHeld]);
  return (
    <IconButton
      label={deltaBpm > 0 ? t('transport.faster') : t('transport.slower')}
      icon={deltaBpm > 0 ? Plus : Minus}
      onPress={() => dispatch(adjustTempo(deltaBpm))}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  display: {
    minWidth: 54,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    pointerEvents: 'box-only',
  },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
