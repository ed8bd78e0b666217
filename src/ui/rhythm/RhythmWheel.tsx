import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Rhythm } from '../../music/rhythm';
import { BarCursor } from '../controls/BarCursor';
import { colors } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { WHEEL_RADIUS, WHEEL_VIEW_BOX } from './wheelGeometry';
import { getRingWidth, listWheelPaths } from './wheelPaths';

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

function WheelRings({ rhythm, size }: RhythmWheelProps): ReactElement {
  // A small wheel needs a relatively wider gap for its segments to stay distinct.
  const paths = listWheelPaths(rhythm, size < 100 ? 3 : 1.5);
  return (
    <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}

function WheelCursor({ rhythm, size }: RhythmWheelProps): ReactElement | null {
  const isPlaying = usePlayhead(({ bar }) => bar.rhythm.id === rhythm.id);
  if (!isPlaying) return null;
  const positions = Array.from({ length: rhythm.stepsPerBar }, (_, stepIndex) => ({
    rotate: `${(360 * (stepIndex + 0.5)) / rhythm.stepsPerBar}deg`,
  }));
  const height = (size / 2) * ((getRingWidth(rhythm) * rhythm.tracks.length) / WHEEL_RADIUS);
  return (
    <BarCursor positions={positions} style={styles.cursorArea}>
      <View style={[styles.cursor, { height }]} />
    </BarCursor>
  );
}

const styles = StyleSheet.create({
  cursorArea: { position: 'absolute', inset: 0, alignItems: 'center' },
  cursor: { width: 3, borderRadius: 2, backgroundColor: colors.text },
});
