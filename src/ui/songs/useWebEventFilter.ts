import { useCallback, type RefCallback, type RefObject } from 'react';
import { Platform } from 'react-native';

type EventMethod = 'preventDefault' | 'stopPropagation';
type WebListener = (event: Record<EventMethod, () => void> & { cancelable: boolean }) => void;

/** In react-native-web, a view's ref is its DOM element. */
interface WebElement {
  addEventListener(type: string, listener: WebListener, options: object): void;
  removeEventListener(type: string, listener: WebListener, options: object): void;
}

const LISTENER_OPTIONS = { capture: true, passive: false };

/**
 * Returns a ref for a view. While `isActiveRef` is true, `method` is called on each DOM event of
 * `eventType` inside that view. It does nothing on a phone, where an active gesture cancels
 * scrolling and presses by itself.
 */
export function useWebEventFilter(
  eventType: 'touchmove' | 'click',
  method: EventMethod,
  isActiveRef: RefObject<boolean>,
): RefCallback<unknown> {
  return useCallback(
    (view: unknown) => {
      if (Platform.OS !== 'web' || !view) return undefined;
      const element = view as WebElement;
      const filterEvent: WebListener = (event) => {
        if (isActiveRef.current && event.cancelable) event[method]();
      };
      element.addEventListener(eventType, filterEvent, LISTENER_OPTIONS);
      return () => element.removeEventListener(eventType, filterEvent, LISTENER_OPTIONS);
    },
    [eventType, isActiveRef, method],
  );
}
