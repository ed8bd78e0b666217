import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing } from '../theme';
import { useWebEventFilter } from './useWebEventFilter';

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Called on the release of a swipe to the left. The row then slides back. */
  onSwipe(): void;
  children: ReactNode;
}

export function SwipeToDelete({ isEnabled, onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isClickSuppressedRef = useRef(false);
  const attachContent = useWebEventFilter('click', 'stopPropagation', isClickSuppressedRef);

  /** A browser follows the release of a mouse swipe with a click, in the same task. */
  function suppressClick(): void {
    isClickSuppressedRef.current = true;
    setTimeout(() => {
      isClickSuppressedRef.current = false;
    }, 0);
  }

  function finishSwipe(): void {
    suppressClick();
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={4}
      renderRightActions={renderDeleteIcon}
      onSwipeableWillOpen={finishSwipe}
      onSwipeableWillClose={suppressClick}
      containerStyle={styles.container}
      childrenContainerStyle={styles.container}
    >
      <View ref={attachContent} style={styles.container}>
        {children}
      </View>
    </Swipeable>
  );
}

function renderDeleteIcon(): ReactElement {
  return (
    <View aria-hidden style={styles.deleteIcon}>
      <Trash size={22} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged row grows beyond its container.
  container: { flex: 1, overflow: 'visible' },
  deleteIcon: {
    width: 72,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
});
