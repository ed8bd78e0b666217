import { useCallback, type RefCallback, type RefObject } from 'react';
import { Platform } from 'react-native';

type TouchMoveListener = (event: { cancelable: boolean; preventDefault(): void }) => void;

/** In react-native-web, a view's ref is its DOM element. */
interface WebElement {
  addEventListener(type: 'touchmove', listener: TouchMoveListener, options: object): void;
  removeEventListener(type: 'touchmove', listener: TouchMoveListener, options: object): void;
}

const LISTENER_OPTIONS = { capture: true, passive: false };

/**
 * Returns the ref for a view in which a touch must not scroll while `isLockedRef` is true. A
 * browser decides at touch-down that a touch may scroll, and cancels a drag once the touch moves.
 * On a phone, the list's `scrollEnabled` is sufficient.
 */
export function useTouchScrollLock(isLockedRef: RefObject<boolean>): RefCallback<unknown> {
  return useCallback(
    (view: unknown) => {
      if (Platform.OS !== 'web' || !view) return undefined;
      const element = view as WebElement;
      const preventScroll: TouchMoveListener = (event) => {
        if (isLockedRef.current && event.cancelable) event.preventDefault();
      };
      element.addEventListener('touchmove', preventScroll, LISTENER_OPTIONS);
      return () => element.removeEventListener('touchmove', preventScroll, LISTENER_OPTIONS);
    },
    [isLockedRef],
  );
}
