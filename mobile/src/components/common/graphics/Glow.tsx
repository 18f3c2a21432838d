import { createGlowGradient } from '@poppet/animation/engine/shapes/gradients';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme/tokens';
import { GradientFill } from './GradientFill';

const GLOW_GRADIENT = createGlowGradient(colors.accentColor, 0.55);

/** Centers `children` in a square with a radial accent gradient behind them. */
export function Glow({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <GradientFill gradient={GLOW_GRADIENT} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
