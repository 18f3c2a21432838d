import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { MenuOverlay } from '../../common/sheets/MenuOverlay';
import { EmojiOption } from './EmojiOption';
import { applySkinTone, SKIN_TONES } from './skinTones';

const MENU_WIDTH = SKIN_TONES.length * sizes.touchTarget + 2 * spacing.xs;
const MENU_HEIGHT = sizes.touchTarget + 2 * spacing.xs;
const OFFSET_ABOVE_TOUCH = 28;

/** The emoji and the position of the long press. */
export interface SkinToneMenuTarget {
  emoji: string;
  pageX: number;
  pageY: number;
}

interface SkinToneMenuProps {
  target: SkinToneMenuTarget;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

/** Renders in an overlay, because the picker would clip the menu of its first row. */
export function SkinToneMenu({ target, onSelect, onClose }: SkinToneMenuProps) {
  const maxLeft = useWindowDimensions().width - MENU_WIDTH - spacing.sm;
  const left = clamp(target.pageX - MENU_WIDTH / 2, spacing.sm, maxLeft);
  const top = target.pageY - OFFSET_ABOVE_TOUCH - MENU_HEIGHT;

  return (
    <MenuOverlay closeLabel="Close" onClose={onClose}>
      <View role="radiogroup" aria-label="Skin tones" style={[styles.menu, { left, top }]}>
        {SKIN_TONES.map(skinTone => {
          const emoji = applySkinTone(target.emoji, skinTone);
          const isSelected = emoji === target.emoji;
          return (
            <EmojiOption
              key={skinTone.name}
              role="radio"
              accessibilityLabel={skinTone.name}
              aria-checked={isSelected}
              onPress={() => onSelect(emoji)}
              emoji={emoji}
              isSelected={isSelected}
            />
          );
        })}
      </View>
    </MenuOverlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.selectedBackground,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
});
