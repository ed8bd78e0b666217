import { memo, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type KeyDownEvent } from 'react-native';
import type { Step } from '../../../music/edits/phraseEdits';
import { ACCENT, REST } from '../../../music/rhythm';
import { clearStep, tapStep } from '../../../state/editor/editCommands';
import { handleStepKey } from '../../../state/editor/stepKeyCommands';
import { AppText } from '../../controls/AppText';
import { NO_PRESS_DELAY_PROPS } from '../../reactNativeWeb';
import { getSoundColor } from '../../rhythm/soundDisplay';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii } from '../../theme';
import { KEPT_GROOVE_OPACITY } from '../barRows';
import { getShortStrokeName, getStepLabel } from '../editorLabels';
import { CELL_INSET, GROUP_GAP } from './gridLayout';

interface StepCellProps extends Step {
  soundId: string;
  rowIndex: number;
  stepIndex: number;
  isOnBeat: boolean;
  startsGroup: boolean;
  keepsGroove: boolean;
  /** Shortens the stroke name to its first letters. */
  isNarrow: boolean;
  isSelected: boolean;
  hasFocus: boolean;
  onFocusChange(hasFocus: boolean): void;
}

export const StepCell = memo(function StepCell(props: StepCellProps): ReactElement {
  const { soundId, rowIndex, stepIndex, velocity, stroke, keepsGroove, hasFocus, onFocusChange } =
    props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cellRef = useRef<ComponentRef<typeof View>>(null);

  const label = getStepLabel(t, soundId, stepIndex, { velocity, stroke });
  const strokeName = stroke === null || keepsGroove ? '' : getShortStrokeName(t, stroke);
  const abbreviation = props.isNarrow ? strokeName.slice(0, 2) : strokeName;
  // Voice control finds a button by its visible text, so the name must contain it.
  const isNamedInLabel = label.endsWith(abbreviation);

  useEffect(() => {
    if (hasFocus) cellRef.current?.focus();
  }, [hasFocus]);

  function handleKeyDown(event: KeyDownEvent): void {
    if (!dispatch(handleStepKey(event.nativeEvent.key, rowIndex, stepIndex))) return;
    event.preventDefault();
    onFocusChange(true);
  }

  return (
    <Pressable
      {...NO_PRESS_DELAY_PROPS}
      ref={cellRef}
      role="button"
      aria-label={
        isNamedInLabel ? label : t('editor.step.labelWithAbbreviation', { label, abbreviation })
      }
      tabIndex={props.isSelected ? 0 : -1}
      onPress={() => dispatch(tapStep(rowIndex, stepIndex))}
      onLongPress={() => dispatch(clearStep(rowIndex, stepIndex))}
      onKeyDown={handleKeyDown}
      onBlur={() => onFocusChange(false)}
      style={({ pressed }) => [
        styles.cell,
        props.isOnBeat && styles.onBeat,
        props.startsGroup && styles.groupStart,
        pressed && styles.pressed,
      ]}
    >
      {velocity !== REST && (
        <View
          style={[
            styles.level,
            velocity !== ACCENT && styles.partialLevel,
            keepsGroove && styles.faded,
            { height: `${(100 * velocity) / ACCENT}%`, backgroundColor: getSoundColor(soundId) },
          ]}
        >
          {abbreviation !== '' && (
            <AppText
              color="onAccent"

              allowFontScaling={false}
              style={styles.stroke}
            >
              {abbreviation}
            </AppText>
          )}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'flex-end',
    // The gap is a border in the ground colour, so that a rest needs only one native view.
    borderWidth: CELL_INSET,
    borderColor: colors.background,
    borderRadius: radii.sm + CELL_INSET,
    backgroundColor: colors.surface,
  },
  onBeat: { backgroundColor: colors.surfaceRaised },
  groupStart: { marginLeft: GROUP_GAP },
  pressed: { backgroundColor: colors.border, opacity: 0.7 },
  // The level has its own corners, because a clip on every cell would slow each frame of the cursor.
  level: { justifyContent: 'flex-end', borderRadius: radii.sm },
  partialLevel: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  faded: { opacity: KEPT_GROOVE_OPACITY },
  stroke: {
    fontSize: 10,
    lineHeight: 13,
    fontWeight: '600',
    letterSpacing: -0.2,
    textAlign: 'center',
  },
});
