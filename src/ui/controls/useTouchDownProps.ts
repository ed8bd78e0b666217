import { useRef } from 'react';
import { Platform, type PressableProps } from 'react-native';

/** Larger than any screen. A finger that slid out and back in would repeat `onPressIn`. */
const UNLIMITED_RETENTION_OFFSET = 10_000;

/** Returns `Pressable` props that call `action` once for each press, on its earliest event. */
export function useTouchDownProps(action: () => void, isDisabled: boolean): PressableProps {
  const hasActedRef = useRef(false);

  function handleTouchDown(): void {
    hasActedRef.current = true;
    action();
  }

  /** A keyboard or a screen reader sends a press without a touch-down. */
  function handlePress(): void {
    if (!hasActedRef.current) action();
    hasActedRef.current = false;
  }

  if (Platform.OS !== 'web') {
    return {
      onPressIn: handleTouchDown,
      onPress: handlePress,
      pressRetentionOffset: UNLIMITED_RETENTION_OFFSET,
    };
  }
  return {
    onPointerDown: ({ nativeEvent }) => {
      if (nativeEvent.button === 0 && !isDisabled) handleTouchDown();
    },
    // A touch that is released outside the control sends no press, which leaves the flag set.
    onKeyDown: () => {
      hasActedRef.current = false;
    },
    onPress: handlePress,
  };
}
