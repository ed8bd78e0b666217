import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  onSelect(): void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  /** Also called just before an action's `onSelect`. */
  onClose(): void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const actionStyle = [
    styles.action,
    isShort && styles.shortAction,
    isWide && isShort && styles.halfRow,
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map(({ label, icon: Icon, isDestructive, disabled, onSelect }) => {
          const color = isDestructive ? 'danger' : 'text';
          const selectAction = (): void => {
            onClose();
            onSelect();
          };
          return (
            <Touchable key={label} disabled={disabled} onPress={selectAction} style={actionStyle}>
              {Icon && <Icon size={20} color={colors[color]} />}
              <AppText variant="strong" color={color} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  action: {
    width: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  shortAction: { minHeight: TOUCH_TARGET_SIZE },
  halfRow: { width: '49.6%' },
  label: { flexShrink: 1 },
});
