import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clamp } from '../../music/math';
import { verticalScrollStyle } from '../reactNativeWeb';
import { colors, radii, spacing } from '../theme';
import { useWebEventFilter } from './useWebEventFilter';

/** Distances are in points. */
const START_DISTANCE = 10;
const DELETE_DISTANCE = 40;
const MAX_DISTANCE = 80;
const RETURN_DURATION_MS = 120;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Called on the release of a swipe to the left. The row then slides back. */
  onSwipe(): void;
  children: ReactNode;
}

/** Uses the responder system, because a gesture handler for each row doubles a list's mount time. */
export function SwipeToDelete({ isEnabled, onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const [isSwiping, setIsSwiping] = useState(false);
  const touchRef = useRef({ pageX: 0, pageY: 0, distance: 0 });
  const isClickSuppressedRef = useRef(false);
  const attachRow = useWebEventFilter('click', 'stopPropagation', isClickSuppressedRef);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    touchRef.current = { pageX, pageY, distance: 0 };
    return false;
  }

  function isSwipe({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const touch = touchRef.current;
    const minDistance = Math.max(START_DISTANCE, Math.abs(pageY - touch.pageY));
    return isEnabled && touch.pageX - pageX > minDistance;
  }

  /** The result keeps Android's scroll view from taking the touch. */
  function startSwipe(): boolean {
    setIsSwiping(true);
    return true;
  }

  function moveRow({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const distance = clamp(touchRef.current.pageX - pageX, 0, MAX_DISTANCE);
    touchRef.current.distance = distance;
    translateX.setValue(-distance);
  }

  function returnRow(): void {
    Animated.timing(translateX, {
      toValue: 0,
      duration: isMotionReduced ? 0 : RETURN_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => setIsSwiping(!finished));
  }

  function finishSwipe(): void {
    // A browser follows the release of a mouse swipe with a click, in the same task.
    isClickSuppressedRef.current = true;
    setTimeout(() => {
      isClickSuppressedRef.current = false;
    }, 0);
    returnRow();
    if (touchRef.current.distance >= DELETE_DISTANCE) onSwipe();
  }

  return (
    <View
      ref={attachRow}
      onStartShouldSetResponderCapture={recordTouch}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderGrant={startSwipe}
      onResponderMove={moveRow}
      onResponderRelease={finishSwipe}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={returnRow}
      style={[styles.row, verticalScrollStyle]}
    >
      {isSwiping && (
        <View aria-hidden style={styles.deleteIcon}>
          <Trash size={22} color={colors.onAccent} />
        </View>
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  deleteIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    width: MAX_DISTANCE - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
});
