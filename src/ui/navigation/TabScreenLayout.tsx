import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../crash/CrashBoundary';
import { colors } from '../theme';
import { PlayheadContext, STOPPED_PLAYHEAD } from '../usePlayhead';

/** Encloses each tab's screen. A hidden tab stays mounted, but its cursors do not follow the music. */
export function TabScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const playhead = useContext(PlayheadContext);
  const isFocused = useIsFocused();
  return (
    <PlayheadContext value={isFocused ? playhead : STOPPED_PLAYHEAD}>
      <View role="main" style={styles.screen}>
        <CrashBoundary>{children}</CrashBoundary>
      </View>
    </PlayheadContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
