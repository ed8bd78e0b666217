/** The largest input amplitude that the curve covers. A wave shaper's own range is -1 to 1. */
export const SOFT_CLIP_INPUT_RANGE = 4;

/** -2.9 dBFS. The curve is linear up to here. */
const KNEE = 0.72;
/** Just under -1 dBFS. */
const CEILING = 0.89;
/** Odd, so that one point is exactly zero. */
const CURVE_LENGTH = 4097;

export function applySoftClip(value: number): number {
  const excess = Math.abs(value) - KNEE;
  if (excess <= 0) return value;
  const range = CEILING - KNEE;
  return Math.sign(value) * (KNEE + range * Math.tanh(excess / range));
}

/** The curve for a wave shaper whose input has been divided by `SOFT_CLIP_INPUT_RANGE`. */
export function createSoftClipCurve(): Float32Array {
  return Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    applySoftClip(((2 * index) / (CURVE_LENGTH - 1) - 1) * SOFT_CLIP_INPUT_RANGE),
  );
}
