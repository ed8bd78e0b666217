import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabName } from '../../state/transport/transportSlice';
import { colors, radii } from '../theme';
import { TransportBar } from '../transport/TransportBar';
import { useWindowLayout } from '../useWindowLayout';
import { StatusRow } from './StatusRow';
import { TabButton } from './TabButton';
import { useDiscardGuard } from './useDiscardGuard';

/** Notices, the transport bar and the tabs: everything that stays in view on every tab. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isWide } = useWindowLayout();
  const { requestExit, discardDialog } = useDiscardGuard();

  function openTab(tabName: TabName): void {
    if (tabName === 'editor') navigation.navigate(tabName);
    else requestExit(() => navigation.navigate(tabName));
  }

  return (
    <>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <StatusRow />
        <View style={isWide && styles.row}>
          <TransportBar style={isWide && styles.transportColumn} />
          <View role="navigation" style={isWide && styles.tabColumn}>
            <View role="tablist" style={styles.row}>
              {state.routes.map((route, index) => (
                <TabButton
                  key={route.key}
                  tabName={route.name as TabName}
                  isSelected={index === state.index}
                  onOpen={openTab}
                />
              ))}
            </View>
          </View>
        </View>
      </View>
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  transportColumn: { flex: 1.15 },
  tabColumn: { flex: 1 },
});
