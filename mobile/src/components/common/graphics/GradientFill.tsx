import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const BOUNDS = { x: 0, y: 0, width: 100, height: 100 };

/** Stretches `gradient` over the parent view, behind the siblings that follow it. */
export const GradientFill = memo(function GradientFill({ gradient }: { gradient: Gradient }) {
  const markup = renderSvg([{ type: 'rect', ...BOUNDS, fill: gradient }], BOUNDS, useId());

  return (
    <View style={styles.container}>
      <SvgXml xml={markup} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
