/** Wheels are drawn in a square view box with the origin at the centre. */
export const WHEEL_RADIUS = 100;
export const WHEEL_VIEW_BOX = `${-WHEEL_RADIUS} ${-WHEEL_RADIUS} ${2 * WHEEL_RADIUS} ${2 * WHEEL_RADIUS}`;

export interface Ring {
  innerRadius: number;
  outerRadius: number;
}

/** Returns the SVG path of one step. Step 0 starts at the top, and steps run clockwise. */
export function createSegmentPath(
  ring: Ring,
  stepIndex: number,
  stepCount: number,
  gap: number,
): string {
  const outerRadius = ring.outerRadius - gap / 2;
  const innerRadius = ring.innerRadius + gap / 2;
  const formatCorner = (radius: number, edgeIndex: number, inset: number): string => {
    const angle = (2 * Math.PI * edgeIndex) / stepCount + inset / radius;
    return `${roundCoordinate(radius * Math.sin(angle))} ${roundCoordinate(-radius * Math.cos(angle))}`;
  };
  return (
    `M${formatCorner(outerRadius, stepIndex, gap / 2)}` +
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatCorner(outerRadius, stepIndex + 1, -gap / 2)}` +
    `L${formatCorner(innerRadius, stepIndex + 1, -gap / 2)}` +
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, stepIndex, gap / 2)}Z`
  );
}

export function listSegmentPaths(ring: Ring, stepCount: number, gap: number): string[] {
  return Array.from({ length: stepCount }, (_, stepIndex) =>
    createSegmentPath(ring, stepIndex, stepCount, gap),
  );
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
