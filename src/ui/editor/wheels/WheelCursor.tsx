import { MotiView } from 'moti';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createSegmentPath, WHEEL_RADIUS, WHEEL_VIEW_BOX } from '../../rhythm/wheelGeometry';
import { colors } from '../../theme';
import { usePlayhead } from '../../usePlayhead';
import { CURSOR_TIMING, useCursorStep } from '../useCursorStep';
import { HUB_RADIUS } from './wheelLayout';

const TRANSITION = { rotate: CURSOR_TIMING };
const ALL_RINGS = { innerRadius: HUB_RADIUS, outerRadius: WHEEL_RADIUS };

interface WheelCursorProps {
  stepCount: number;
  /** Diameter in points. */
  size: number;
}

export function WheelCursor({ stepCount, size }: WheelCursorProps): ReactElement | null {
  const stepIndex = useCursorStep();
  // The angle grows from bar to bar, so that the cursor does not spin back at the bar line.
  const barIndex = usePlayhead(({ bar }) => bar.barIndex) ?? 0;
  if (stepIndex === null) return null;
  return (
    <MotiView
      testID="step-cursor"
      animate={{ rotate: `${360 * (barIndex + stepIndex / stepCount)}deg` }}
      transition={TRANSITION}
      style={StyleSheet.absoluteFill}
    >
      <CursorSector stepCount={stepCount} size={size} />
    </MotiView>
  );
}

const CursorSector = memo(function CursorSector({
  stepCount,
  size,
}: WheelCursorProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
      <Path
        d={createSegmentPath(ALL_RINGS, 0, stepCount, 1)}
        fill={colors.text}
        fillOpacity={0.25}
        stroke={colors.text}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
