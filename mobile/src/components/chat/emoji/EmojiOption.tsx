import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { EmojiGlyph } from './EmojiGlyph';

interface EmojiOptionProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  emoji: string;
  isSelected: boolean;
}

/** A round button in a row of emojis, of which at most one is selected. */
export function EmojiOption({ emoji, isSelected, ...touchableProps }: EmojiOptionProps) {
  return (
    <Touchable {...touchableProps} style={[styles.option, isSelected && styles.selectedOption]}>
      <EmojiGlyph emoji={emoji} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedOption: { backgroundColor: colors.accentFill },
});
