import type { Point } from '@poppet/animation/engine/shapes/shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts the origin of the world at a point of the parent, and contains the children's `zIndex`. */
export function WorldOrigin({ x, y, children }: Point & { children: ReactNode }) {
  return <View style={[styles.origin, { left: x, top: y }]}>{children}</View>;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 1, height: 1, zIndex: 0, pointerEvents: 'none' },
});
