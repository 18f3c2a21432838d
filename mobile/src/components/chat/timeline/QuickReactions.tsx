import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { EmojiOption } from '../emoji/EmojiOption';

export const HEART = '❤️';

/** Each of these has its own avatar gesture in the scene. */
const QUICK_EMOJIS = [HEART, '😂', '😮', '😢', '🙏', '👍'];

interface QuickReactionsProps {
  selectedEmoji: string | undefined;
  /** Reports null for the selected emoji, which removes it. */
  onSelect: (emoji: string | null) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({ selectedEmoji, onSelect, onOpenPicker }: QuickReactionsProps) {
  // A reaction from the picker takes the last position, so that a tap can remove it.
  const isCustom = selectedEmoji !== undefined && !QUICK_EMOJIS.includes(selectedEmoji);
  const emojis = isCustom ? [...QUICK_EMOJIS.slice(0, -1), selectedEmoji] : QUICK_EMOJIS;

  return (
    <View style={styles.bar}>
      {emojis.map(emoji => {
        const isSelected = emoji === selectedEmoji;
        return (
          <EmojiOption
            key={emoji}
            accessibilityLabel={isSelected ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => onSelect(isSelected ? null : emoji)}
            emoji={emoji}
            isSelected={isSelected}
          />
        );
      })}
      <IconButton
        icon={Plus}
        variant="filled"
        accessibilityLabel="More reactions"
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
});
