import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ACCENT, GHOST, NORMAL, REST, type Rhythm } from '../../music/rhythm';
import { movingViewStyle } from '../reactNativeWeb';
import { colors, velocityOpacities } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { getSoundColor } from './soundDisplay';
import { createSegmentPath, WHEEL_RADIUS, WHEEL_VIEW_BOX } from './wheelGeometry';

const HUB_RADIUS = 20;
const MAX_RING_WIDTH = 24;
const REST_OPACITY = 0.07;

interface RhythmWheelProps {
  rhythm: Rhythm;
  /** Diameter in points. */
  size: number;
  /** Marks the current step whenever this rhythm is heard. */
  hasCursor?: boolean;
}

/** A rhythm's picture: one ring for each row, outermost first, with velocity as brightness. */
export function RhythmWheel({ rhythm, size, hasCursor }: RhythmWheelProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <WheelRings rhythm={rhythm} size={size} />
      {hasCursor && <WheelCursor rhythm={rhythm} size={size} />}
    </View>
  );
}

const WheelRings = memo(function WheelRings({ rhythm, size }: RhythmWheelProps): ReactElement {
  const ringWidth = getRingWidth(rhythm);
  // A small wheel needs a relatively wider gap for its segments to stay distinct.
  const gap = size < 100 ? 3 : 1.5;
  return (
    <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
      {rhythm.tracks.flatMap(({ soundId, steps }, rowIndex) => {
        const outerRadius = WHEEL_RADIUS - rowIndex * ringWidth;
        const ring = { outerRadius, innerRadius: outerRadius - ringWidth };
        // One path for each velocity, because every SVG element is a native view on a phone.
        return [REST, GHOST, NORMAL, ACCENT]
          .filter((velocity) => steps.includes(velocity))
          .map((velocity) => (
            <Path
              key={`${rowIndex}:${velocity}`}
              d={steps
                .map((step, index) =>
                  step === velocity ? createSegmentPath(ring, index, steps.length, gap) : '',
                )
                .join('')}
              fill={velocity === REST ? colors.text : getSoundColor(soundId)}
              fillOpacity={velocity === REST ? REST_OPACITY : velocityOpacities[velocity]}
            />
          ));
      })}
    </Svg>
  );
});

function WheelCursor({ rhythm, size }: RhythmWheelProps): ReactElement | null {
  const stepIndex = usePlayhead((position) =>
    position.bar.rhythm.id === rhythm.id ? position.stepIndex : null,
  );
  if (stepIndex === null) return null;
  const rotate = `${(360 * (stepIndex + 0.5)) / rhythm.stepsPerBar}deg`;
  const height = (size / 2) * ((getRingWidth(rhythm) * rhythm.tracks.length) / WHEEL_RADIUS);
  return (
    <View style={[styles.cursorArea, movingViewStyle, { transform: [{ rotate }] }]}>
      <View style={[styles.cursor, { height }]} />
    </View>
  );
}

function getRingWidth(rhythm: Rhythm): number {
  return Math.min(MAX_RING_WIDTH, Math.floor((WHEEL_RADIUS - HUB_RADIUS) / rhythm.tracks.length));
}

const styles = StyleSheet.create({
  cursorArea: { position: 'absolute', inset: 0, alignItems: 'center' },
  cursor: { width: 3, borderRadius: 2, backgroundColor: colors.text },
});
