import type { ViewSize } from '../useViewSize';

/** In points, like all lengths here. Space that a pad's text needs beside and below a corner wheel. */
const CORNER_WHEEL_MARGIN = { width: 94, height: 66 };
/** Space that a pad's text and padding need around a centred wheel. */
const CENTERED_WHEEL_MARGIN = { width: 56, height: 104 };
const MIN_CORNER_WHEEL_SIZE = 32;
const MIN_CENTERED_WHEEL_SIZE = 96;
const MIN_TWO_LINE_HEIGHT = 58;

export interface PadLayout {
  /** Null where the pad is too small for a wheel. */
  wheelSize: number | null;
  isWheelCentered: boolean;
  nameLineCount: number;
}

export function createPadLayout({ width, height }: ViewSize): PadLayout {
  const fitWheel = (margin: ViewSize): number =>
    Math.floor(Math.min(width - margin.width, height - margin.height));
  const centeredSize = fitWheel(CENTERED_WHEEL_MARGIN);
  if (centeredSize >= MIN_CENTERED_WHEEL_SIZE) {
    return { wheelSize: centeredSize, isWheelCentered: true, nameLineCount: 2 };
  }
  const cornerSize = fitWheel(CORNER_WHEEL_MARGIN);
  return {
    wheelSize: cornerSize >= MIN_CORNER_WHEEL_SIZE ? cornerSize : null,
    isWheelCentered: false,
    nameLineCount: height >= MIN_TWO_LINE_HEIGHT ? 2 : 1,
  };
}
