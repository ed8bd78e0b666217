import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 640;
const MIN_TALL_HEIGHT = 600;

export interface WindowLayout {
  /** There is room for two columns: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** The smallest phones in portrait. */
  isNarrow: boolean;
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= MIN_WIDE_WIDTH,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_TALL_HEIGHT,
  };
}
