import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { getLayerDepth } from '@poppet/animation/engine/rig/layerDepths';
import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import type { BoneName } from '@poppet/animation/engine/rig/rig';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { formatDegrees } from './formatDegrees';
import { useBonePlacement } from './useBonePlacement';

interface BoneViewProps {
  boneName: BoneName;
  /** The area that `children` fill, in the coordinates of the bone. */
  bounds: Bounds;
  frame: DerivedValue<LiveActorFrame>;
  opacity: DerivedValue<number>;
  scale: number;
  children: ReactNode;
}

/** Bones are siblings instead of a hierarchy, so that the limbs of two avatars can interleave. */
export function BoneView({ boneName, bounds, frame, opacity, scale, children }: BoneViewProps) {
  const placement = useBonePlacement(frame, boneName);
  const depth = useDerivedValue(() => {
    const { actor, isInFront } = frame.get();
    return getLayerDepth(boneName, actor.state.pose, isInFront);
  });
  const boneStyle = useAnimatedStyle(() => {
    const { x, y, degrees, scaleX, scaleY } = placement.get();
    return {
      opacity: opacity.get(),
      zIndex: depth.get(),
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: formatDegrees(degrees) },
        { scaleX },
        { scaleY },
      ],
    };
  });
  const layoutStyle = {
    ...getBoundsStyle(bounds, scale),
    transformOrigin: [-bounds.x * scale, -bounds.y * scale, 0],
  };
  return <Animated.View style={[layoutStyle, boneStyle]}>{children}</Animated.View>;
}
