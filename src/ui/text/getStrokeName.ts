import type { TFunction } from 'i18next';
import type { strokes } from './en/strokes';

/** `stroke` is a `Sound.stroke` or an `Ornament`. */
export function getStrokeName(t: TFunction, stroke: string): string {
  return t(`strokes.${stroke as keyof typeof strokes}`);
}
