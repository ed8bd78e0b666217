import type { LucideIcon } from 'lucide-react-native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Drum from 'lucide-react-native/icons/drum';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TabName } from '../../state/transport/transportSlice';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing } from '../theme';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  grooves: Drum,
  songs: ListMusic,
  pads: LayoutGrid,
  editor: Disc3,
  settings: Settings2,
};

interface TabButtonProps {
  tabName: TabName;
  isSelected: boolean;
  onOpen(tabName: TabName): void;
}

export function TabButton({ tabName, isSelected, onOpen }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'textMuted';
  const Icon = TAB_ICONS[tabName];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onOpen(tabName)}
      style={styles.tab}
    >
      <Icon size={22} color={colors[color]} />
      <AppText variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`common.tabs.${tabName}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
});
