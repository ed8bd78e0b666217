import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../crash/CrashBoundary';
import { inactiveTabStyle, preloadedTabStyle } from '../reactNativeWeb';
import { colors } from '../theme';
import { PlayheadContext, STOPPED_PLAYHEAD } from '../usePlayhead';

/** Encloses each tab's screen. A hidden tab stays mounted, but its cursors do not follow the music. */
export function TabScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const playhead = useContext(PlayheadContext);
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  const hiddenStyle = hasBeenFocused ? inactiveTabStyle : preloadedTabStyle;
  return (
    <PlayheadContext value={isFocused ? playhead : STOPPED_PLAYHEAD}>
      <View role="main" style={[styles.screen, !isFocused && hiddenStyle]}>
        <CrashBoundary>{children}</CrashBoundary>
      </View>
    </PlayheadContext>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise restyle every view when the navigator changes `pointerEvents`.
  screen: { flex: 1, backgroundColor: colors.background, pointerEvents: 'auto' },
});
