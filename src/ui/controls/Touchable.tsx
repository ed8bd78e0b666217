import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getTouchDownProps, NO_PRESS_DELAY_PROPS } from '../reactNativeWeb';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): void;
  /** Calls `onPress` on touch-down instead of on release. */
  actsOnTouchDown?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control. It dims while pressed or disabled. */
export function Touchable({
  actsOnTouchDown,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const hasActedRef = useRef(false);
  const touchDownProps: PressableProps = {
    ...getTouchDownProps(() => {
      if (props.disabled) return;
      hasActedRef.current = true;
      onPress();
    }),
    // A touch that is released outside the control sends no press, which leaves the flag set.
    onKeyDown: () => {
      hasActedRef.current = false;
    },
    // A keyboard or a screen reader sends a press without a touch-down.
    onPress: () => {
      if (!hasActedRef.current) onPress();
      hasActedRef.current = false;
    },
  };
  return (
    <Pressable
      role="button"
      {...NO_PRESS_DELAY_PROPS}
      {...props}
      {...(actsOnTouchDown ? touchDownProps : { onPress: () => onPress() })}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
