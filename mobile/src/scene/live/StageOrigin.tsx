import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../art/shape';

/** Puts the origin of the stage at a point of the parent, and contains the children's `zIndex`. */
export function StageOrigin({ x, y, children }: Point & { children: ReactNode }) {
  return (
    <View style={[styles.origin, { left: x, top: y }]} testID="stage">
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 1, height: 1, zIndex: 0, pointerEvents: 'none' },
});
