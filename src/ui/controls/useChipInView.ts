import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme';

type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

interface ChipInView<Value> {
  scrollViewRef: ScrollViewRef;
  handleChipLayout(value: Value, event: LayoutChangeEvent): void;
}

/** Keeps the selected chip of a scrolling row in view, since the selection can change elsewhere. */
export function useChipInView<Value>(selectedValue: Value): ChipInView<Value> {
  const scrollViewRef: ScrollViewRef = useRef(null);
  const chipOffsetsRef = useRef(new Map<Value, number>());
  // A browser reports a layout to the handler of an earlier render.
  const selectedValueRef = useRef(selectedValue);
  useEffect(() => {
    selectedValueRef.current = selectedValue;
    const offset = chipOffsetsRef.current.get(selectedValue);
    if (offset === undefined) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      scrollToChip(scrollViewRef, offset, !isReduced),
    );
  }, [selectedValue]);
  return {
    scrollViewRef,
    handleChipLayout(value, { nativeEvent: { layout } }) {
      chipOffsetsRef.current.set(value, layout.x);
      if (value === selectedValueRef.current) scrollToChip(scrollViewRef, layout.x, false);
    },
  };
}

function scrollToChip(scrollViewRef: ScrollViewRef, offset: number, animated: boolean): void {
  scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - 2 * TOUCH_TARGET_SIZE), animated });
}
