import Clock from 'lucide-react-native/icons/clock';
import Delete from 'lucide-react-native/icons/delete';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { emojiUsed, selectRecentEmojis } from '../../../state/composer/recentsSlice';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { Touchable } from '../../common/controls/Touchable';
import { EMOJI_CATEGORIES, type EmojiCategory } from './emojiCategories';
import { EmojiGrid } from './EmojiGrid';
import { searchEmojis } from './searchEmojis';
import { SkinToneMenu, type SkinToneMenuTarget } from './SkinToneMenu';
import { applySkinTone, DEFAULT_SKIN_TONE, getRecentSkinTone } from './skinTones';

interface EmojiPickerProps {
  /** Replaces the selected category with the emojis that match. */
  searchText?: string;
  style: StyleProp<ViewStyle>;
  onSelectEmoji: (emoji: string) => void;
  onOpenSearch?: () => void;
  onDelete?: () => void;
}

function getCategories(recentEmojis: string[]): EmojiCategory[] {
  if (recentEmojis.length === 0) return EMOJI_CATEGORIES;
  const emojis = [...new Set(recentEmojis.map(emoji => applySkinTone(emoji, DEFAULT_SKIN_TONE)))];
  return [{ name: 'Recent', icon: Clock, emojis }, ...EMOJI_CATEGORIES];
}

export function EmojiPicker({
  searchText = '',
  style,
  onSelectEmoji,
  onOpenSearch,
  onDelete,
}: EmojiPickerProps) {
  const store = useAppStore();
  const { hapticsService } = useServices();
  // The recent emojis are read only on mount, so that a selection does not reorder the grid.
  const [categories] = useState(() => getCategories(selectRecentEmojis(store.getState())));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const searchResults = useMemo(() => {
    if (searchText === '') return null;
    const emojis = searchEmojis(searchText);
    return {
      name: emojis.length > 0 ? 'Results' : 'No emojis match that search',
      icon: Search,
      emojis,
    };
  }, [searchText]);
  const category = searchResults ?? categories[selectedIndex];
  const skinTone = useAppSelector(state => getRecentSkinTone(selectRecentEmojis(state)));
  const [menuTarget, setMenuTarget] = useState<SkinToneMenuTarget | null>(null);

  const selectEmoji = useCallback(
    (emoji: string) => {
      setMenuTarget(null);
      onSelectEmoji(emoji);
      store.dispatch(emojiUsed(emoji));
    },
    [onSelectEmoji, store],
  );

  const openMenu = useCallback(
    (target: SkinToneMenuTarget) => {
      hapticsService.playHaptic('selection');
      setMenuTarget(target);
    },
    [hapticsService],
  );

  return (
    <View style={[styles.picker, style]}>
      {category && (
        <EmojiGrid
          category={category}
          skinTone={skinTone}
          onSelect={selectEmoji}
          onOpenMenu={openMenu}
        />
      )}
      {menuTarget && (
        <SkinToneMenu
          target={menuTarget}
          onSelect={selectEmoji}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {!searchResults && (
        <View style={styles.toolbar}>
          {onOpenSearch && (
            <IconButton icon={Search} accessibilityLabel="Search emojis" onPress={onOpenSearch} />
          )}
          <ScrollView
            role="tablist"
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            {categories.map(({ name, icon: Icon }, index) => (
              <Touchable
                key={name}
                role="tab"
                accessibilityLabel={name}
                aria-selected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
                style={[styles.tab, index === selectedIndex && styles.selectedTab]}
              >
                <Icon
                  size={20}
                  color={index === selectedIndex ? colors.textPrimary : colors.textSecondary}
                />
              </Touchable>
            ))}
          </ScrollView>
          {onDelete && <IconButton icon={Delete} accessibilityLabel="Delete" onPress={onDelete} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
    overflow: 'hidden',
  },
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderColor,
  },
  tab: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.sheetBackground,
  },
  selectedTab: { backgroundColor: colors.raisedBackground },
});
