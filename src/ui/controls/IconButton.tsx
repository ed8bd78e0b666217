import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET_SIZE, type ColorName } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  hasBackground?: boolean;
  isIconFilled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  color = 'text',
  hasBackground = true,
  isIconFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, hasBackground && styles.background, style]}
    >
      <Icon size={20} color={colors[color]} fill={isIconFilled ? colors[color] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  background: { backgroundColor: colors.surfaceRaised },
});
