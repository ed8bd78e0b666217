import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { BarCursor, type CursorPosition } from '../../controls/BarCursor';
import { MotionView } from '../../controls/MotionView';
import { useCursorStepCount } from '../useCursorStepCount';

interface StepCursorProps {
  /** Returns null for a step that is out of view. */
  getPosition(stepIndex: number): CursorPosition;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in when the selected bar plays, and moves them to each of its steps. */
export function StepCursor({ getPosition, style, children }: StepCursorProps): ReactElement | null {
  const stepCount = useCursorStepCount();
  if (stepCount === null) return null;
  const positions = Array.from({ length: stepCount }, (_, stepIndex) => getPosition(stepIndex));
  return (
    <BarCursor testID="step-cursor" positions={positions} style={style}>
      <MotionView
        from={{ opacity: 0.3 }}
        animate={{ opacity: 1 }}
        transition={{ opacity: { type: 'timing', duration: 60 } }}
      >
        {children}
      </MotionView>
    </BarCursor>
  );
}
