import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns a view's size in points, which is zero until its layout, and its `onLayout` handler. */
export function useViewSize(): [ViewSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
