import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { NO_PRESS_DELAY_PROPS } from '../reactNativeWeb';
import { useTouchDownProps } from './useTouchDownProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  ref?: Ref<ComponentRef<typeof View>>;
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
  const touchDownProps = useTouchDownProps(onPress, !!props.disabled);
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
