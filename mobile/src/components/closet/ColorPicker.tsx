import { AVATAR_COLOR_IDS, type Avatar, type AvatarSlot, type ColorSlot } from '@poppet/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getSwatchColor } from '../../avatar/palette';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { findColorSlot } from './colorSlots';
import { ColorSwatch } from './ColorSwatch';
import type { EditorAction } from './editorState';

const COLOR_SLOT_LABELS: Record<ColorSlot, string> = {
  hair: 'Hair color',
  eyes: 'Eye color',
  top: 'Top color',
  bottom: 'Color',
};

interface ColorPickerProps {
  avatar: Avatar;
  slot: AvatarSlot;
  onEdit: (action: EditorAction) => void;
}

function getColorName(colorId: string): string {
  return colorId.charAt(0).toUpperCase() + colorId.slice(1);
}

export function ColorPicker({ avatar, slot, onEdit }: ColorPickerProps) {
  const colorSlot = findColorSlot(slot, avatar.slots[slot]);

  if (colorSlot === undefined) {
    if (slot !== 'headwear') return null;
    // Without this row, the grid would move under the finger between two kinds of headwear.
    return (
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          Some headwear takes your top's color.
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.name}>
        <AppText variant="caption" color="textSecondary">
          {COLOR_SLOT_LABELS[colorSlot]}
        </AppText>
        <AppText variant="label">{getColorName(avatar.colors[colorSlot])}</AppText>
      </View>
      <ScrollView
        key={colorSlot}
        role="radiogroup"
        aria-label={COLOR_SLOT_LABELS[colorSlot]}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {AVATAR_COLOR_IDS[colorSlot].map(colorId => (
          <ColorSwatch
            key={colorId}
            name={getColorName(colorId)}
            color={getSwatchColor(colorSlot, colorId)}
            isSelected={colorId === avatar.colors[colorSlot]}
            onPress={() => onEdit({ type: 'colorSelected', slot: colorSlot, colorId })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg + spacing.xs,
  },
  name: { minWidth: 70 },
  swatches: { paddingRight: spacing.md },
});
