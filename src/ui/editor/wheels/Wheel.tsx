import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type KeyDownEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getStep } from '../../../music/edits/phraseEdits';
import { tapStep } from '../../../state/editor/editCommands';
import type { EditorSelection } from '../../../state/editor/editorSelection';
import { handleStepKey } from '../../../state/editor/stepKeyCommands';
import { AppText } from '../../controls/AppText';
import { freeDragStyle } from '../../reactNativeWeb';
import { getInstrumentName, getSoundColor } from '../../rhythm/soundDisplay';
import { createSegmentPath, WHEEL_RADIUS, WHEEL_VIEW_BOX } from '../../rhythm/wheelGeometry';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii } from '../../theme';
import type { BarRow } from '../barRows';
import { getStepLabel } from '../editorLabels';
import { useWheelGesture } from './useWheelGesture';
import { WheelCursor } from './WheelCursor';
import { createRings, HUB_RADIUS } from './wheelLayout';
import { SEGMENT_GAP, WheelRing } from './WheelRing';

/** The key that each screen-reader action stands for. */
const ACTION_KEYS = new Map([
  ['increment', 'ArrowRight'],
  ['decrement', 'ArrowLeft'],
  ['activate', 'Enter'],
]);
/** The diameters, in points, from which the hub has room for a name and for larger text. */
const MIN_NAMED_SIZE = 280;
const MIN_LARGE_TEXT_SIZE = 440;

interface WheelProps {
  /** Must not be empty. */
  rows: BarRow[];
  selection: EditorSelection;
  /** Diameter in points. */
  size: number;
}

export function Wheel({ rows, selection, size }: WheelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isKeyboardActive, setIsKeyboardActive] = useState(false);
  const { rowIndex, stepIndex } = selection;
  const { soundId, phrase } = rows[rowIndex]!;
  const stepCount = phrase.steps.length;
  const rings = createRings(rows.length, rowIndex, size);
  const gestureProps = useWheelGesture({ rings, selectedIndex: rowIndex, stepCount, size });
  const hasLargeText = size >= MIN_LARGE_TEXT_SIZE;

  function handleKey(key: string): boolean {
    if (key !== 'Enter' && key !== ' ') return dispatch(handleStepKey(key, rowIndex, stepIndex));
    dispatch(tapStep(rowIndex, stepIndex));
    return true;
  }

  function handleKeyDown(event: KeyDownEvent): void {
    if (!handleKey(event.nativeEvent.key)) return;
    event.preventDefault();
    setIsKeyboardActive(true);
  }

  return (
    <View
      {...gestureProps}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('editor.wheels.label')}
      aria-valuemin={1}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={getStepLabel(t, soundId, stepIndex, getStep(phrase, stepIndex))}
      accessibilityActions={[...ACTION_KEYS.keys()].map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) =>
        handleKey(ACTION_KEYS.get(nativeEvent.actionName)!)
      }
      onKeyDown={handleKeyDown}
      onBlur={() => setIsKeyboardActive(false)}
      style={[styles.wheel, freeDragStyle, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
        {rows.map((row, index) => (
          <WheelRing key={index} {...row} {...rings[index]!} isSelected={index === rowIndex} />
        ))}
        {isKeyboardActive && (
          <Path
            d={createSegmentPath(rings[rowIndex]!, stepIndex, stepCount, SEGMENT_GAP)}
            fill="none"
            stroke={colors.text}
          />
        )}
      </Svg>
      <WheelCursor stepCount={stepCount} size={size} />
      <View style={[styles.hub, { inset: (size / 2) * (1 - HUB_RADIUS / WHEEL_RADIUS) }]}>
        {size >= MIN_NAMED_SIZE && (
          <AppText
            variant={hasLargeText ? 'strong' : 'small'}
            numberOfLines={2}
            style={[styles.name, { color: getSoundColor(soundId) }]}
          >
            {getInstrumentName(soundId)}
          </AppText>
        )}
        <AppText variant={hasLargeText ? 'caption' : 'small'} color="textMuted">
          {t('editor.wheels.offset', { offset: selection.ringOffsets[rowIndex] ?? 0 })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone `locationX` is relative to the touched child, so no child may be a target.
  wheel: { borderRadius: radii.pill, overflow: 'hidden', pointerEvents: 'box-only' },
  hub: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  name: { paddingHorizontal: 6, textAlign: 'center', fontWeight: '700' },
});
