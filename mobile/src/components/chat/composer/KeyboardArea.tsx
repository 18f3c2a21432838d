import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../../common/sheets/Sheet';
import { EmojiPicker } from '../emoji/EmojiPicker';
import { EmojiSearch } from '../emoji/EmojiSearch';
import type { InputPanel } from '../useInputPanel';

interface KeyboardAreaProps {
  inputPanel: InputPanel;
  onSelectEmoji: (emoji: string) => void;
  onDelete: () => void;
}

/** Keeps the composer above the home indicator, the keyboard or the emoji picker. */
export const KeyboardArea = memo(function KeyboardArea({
  inputPanel: { type, height, pickerHeight },
  onSelectEmoji,
  onDelete,
}: KeyboardAreaProps) {
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const paddingBottom = useSafeAreaInsets().bottom;
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = () => setIsSearching(false);

  return (
    <Animated.View style={[styles.area, heightStyle]}>
      {type === 'emoji' && (
        <EmojiPicker
          style={{ height: pickerHeight, paddingBottom }}
          onSelectEmoji={onSelectEmoji}
          onOpenSearch={() => setIsSearching(true)}
          onDelete={onDelete}
        />
      )}
      <Sheet
        isOpen={isSearching}
        onClose={closeSearch}
        accessibilityLabel="Emojis"
        isScrollable={false}
      >
        <EmojiSearch
          onSelectEmoji={emoji => {
            onSelectEmoji(emoji);
            closeSearch();
          }}
        />
      </Sheet>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
});
