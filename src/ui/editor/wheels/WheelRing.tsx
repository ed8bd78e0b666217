import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { listSteps } from '../../../music/edits/phraseEdits';
import { REST } from '../../../music/rhythm';
import { getSoundColor } from '../../rhythm/soundDisplay';
import { listSegmentPaths, type Ring } from '../../rhythm/wheelGeometry';
import { colors, velocityOpacities } from '../../theme';
import { KEPT_GROOVE_OPACITY, type BarRow } from '../barRows';
import { createCirclePath } from './wheelLayout';

/** In view-box units. */
export const SEGMENT_GAP = 1.4;
const STROKE_MARK_RADIUS = 1.6;

interface WheelRingProps extends BarRow, Ring {
  isSelected: boolean;
}

/** Draws one path for each velocity, because every SVG element is a native view on a phone. */
export const WheelRing = memo(function WheelRing({
  soundId,
  phrase,
  keepsGroove,
  innerRadius,
  outerRadius,
  isSelected,
}: WheelRingProps): ReactElement {
  const stepCount = phrase.steps.length;
  const segmentPaths = useMemo(
    () => listSegmentPaths({ innerRadius, outerRadius }, stepCount, SEGMENT_GAP),
    [innerRadius, outerRadius, stepCount],
  );
  const restFill = { fill: isSelected ? colors.border : colors.surface };
  const hitOpacity = keepsGroove ? KEPT_GROOVE_OPACITY : 1;
  return (
    <>
      {[...new Set(phrase.steps)].sort().map((velocity) => (
        <Path
          key={velocity}
          d={segmentPaths.filter((_, stepIndex) => phrase.steps[stepIndex] === velocity).join('')}
          {...(velocity === REST
            ? restFill
            : {
                fill: getSoundColor(soundId),
                fillOpacity: hitOpacity * velocityOpacities[velocity]!,
              })}
        />
      ))}
      {isSelected && <StrokeMarks phrase={phrase} radius={(innerRadius + outerRadius) / 2} />}
    </>
  );
});

/** A dot on each hit that does not use the row's default stroke. */
function StrokeMarks({
  phrase,
  radius,
}: Pick<BarRow, 'phrase'> & { radius: number }): ReactElement | null {
  const marks = listSteps(phrase).flatMap(({ velocity, stroke }, stepIndex) => {
    if (velocity === REST || stroke === null) return [];
    return createCirclePath(STROKE_MARK_RADIUS, {
      radius,
      turn: (stepIndex + 0.5) / phrase.steps.length,
    });
  });
  return marks.length > 0 ? <Path d={marks.join('')} fill={colors.background} /> : null;
}
