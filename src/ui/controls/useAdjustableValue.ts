import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { clamp } from '../../music/math';

/** In points. A touch that moves less is a tap. */
const DRAG_THRESHOLD = 5;

const KEY_INCREMENTS = new Map([
  ['ArrowRight', 1],
  ['ArrowUp', 1],
  ['ArrowLeft', -1],
  ['ArrowDown', -1],
  ['PageUp', 10],
  ['PageDown', -10],
  ['End', Infinity],
  ['Home', -Infinity],
]);

interface DragState {
  startValue: number;
  /** Distance of the touch-down from the control's left edge, in points. */
  startX: number;
  deltaX: number;
  deltaY: number;
}

interface AdjustableOptions {
  label: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  onChange(value: number): void;
  getDraggedValue(drag: DragState): number;
  /** Replaces a tap's default action, which is that of a drag of zero length. */
  onTap?(): void;
  /** By default a vertical drag is left to an enclosing scroll view. */
  acceptsVerticalDrag?: boolean;
}

/** Returns the props that make a view an integer slider for touch, keyboard and screen readers. */
export function useAdjustableValue(options: AdjustableOptions): ViewProps {
  const { value, min, max, onTap } = options;
  const touchRef = useRef({
    startValue: 0,
    startX: 0,
    pageX: 0,
    pageY: 0,
    isDragging: false,
    hasMoved: false,
  });
  const setValue = (nextValue: number): void =>
    options.onChange(clamp(Math.round(nextValue), min, max));

  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': options.label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': options.valueText ?? String(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'activate') onTap?.();
      else setValue(value + (actionName === 'increment' ? 1 : -1));
    },
    onKeyDown: (event) => {
      const { key } = event.nativeEvent;
      const increment = KEY_INCREMENTS.get(key);
      if (!increment && key !== 'Enter') return;
      event.preventDefault();
      if (increment) setValue(value + increment);
      else onTap?.();
    },

    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !touchRef.current.isDragging,
    onResponderGrant: ({ nativeEvent: { locationX, pageX, pageY } }) => {
      touchRef.current = {
        startValue: value,
        startX: locationX,
        pageX,
        pageY,
        isDragging: false,
        hasMoved: false,
      };
    },
    onResponderMove: ({ nativeEvent }) => {
      const touch = touchRef.current;
      const deltaX = nativeEvent.pageX - touch.pageX;
      const deltaY = nativeEvent.pageY - touch.pageY;
      if (!touch.hasMoved && Math.hypot(deltaX, deltaY) >= DRAG_THRESHOLD) {
        touch.hasMoved = true;
        touch.isDragging = options.acceptsVerticalDrag || Math.abs(deltaX) > Math.abs(deltaY);
      }
      if (touch.isDragging) setValue(options.getDraggedValue({ ...touch, deltaX, deltaY }));
    },
    onResponderRelease: (event) => {
      const touch = touchRef.current;
      if (touch.hasMoved) return;
      // A browser would send its emulated click to whatever the tap has opened.
      event.preventDefault();
      if (onTap) onTap();
      else setValue(options.getDraggedValue({ ...touch, deltaX: 0, deltaY: 0 }));
    },
  };
}
