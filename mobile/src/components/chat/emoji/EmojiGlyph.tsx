import { StyleSheet, Text } from 'react-native';
import { colors } from '../../../theme/tokens';

export function EmojiGlyph({ emoji }: { emoji: string }) {
  return (
    <Text allowFontScaling={false} style={styles.emoji}>
      {emoji}
    </Text>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 28, color: colors.textPrimary },
});
