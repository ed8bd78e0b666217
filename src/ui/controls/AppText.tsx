import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontFamily, typography, type ColorName } from '../theme';

/** The largest system text scale at which the transport and the pads still fit a small phone. */
const MAX_FONT_SCALE = 1.4;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Gives digits equal widths, so that a changing number does not shift. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isNumeric && styles.numeric,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontFamily },
  numeric: { fontVariant: ['tabular-nums'] },
  ...typography,
});
