import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EmojiPicker } from '../emoji/EmojiPicker';
import type { InputPanel } from '../useInputPanel';

interface KeyboardAreaProps {
  inputPanel: InputPanel;
  onSelectEmoji: (emoji: string) => void;
  onDelete: () => void;
}

/** Keeps the composer above the home indicator, the keyboard or the emoji picker. */
export const KeyboardArea = memo(function KeyboardArea({
  inputPanel: { type, height, pickerHeight },
  ...pickerProps
}: KeyboardAreaProps) {
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View style={[styles.area, heightStyle]}>
      {type === 'emoji' && <EmojiPicker height={pickerHeight} {...pickerProps} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
});
