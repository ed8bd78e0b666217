import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { tabActivated, type TabName } from '../../state/transport/transportSlice';
import { CrashBoundary } from '../crash/CrashBoundary';
import { EditorScreen } from '../editor/EditorScreen';
import { GroovesScreen } from '../grooves/GroovesScreen';
import { PadsScreen } from '../pads/PadsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SongsScreen } from '../songs/SongsScreen';
import { useAppDispatch } from '../storeHooks';
import { colors } from '../theme';
import { BottomBar } from './BottomBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function AppTabs(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Tab.Navigator
          tabBar={(props) => <BottomBar {...props} />}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => (
            <View role="main" style={styles.screen}>
              <CrashBoundary>{children}</CrashBoundary>
            </View>
          )}
          screenListeners={({ route }) => ({ focus: () => dispatch(tabActivated(route.name)) })}
        >
          <Tab.Screen name="grooves" component={GroovesScreen} />
          <Tab.Screen name="songs" component={SongsScreen} />
          <Tab.Screen name="pads" component={PadsScreen} />
          <Tab.Screen name="editor" component={EditorScreen} />
          <Tab.Screen name="settings" component={SettingsScreen} />
        </Tab.Navigator>
      </NavigationContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
