import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { tabActivated, type TabName } from '../../state/transport/transportSlice';
import { GroovesScreen } from '../grooves/GroovesScreen';
import { useAppDispatch } from '../storeHooks';
import { colors } from '../theme';
import { BottomBar } from './BottomBar';
import { LAZY_SCREENS, usePreloadedTabs } from './lazyScreens';
import { TabScreenLayout } from './TabScreenLayout';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function AppTabs(): ReactElement {
  const dispatch = useAppDispatch();
  const preloadedTabs = usePreloadedTabs();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Tab.Navigator
          tabBar={(props) => <BottomBar {...props} />}
          screenOptions={({ route }) => ({
            headerShown: false,
            lazy: !preloadedTabs.includes(route.name),
          })}
          screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
          screenListeners={({ route }) => ({ focus: () => dispatch(tabActivated(route.name)) })}
        >
          <Tab.Screen name="grooves" component={GroovesScreen} />
          <Tab.Screen name="songs" component={LAZY_SCREENS.songs} />
          <Tab.Screen name="pads" component={LAZY_SCREENS.pads} />
          <Tab.Screen name="editor" component={LAZY_SCREENS.editor} />
          <Tab.Screen name="settings" component={LAZY_SCREENS.settings} />
        </Tab.Navigator>
      </NavigationContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
