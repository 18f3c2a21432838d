import type { Avatar, AvatarSlot } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';
import { findColorSlot } from './colorSlots';
import { ColorSwatches } from './ColorSwatches';
import type { EditorAction } from './editorState';

interface ColorPickerProps {
  avatar: Avatar;
  slot: AvatarSlot;
  onEdit: (action: EditorAction) => void;
}

export const ColorPicker = memo(function ColorPicker({ avatar, slot, onEdit }: ColorPickerProps) {
  const colorSlot = findColorSlot(slot, avatar.slots.headwear);
  // Headwear keeps the row, or the grid would move under the finger between two of its items.
  if (colorSlot === undefined && slot !== 'headwear') return null;

  return (
    <View style={styles.row}>
      {colorSlot ? (
        <ColorSwatches
          key={colorSlot}
          colorSlot={colorSlot}
          selectedColorId={avatar.colors[colorSlot]}
          onSelect={colorId => onEdit({ type: 'colorSelected', slot: colorSlot, colorId })}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          Some headwear takes your top's color.
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg + spacing.xs,
  },
});
