import { memo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';
import type { EmojiCategory } from './emojiCategories';
import { EmojiCell, type EmojiCellHandlers } from './EmojiCell';
import { applySkinTone, type SkinTone } from './skinTones';

const INITIAL_ROW_COUNT = 6;

interface EmojiGridProps extends EmojiCellHandlers {
  category: EmojiCategory;
  skinTone: SkinTone;
}

export const EmojiGrid = memo(function EmojiGrid({
  category,
  skinTone,
  ...handlers
}: EmojiGridProps) {
  const rowWidth = useWindowDimensions().width - 2 * spacing.xs;
  const columnCount = Math.floor(rowWidth / sizes.touchTarget);

  return (
    <FlatList
      key={`${category.name} ${columnCount}`}
      data={category.emojis}
      extraData={skinTone}
      keyExtractor={emoji => emoji}
      renderItem={({ item: emoji }) => (
        <EmojiCell
          emoji={applySkinTone(emoji, skinTone)}
          width={rowWidth / columnCount}
          {...handlers}
        />
      )}
      ListHeaderComponent={
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {category.name}
        </AppText>
      }
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
