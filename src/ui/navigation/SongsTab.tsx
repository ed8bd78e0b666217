import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SongsScreen } from '../songs/SongsScreen';

/** No other tab uses the gesture library. At the app's root, it would have to load at start-up. */
export function SongsTab(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SongsScreen />
    </GestureHandlerRootView>
  );
}
