import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

interface CellStripProps {
  cellIndex: DerivedValue<number>;
  /** In points. */
  cellWidth: number;
  /** The cells, side by side. */
  children: ReactNode;
}

/** Shows one cell of a row, so that a drawing changes on the UI thread without a React commit. */
export function CellStrip({ cellIndex, cellWidth, children }: CellStripProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -cellIndex.get() * cellWidth }],
  }));
  return (
    <View style={styles.viewport}>
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
