// The package's root also imports React Native's deprecated SafeAreaView, which logs a warning.
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

type MotionProps = Pick<Parameters<typeof useMotify>[0], 'from' | 'animate' | 'transition'>;

/** A view animated by moti, which skips the animation if the system asks for reduced motion. */
export function MotionView({
  from,
  animate,
  transition,
  style,
  ...props
}: MotionProps & ViewProps): ReactElement {
  const motion = useMotify({ from, animate, transition });
  return <Animated.View {...props} style={[style, motion.style]} />;
}
