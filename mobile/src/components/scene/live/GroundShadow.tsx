import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { getShadowScale } from '@poppet/animation/engine/clips/shadow';
import { DEPTHS } from '@poppet/animation/engine/rig/layerDepths';
import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import { SHADOW_SHAPES } from '@poppet/animation/engine/rig/shadowShapes';
import { measureShapes } from '@poppet/animation/engine/shapes/measureShapes';
import { memo } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';

const SHADOW_BOUNDS = measureShapes(SHADOW_SHAPES);

interface GroundShadowProps {
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
}

export const GroundShadow = memo(function GroundShadow({ frame, scale }: GroundShadowProps) {
  const shadowStyle = useAnimatedStyle(() => {
    const { actor } = frame.get();
    return { transform: [{ translateX: actor.x * scale }, { scale: getShadowScale(actor) }] };
  });
  return (
    <Animated.View
      style={[getBoundsStyle(SHADOW_BOUNDS, scale), { zIndex: DEPTHS.shadow }, shadowStyle]}
    >
      <StaticDrawing shapes={SHADOW_SHAPES} bounds={SHADOW_BOUNDS} isImage />
    </Animated.View>
  );
});
