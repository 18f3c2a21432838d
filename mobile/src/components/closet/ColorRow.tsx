import type { ColorId, ColorSlot } from '@poppet/core';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';
import { ColorSwatch } from './ColorSwatch';
import type { EditorAction } from './editorState';
import { getColorName, listRowSwatches } from './swatches';

interface ColorRowProps {
  slot: ColorSlot;
  selectedId: ColorId | null;
  onEdit: (action: EditorAction) => void;
}

export const ColorRow = memo(function ColorRow({ slot, selectedId, onEdit }: ColorRowProps) {
  const scrollView = useRef<ScrollView>(null);
  const swatches = listRowSwatches(slot);

  function centerSelectedSwatch({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const centerX = (swatches.findIndex(({ id }) => id === selectedId) + 0.5) * sizes.touchTarget;
    scrollView.current?.scrollTo({ x: Math.max(0, centerX - layout.width / 2), animated: false });
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.name}>
        <AppText variant="caption" color="textSecondary">
          Color
        </AppText>
        <AppText variant="label">{getColorName(selectedId)}</AppText>
      </View>
      <ScrollView
        ref={scrollView}
        role="radiogroup"
        aria-label="Color"
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={centerSelectedSwatch}
        contentContainerStyle={styles.swatches}
      >
        {swatches.map(({ id, name, color }) => (
          <ColorSwatch
            key={name}
            name={name}
            color={color}
            isSelected={id === selectedId}
            onPress={() => onEdit({ type: 'colorSelected', slot, colorId: id })}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingBottom: 6,
  },
  name: { minWidth: 74 },
  swatches: { paddingRight: spacing.md },
});
