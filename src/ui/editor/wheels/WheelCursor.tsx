import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createSegmentPath, WHEEL_RADIUS, WHEEL_VIEW_BOX } from '../../rhythm/wheelGeometry';
import { colors } from '../../theme';
import { StepCursor } from '../controls/StepCursor';
import { HUB_RADIUS } from './wheelLayout';

const ALL_RINGS = { innerRadius: HUB_RADIUS, outerRadius: WHEEL_RADIUS };

interface WheelCursorProps {
  stepCount: number;
  /** Diameter in points. */
  size: number;
}

export function WheelCursor({ stepCount, size }: WheelCursorProps): ReactElement {
  return (
    <StepCursor
      getPosition={(stepIndex) => ({ rotate: `${(360 * stepIndex) / stepCount}deg` })}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
        <Path
          d={createSegmentPath(ALL_RINGS, 0, stepCount, 1)}
          fill={colors.text}
          fillOpacity={0.25}
          stroke={colors.text}
          strokeLinejoin="round"
        />
      </Svg>
    </StepCursor>
  );
}
