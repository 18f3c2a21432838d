import { memo } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { EmojiGlyph } from './EmojiGlyph';
import type { SkinToneMenuTarget } from './SkinToneMenu';
import { applySkinTone, SKIN_TONES, supportsSkinTones } from './skinTones';

/** A screen reader offers the tones as actions, without the menu. */
const SKIN_TONE_ACTIONS = SKIN_TONES.map(({ name }) => ({ name, label: name }));

export interface EmojiCellHandlers {
  onSelect: (emoji: string) => void;
  onOpenMenu: (target: SkinToneMenuTarget) => void;
}

interface EmojiCellProps extends EmojiCellHandlers {
  emoji: string;
  width: number;
}

export const EmojiCell = memo(function EmojiCell({
  emoji,
  width,
  onSelect,
  onOpenMenu,
}: EmojiCellProps) {
  const hasSkinTones = supportsSkinTones(emoji);
  const skinToneProps: Omit<PressableProps, 'style'> = {
    onLongPress: ({ nativeEvent: { pageX, pageY } }) => onOpenMenu({ emoji, pageX, pageY }),
    accessibilityActions: SKIN_TONE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const skinTone = SKIN_TONES.find(({ name }) => name === nativeEvent.actionName);
      if (skinTone) onSelect(applySkinTone(emoji, skinTone));
    },
  };

  return (
    <Touchable
      {...(hasSkinTones && skinToneProps)}
      accessibilityLabel={emoji}
      onPress={() => onSelect(emoji)}
      style={[styles.cell, { width }]}
    >
      <EmojiGlyph emoji={emoji} />
      {hasSkinTones && <View style={styles.menuIndicator} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  menuIndicator: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
});
