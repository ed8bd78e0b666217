import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A glide would trail the sound, and its extra frames double the load on the main thread. */
const JUMP = { type: 'timing', duration: 0 } as const;
const TRANSITION = {
  translateX: JUMP,
  rotate: JUMP,
  opacity: { type: 'timing', duration: 60 },
} as const;

interface StepCursorProps {
  position: { translateX: number } | { rotate: string };
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in when it is mounted, then moves its children from step to step. */
export function StepCursor({ position, style, children }: StepCursorProps): ReactElement {
  return (
    <MotiView
      testID="step-cursor"
      from={{ ...position, opacity: 0.3 }}
      animate={{ ...position, opacity: 1 }}
      transition={TRANSITION}
      style={style}
    >
      {children}
    </MotiView>
  );
}
