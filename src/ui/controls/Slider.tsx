import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { horizontalDragStyle } from '../reactNativeWeb';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { useAdjustableValue } from './useAdjustableValue';

export interface SliderProps {
  label: string;
  value: number;
  /** Shown in place of the number. */
  valueText?: string;
  min?: number;
  max?: number;
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ min = 0, max = 100, style, ...props }: SliderProps): ReactElement {
  const widthRef = useRef(1);
  const adjustableProps = useAdjustableValue({
    ...props,
    min,
    max,
    getDraggedValue: ({ startX, deltaX }) =>
      min + ((startX + deltaX) / widthRef.current) * (max - min),
  });
  return (
    <View
      {...adjustableProps}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      style={[styles.track, horizontalDragStyle, style]}
    >
      <View style={styles.levelArea}>
        <View style={[styles.level, { width: `${(100 * (props.value - min)) / (max - min)}%` }]} />
      </View>
      <AppText variant="caption" numberOfLines={2} style={styles.label}>
        {props.label}
      </AppText>
      <AppText variant="label" isNumeric>
        {props.valueText ?? props.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    // On a phone `locationX` is relative to the touched child, so no child may be a target.
    pointerEvents: 'box-only',
  },
  levelArea: { position: 'absolute', inset: 0 },
  level: {
    flex: 1,
    backgroundColor: colors.accentTrack,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
  },
  label: { flex: 1 },
});
