/** Props and styles that only react-native-web has. They give it the behaviour of a phone. */
import { Platform, type ViewStyle } from 'react-native';

/** Its `Pressable` otherwise delays `onPressIn` by 50 ms. */
export const NO_PRESS_DELAY_PROPS = Platform.select({ web: { delayPressIn: 0 } });

/** These keep the browser from taking over a drag in order to scroll. */
export const horizontalDragStyle = createWebStyle({ touchAction: 'pan-y', cursor: 'ew-resize' });
export const verticalScrollStyle = createWebStyle({ touchAction: 'pan-y' });
export const freeDragStyle = createWebStyle({ touchAction: 'none', cursor: 'pointer' });

/** Hides a tab that has not been shown yet. It is laid out, so its first visit needs only a paint. */
export const preloadedTabStyle = createWebStyle({ visibility: 'hidden' });
/** Hides a tab and keeps its styles and layout as they are. */
export const inactiveTabStyle = createWebStyle({ contentVisibility: 'hidden' });

/** Marks the current item of a list. ARIA does not allow `aria-selected` on a button. */
export function getCurrentItemProps(isCurrent: boolean): object {
  return Platform.select<object>({
    web: { 'aria-current': isCurrent },
    default: { 'aria-selected': isCurrent },
  });
}

function createWebStyle(cssProperties: Record<string, string>): ViewStyle | undefined {
  return Platform.select({ web: cssProperties });
}
