import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET_SIZE, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  neutral: { background: 'surfaceRaised', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'danger', foreground: 'onAccent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
  shape?: 'regular' | 'pill' | 'large';
}

export function Button({
  label,
  icon: Icon,
  tone = 'neutral',
  shape = 'regular',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <Touchable
      {...props}
      style={[styles.base, styles[shape], { backgroundColor: colors[background] }, style]}
    >
      {Icon && <Icon size={18} color={colors[foreground]} />}
      <AppText
        variant={shape === 'large' ? 'heading' : 'label'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  regular: { minHeight: 48, borderRadius: radii.md, paddingHorizontal: spacing.md },
  pill: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  large: { minHeight: 56, borderRadius: radii.lg, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
