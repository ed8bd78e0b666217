import { useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { usePlayhead } from '../usePlayhead';

/** With null, the cursor is invisible. */
export type CursorPosition = { translateX: number | `${number}%` } | { rotate: string } | null;

interface BarCursorProps extends ViewProps {
  /** Each is held for an equal share of the bar that is playing. */
  positions: CursorPosition[];
}

/** In react-native-web, a view's ref is its DOM element. */
interface AnimatableElement {
  animate(keyframes: object[], options: object): { startTime: number; cancel(): void };
}

/** Jumps through `positions` once a bar. A glide would trail the sound. */
export const BarCursor = Platform.OS === 'web' ? AnimatedCursor : RenderedCursor;

function RenderedCursor({ positions, style, ...props }: BarCursorProps): ReactElement {
  const index = usePlayhead(({ bar, stepIndex }) =>
    Math.floor((stepIndex * positions.length) / bar.rhythm.stepsPerBar),
  );
  const position = positions[index ?? 0];
  return <View {...props} style={[style, position ? { transform: [position] } : { opacity: 0 }]} />;
}

/** The browser's compositor thread moves it, so that a step costs the main thread no frame. */
function AnimatedCursor({ positions, ...props }: BarCursorProps): ReactElement {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const barTiming = usePlayhead((position) => position.barTiming);
  useLayoutEffect(() => {
    if (!barTiming) return undefined;
    const element = viewRef.current as unknown as AnimatableElement;
    const keyframes = [...positions, positions.at(-1)!].map(createKeyframe);
    const animation = element.animate(keyframes, { duration: barTiming.durationMs, fill: 'both' });
    animation.startTime = barTiming.startMs;
    return () => animation.cancel();
  }, [barTiming, positions]);
  return <View {...props} ref={viewRef} />;
}

function createKeyframe(position: CursorPosition): object {
  return { transform: formatTransform(position), opacity: position ? 1 : 0, easing: 'step-end' };
}

function formatTransform(position: CursorPosition): string {
  if (!position) return 'none';
  if ('rotate' in position) return `rotate(${position.rotate})`;
  const { translateX } = position;
  return `translateX(${typeof translateX === 'number' ? `${translateX}px` : translateX})`;
}
