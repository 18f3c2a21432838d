import { memo } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { getBoundsStyle } from '../../avatar/live/layerLayout';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { measureShapes } from '../../avatar/measureShapes';
import { SHADOW_SHAPES } from '../../avatar/shadowShapes';
import { SHADOW_DEPTH } from '../depths';
import type { PerformerFrame } from '../sampler/samplePerformer';
import { getShadowScale } from '../shadow';

const SHADOW_BOUNDS = measureShapes(SHADOW_SHAPES);

interface GroundShadowProps {
  frame: DerivedValue<PerformerFrame>;
  scale: number;
}

export const GroundShadow = memo(function GroundShadow({ frame, scale }: GroundShadowProps) {
  const shadowStyle = useAnimatedStyle(() => {
    const { actor } = frame.get();
    return { transform: [{ translateX: actor.x * scale }, { scale: getShadowScale(actor) }] };
  });
  return (
    <Animated.View
      style={[getBoundsStyle(SHADOW_BOUNDS, scale), { zIndex: SHADOW_DEPTH }, shadowStyle]}
    >
      <StaticDrawing shapes={SHADOW_SHAPES} bounds={SHADOW_BOUNDS} isImage />
    </Animated.View>
  );
});
