import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { getCurrentItemProps, NO_PRESS_DELAY_PROPS } from '../reactNativeWeb';
import { colors, radii, spacing } from '../theme';

const DOUBLE_PRESS_INTERVAL_MS = 400;
const LONG_PRESS_DELAY_MS = 350;

interface RowCardProps {
  isSelected: boolean;
  isPlaying: boolean;
  isDragging: boolean;
  menuLabel: string;
  /** Called at once for each press, including both of a double press. */
  onPress(): void;
  onDoublePress(): void;
  onDragStart(): void;
  onOpenMenu(): void;
  leading?: ReactNode;
  trailing: ReactNode;
  children: ReactNode;
}

/** The frame and the gestures of a song's or a part's row. */
export function RowCard(props: RowCardProps): ReactElement {
  const lastPressTimeRef = useRef(-Infinity);

  // The event's own time is not affected by how long the first press takes to render.
  function handlePress({ timeStamp }: GestureResponderEvent): void {
    const isDoublePress = timeStamp - lastPressTimeRef.current <= DOUBLE_PRESS_INTERVAL_MS;
    lastPressTimeRef.current = isDoublePress ? -Infinity : timeStamp;
    props.onPress();
    if (isDoublePress) props.onDoublePress();
  }

  return (
    <View
      style={[
        styles.card,
        props.isSelected && styles.selected,
        props.isPlaying && styles.playing,
        props.isDragging && styles.dragging,
      ]}
    >
      {props.leading}
      <Pressable
        {...NO_PRESS_DELAY_PROPS}
        {...getCurrentItemProps(props.isSelected)}
        role="button"
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={handlePress}
        onLongPress={props.onDragStart}
        style={({ pressed }) => [styles.main, pressed && !props.isDragging && styles.pressed]}
      >
        {props.children}
      </Pressable>
      {props.trailing}
      <IconButton
        label={props.menuLabel}
        icon={Ellipsis}
        color="textMuted"
        hasBackground={false}
        onPress={props.onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  playing: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  dragging: {
    borderColor: colors.text,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 16px ${colors.scrim}`,
    transform: [{ scale: 1.02 }],
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
  pressed: { opacity: 0.7 },
});
