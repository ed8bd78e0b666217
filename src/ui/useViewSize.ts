import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns a view's size in points, which is zero until its layout, and its `onLayout` handler. */
export function useViewSize(): [ViewSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A hidden view, as in a covered sheet, reports no size. Its content is kept for its return.
    const isHidden = width === 0 && height === 0;
    if (!isHidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
