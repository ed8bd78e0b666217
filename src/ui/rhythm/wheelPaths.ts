import { weakMapMemoize } from '@reduxjs/toolkit';
import { REST, type Rhythm } from '../../music/rhythm';
import { colors, velocityOpacities } from '../theme';
import { getSoundColor } from './soundDisplay';
import { listSegmentPaths, WHEEL_RADIUS } from './wheelGeometry';

const HUB_RADIUS = 20;
const MAX_RING_WIDTH = 24;
const REST_OPACITY = 0.07;

export interface WheelPath {
  d: string;
  fill: string;
  fillOpacity: number;
}

/** All rhythms share a few dozen ring shapes. */
const listRowSegmentPaths = weakMapMemoize(
  (rowIndex: number, ringWidth: number, stepCount: number, gap: number) => {
    const outerRadius = WHEEL_RADIUS - rowIndex * ringWidth;
    return listSegmentPaths({ outerRadius, innerRadius: outerRadius - ringWidth }, stepCount, gap);
  },
);

export function getRingWidth(rhythm: Rhythm): number {
  return Math.min(MAX_RING_WIDTH, Math.floor((WHEEL_RADIUS - HUB_RADIUS) / rhythm.tracks.length));
}

/** Returns one path for each colour and velocity, because each is a native view on a phone. */
export function listWheelPaths(rhythm: Rhythm, gap: number): WheelPath[] {
  const pathsByPaint = new Map<string, WheelPath>();
  for (const [rowIndex, { soundId, steps }] of rhythm.tracks.entries()) {
    const segmentPaths = listRowSegmentPaths(rowIndex, getRingWidth(rhythm), steps.length, gap);
    const rowColor = getSoundColor(soundId);
    for (const [stepIndex, velocity] of steps.entries()) {
      const fill = velocity === REST ? colors.text : rowColor;
      const fillOpacity = velocity === REST ? REST_OPACITY : velocityOpacities[velocity]!;
      const path = pathsByPaint.get(fill + velocity) ?? { d: '', fill, fillOpacity };
      path.d += segmentPaths[stepIndex];
      pathsByPaint.set(fill + velocity, path);
    }
  }
  return [...pathsByPaint.values()];
}
