import { TOUCH_TARGET_SIZE } from '../../theme';
import { WHEEL_RADIUS, type Ring } from '../../rhythm/wheelGeometry';

/** In view-box units, like the radii of a `Ring`. */
export const HUB_RADIUS = 25;
const MIN_RING_WIDTH = 4.5;
/** On a large wheel, where every ring is easy to hit, this still marks the selected one. */
const MIN_SELECTED_WIDTH_RATIO = 1.6;

export interface WheelPoint {
  /** In view-box units. */
  radius: number;
  /** Clockwise from the top, from 0 to 1. */
  turn: number;
}

/** Returns the rings from the outermost inwards. `size` is the wheel's diameter in points. */
export function createRings(ringCount: number, selectedIndex: number, size: number): Ring[] {
  const totalWidth = WHEEL_RADIUS - HUB_RADIUS;
  const otherCount = ringCount - 1;
  const fingerWidth = (TOUCH_TARGET_SIZE * 2 * WHEEL_RADIUS) / size;
  const ratioWidth =
    (totalWidth * MIN_SELECTED_WIDTH_RATIO) / (otherCount + MIN_SELECTED_WIDTH_RATIO);
  const selectedWidth = Math.min(
    Math.max(fingerWidth, ratioWidth),
    totalWidth - otherCount * MIN_RING_WIDTH,
  );
  const otherWidth = (totalWidth - selectedWidth) / otherCount;

  let innerRadius = WHEEL_RADIUS;
  return Array.from({ length: ringCount }, (_, index) => {
    const outerRadius = innerRadius;
    innerRadius -= index === selectedIndex ? selectedWidth : otherWidth;
    return { outerRadius, innerRadius };
  });
}

/** `x` and `y` are in points from the wheel's top left corner. */
export function getWheelPoint(x: number, y: number, size: number): WheelPoint {
  const deltaX = x - size / 2;
  const deltaY = y - size / 2;
  return {
    radius: (Math.hypot(deltaX, deltaY) * 2 * WHEEL_RADIUS) / size,
    turn: (Math.atan2(deltaX, -deltaY) / (2 * Math.PI) + 1) % 1,
  };
}

/** Returns -1 in the hub and outside the wheel. */
export function findRingIndex(rings: Ring[], { radius }: WheelPoint): number {
  return rings.findIndex((ring) => radius <= ring.outerRadius && radius > ring.innerRadius);
}

/** Returns the SVG path of a circle around `center`. */
export function createCirclePath(
  radius: number,
  center: WheelPoint = { radius: 0, turn: 0 },
): string {
  const x = center.radius * Math.sin(2 * Math.PI * center.turn);
  const y = -center.radius * Math.cos(2 * Math.PI * center.turn);
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}
