import { memo } from 'react';
import { FlatList, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import type { EmojiCategory } from './emojiCategories';

const INITIAL_ROW_COUNT = 6;

interface EmojiGridProps {
  category: EmojiCategory;
  onSelect: (emoji: string) => void;
}

export const EmojiGrid = memo(function EmojiGrid({ category, onSelect }: EmojiGridProps) {
  const rowWidth = useWindowDimensions().width - 2 * spacing.xs;
  const columnCount = Math.floor(rowWidth / sizes.touchTarget);

  return (
    <FlatList
      key={`${category.name} ${columnCount}`}
      data={category.emojis}
      keyExtractor={emoji => emoji}
      renderItem={({ item: emoji }) => (
        <Touchable
          accessibilityLabel={emoji}
          onPress={() => onSelect(emoji)}
          style={[styles.cell, { width: rowWidth / columnCount }]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      )}
      ListHeaderComponent={
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {category.name}
        </AppText>
      }
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  emoji: { fontSize: 28, color: colors.textPrimary },
});
