import { findRamp } from '@poppet/animation/content/closet/palette';
import { AVATAR_COLOR_IDS, type AvatarColors, type ColorSlot } from '@poppet/core';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';
import { ColorSwatch } from './ColorSwatch';

type ColorId = AvatarColors[ColorSlot];

const COLOR_SLOT_LABELS: Partial<Record<ColorSlot, string>> = {
  hair: 'Hair color',
  eyes: 'Eye color',
  top: 'Top color',
  bottom: 'Color',
};

interface ColorSwatchesProps {
  colorSlot: ColorSlot;
  selectedColorId: ColorId;
  onSelect: (colorId: ColorId) => void;
}

function getColorName(colorId: ColorId): string {
  return colorId === null ? 'Original' : colorId.charAt(0).toUpperCase() + colorId.slice(1);
}

export function ColorSwatches({ colorSlot, selectedColorId, onSelect }: ColorSwatchesProps) {
  const scrollView = useRef<ScrollView>(null);
  const colorIds: readonly ColorId[] = AVATAR_COLOR_IDS[colorSlot];

  function centerSelectedSwatch({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const centerX = (colorIds.indexOf(selectedColorId) + 0.5) * sizes.touchTarget;
    scrollView.current?.scrollTo({ x: Math.max(0, centerX - layout.width / 2), animated: false });
  }

  return (
    <>
      <View aria-hidden style={styles.name}>
        <AppText variant="caption" color="textSecondary">
          {COLOR_SLOT_LABELS[colorSlot]}
        </AppText>
        <AppText variant="label">{getColorName(selectedColorId)}</AppText>
      </View>
      <ScrollView
        ref={scrollView}
        role="radiogroup"
        aria-label={COLOR_SLOT_LABELS[colorSlot]}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={centerSelectedSwatch}
        contentContainerStyle={styles.swatches}
      >
        {colorIds.map(colorId => (
          <ColorSwatch
            key={colorId}
            name={getColorName(colorId)}
            color={findRamp(colorSlot, colorId)?.base ?? ''}
            isSelected={colorId === selectedColorId}
            onPress={() => onSelect(colorId)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 74 },
  swatches: { paddingRight: spacing.md },
});
