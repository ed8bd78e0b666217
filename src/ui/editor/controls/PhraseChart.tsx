import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ACCENT, REST } from '../../../music/rhythm';
import { getSoundColor } from '../../rhythm/soundDisplay';
import { colors } from '../../theme';

/** Fractions of a step's width and a row's height. */
const MARK_WIDTH = 0.84;
const MAX_MARK_HEIGHT = 0.75;
const REST_MARK_HEIGHT = 0.1;

export interface ChartRow {
  soundId: string;
  steps: number[];
}

/** A miniature of some rows that fills its parent, with velocity as height. */
export function PhraseChart({ rows }: { rows: ChartRow[] }): ReactElement {
  // One path for each colour, because every SVG element is a native view on a phone.
  const pathsByColor = new Map<string, string>();
  rows.forEach(({ soundId, steps }, rowIndex) => {
    steps.forEach((velocity, stepIndex) => {
      const color = velocity === REST ? colors.border : getSoundColor(soundId);
      const height = velocity === REST ? REST_MARK_HEIGHT : (MAX_MARK_HEIGHT * velocity) / ACCENT;
      const mark = `M${stepIndex} ${rowIndex + 1}h${MARK_WIDTH}v${-height}h${-MARK_WIDTH}Z`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + mark);
    });
  });
  const width = (rows[0]?.steps.length ?? 1) - 1 + MARK_WIDTH;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${rows.length || 1}`}
      preserveAspectRatio="none"
    >
      {[...pathsByColor].map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
