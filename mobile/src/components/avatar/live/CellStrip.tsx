import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

export type CellBox = ReturnType<typeof getBoundsStyle>;

/** Layout snaps to pixels and a transform does not, so a fractional size would shift the cells. */
export function getCellBox(bounds: Bounds, scale: number): CellBox {
  const box = getBoundsStyle(bounds, scale);
  return {
    ...box,
    width: PixelRatio.roundToNearestPixel(box.width),
    height: PixelRatio.roundToNearestPixel(box.height),
  };
}

interface CellStripProps {
  /** The position and the size of the visible cell in its parent. */
  box: CellBox;
  /** The point of the grid that is at the corner of `box`, in points. */
  offsetX: DerivedValue<number>;
  offsetY?: DerivedValue<number> | null;
  /** The cells, side by side. */
  children: ReactNode;
}

/** Shows one cell of a grid, so that a drawing changes on the UI thread without a React commit. */
export function CellStrip({ box, offsetX, offsetY = null, children }: CellStripProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() }, { translateY: -(offsetY?.get() ?? 0) }],
  }));
  return (
    <View style={[box, styles.viewport]}>
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
