import { useEffect, type RefObject } from 'react';
import { clamp } from '../music/math';

interface RowInViewOptions {
  listRef: RefObject<{
    scrollToOffset(options: { offset: number; animated: boolean }): void;
  } | null>;
  scrollOffsetRef: RefObject<number>;
  /** 0 until the list has been laid out. */
  listHeight: number;
  rowHeight: number;
  /** -1 for no row. */
  rowIndex: number;
  isPausedRef?: RefObject<boolean>;
}

/** Scrolls a list of equally tall rows just far enough to show a row, whenever its index changes. */
export function useRowInView(options: RowInViewOptions): void {
  const { listRef, scrollOffsetRef, listHeight, rowHeight, rowIndex, isPausedRef } = options;
  useEffect(() => {
    if (rowIndex === -1 || listHeight === 0 || isPausedRef?.current) return undefined;
    // A phone cannot scroll to a new last row before the frame that lays it out.
    const frameId = requestAnimationFrame(() => {
      const rowTop = rowIndex * rowHeight;
      const offset = clamp(scrollOffsetRef.current, rowTop + rowHeight - listHeight, rowTop);
      listRef.current?.scrollToOffset({ offset, animated: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [rowIndex, listHeight, rowHeight, listRef, scrollOffsetRef, isPausedRef]);
}
