import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state. */
  pressedStyle?: StyleProp<ViewStyle>;
  ignoresDoubleTap?: boolean;
}

/**
 * Returns the native timestamp of the touch, because `event.timeStamp` is late while the JavaScript
 * thread is busy. A press from a screen reader has no native timestamp.
 */
export function getTouchTime(event: GestureResponderEvent): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
}

/** The base of every control: it always has a role, a label and a pressed state. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ignoresDoubleTap = false,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const lastPressTime = useRef<number>(null);

  function pressUnlessDoubleTap(event: GestureResponderEvent) {
    const time = getTouchTime(event);
    if (
      lastPressTime.current !== null &&
      Math.abs(time - lastPressTime.current) < DOUBLE_TAP_INTERVAL_MS
    )
      return;
    lastPressTime.current = time;
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onPress={ignoresDoubleTap ? pressUnlessDoubleTap : onPress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
});
