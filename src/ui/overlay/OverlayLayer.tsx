import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';

export type FocusTarget = ComponentRef<typeof View>;

export interface OverlayContent {
  /** Receives the keyboard focus on opening, unless a field has taken it. */
  initialFocusRef: RefObject<FocusTarget | null>;
  children: ReactNode;
}

/** Takes the keyboard focus whenever it becomes the top layer, at the control that last had it. */
export function OverlayLayer({
  isTop,
  initialFocusRef,
  children,
}: OverlayContent & { isTop: boolean }): ReactElement {
  const lastFocusedRef = useRef<FocusTarget | null>(null);

  useEffect(() => {
    if (!isTop) return;
    const lastFocused = lastFocusedRef.current;
    (lastFocused?.isConnected ? lastFocused : initialFocusRef.current)?.focus();
  }, [isTop, initialFocusRef]);

  return (
    <View
      onFocus={({ target }) => {
        lastFocusedRef.current = target as FocusTarget;
      }}
      style={[styles.layer, !isTop && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
