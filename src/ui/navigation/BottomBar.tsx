import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Drum from 'lucide-react-native/icons/drum';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabName } from '../../state/transport/transportSlice';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { colors, radii, spacing } from '../theme';
import { TransportBar } from '../transport/TransportBar';
import { useWindowLayout } from '../useWindowLayout';
import { StatusRow } from './StatusRow';
import { useDiscardGuard } from './useDiscardGuard';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  grooves: Drum,
  songs: ListMusic,
  pads: LayoutGrid,
  editor: Disc3,
  settings: Settings2,
};

/** Notices, the transport bar and the tabs: everything that stays in view on every tab. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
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
              {state.routes.map((route, index) => {
                const tabName = route.name as TabName;
                const isSelected = index === state.index;
                const color = isSelected ? 'accent' : 'textMuted';
                const Icon = TAB_ICONS[tabName];
                return (
                  <Touchable
                    key={route.key}
                    role="tab"
                    aria-selected={isSelected}
                    onPress={() => openTab(tabName)}
                    style={styles.tab}
                  >
                    <Icon size={22} color={colors[color]} />
                    <AppText variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
                      {t(`common.tabs.${tabName}`)}
                    </AppText>
                  </Touchable>
                );
              })}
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
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
});
