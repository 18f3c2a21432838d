import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { getShadowScale } from '@poppet/animation/engine/clips/shadow';
import { DEPTHS } from '@poppet/animation/engine/rig/layerDepths';
import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import { SHADOW_SHAPES } from '@poppet/animation/engine/rig/shadowShapes';
import { measureShapes } from '@poppet/animation/engine/shapes/measureShapes';
import { memo } from 'react';
import Animated, { type DerivedValue } from 'react-native-reanimated';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { usePlacementStyle } from './usePlacementStyle';

const SHADOW_BOUNDS = measureShapes(SHADOW_SHAPES);

interface GroundShadowProps {
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
}

export const GroundShadow = memo(function GroundShadow({ frame, scale }: GroundShadowProps) {
  const placementStyle = usePlacementStyle(() => {
    'worklet';
    const { actor } = frame.get();
    const size = getShadowScale(actor);
    const depth = DEPTHS.shadow;
    return { x: actor.x, y: 0, degrees: 0, scaleX: size, scaleY: size, opacity: 1, depth };
  }, scale);
  return (
    <Animated.View style={[getBoundsStyle(SHADOW_BOUNDS, scale), placementStyle]}>
      <StaticDrawing shapes={SHADOW_SHAPES} bounds={SHADOW_BOUNDS} isImage />
    </Animated.View>
  );
});
