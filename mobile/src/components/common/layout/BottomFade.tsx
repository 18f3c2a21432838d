import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme/tokens';
import { GradientFill } from '../graphics/GradientFill';

const FADE_GRADIENT: Gradient = {
  type: 'linear',
  x1: 0,
  y1: 0,
  x2: 0,
  y2: 1,
  stops: [
    { offset: 0, color: colors.screenBackground, opacity: 0 },
    { offset: 0.9, color: colors.screenBackground, opacity: 1 },
  ],
};

/** Fades the bottom edge of the parent view into the screen background. */
export function BottomFade({ height }: { height: number }) {
  return (
    <View style={[styles.container, { height }]}>
      <GradientFill gradient={FADE_GRADIENT} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
