import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MotionView } from '../../controls/MotionView';
import { movingViewStyle } from '../../reactNativeWeb';
import { useCursorStep } from '../useCursorStep';

interface StepCursorProps {
  /** Returns null for a step that is out of view. */
  getPosition(stepIndex: number): { translateX: number } | { rotate: string } | null;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in, then moves them to each step in a jump. A glide would trail the sound. */
export function StepCursor({ getPosition, style, children }: StepCursorProps): ReactElement | null {
  const stepIndex = useCursorStep();
  const position = stepIndex === null ? null : getPosition(stepIndex);
  if (!position) return null;
  return (
    <View testID="step-cursor" style={[style, movingViewStyle, { transform: [position] }]}>
      <FadeIn>{children}</FadeIn>
    </View>
  );
}

const FadeIn = memo(function FadeIn({ children }: { children: ReactNode }): ReactElement {
  return (
    <MotionView
      from={{ opacity: 0.3 }}
      animate={{ opacity: 1 }}
      transition={{ opacity: { type: 'timing', duration: 60 } }}
    >
      {children}
    </MotionView>
  );
});
