import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { colors, radii, spacing } from '../theme';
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
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(({ label, icon: Icon, isDestructive, disabled, onSelect }) => {
        const color = isDestructive ? 'danger' : 'text';
        const selectAction = (): void => {
          onClose();
          onSelect();
        };
        return (
          <Touchable key={label} disabled={disabled} onPress={selectAction} style={styles.action}>
            {Icon && <Icon size={20} color={colors[color]} />}
            <AppText variant="strong" color={color} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
