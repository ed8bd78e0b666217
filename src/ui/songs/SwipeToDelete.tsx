import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing } from '../theme';

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** Called on the release of a swipe to the left. The row then slides back. */
  onSwipe(): void;
  children: ReactNode;
}

export function SwipeToDelete({ isEnabled, onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function finishSwipe(): void {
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
      containerStyle={styles.container}
      childrenContainerStyle={styles.container}
    >
      {children}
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
