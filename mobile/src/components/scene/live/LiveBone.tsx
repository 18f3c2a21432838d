import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { getBoneViewPlacement } from '@poppet/animation/engine/clips/sampler/viewPlacement';
import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import { getBoundsStyle, type groupLayersByBone } from '@poppet/animation/engine/rig/layerLayout';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import Animated, { type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { getCellBox } from '../../avatar/live/CellStrip';
import { LiveFace } from '../../avatar/live/LiveFace';
import { LiveHand } from '../../avatar/live/LiveHand';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { TurningDrawing } from '../../avatar/live/TurningDrawing';
import { usePlacementStyle } from './usePlacementStyle';

interface LiveBoneProps {
  group: ReturnType<typeof groupLayersByBone>[number];
  /** The layers that are drawn as images instead of react-native-svg views. */
  imageLayers: AvatarLayer[];
  /** The bone stays hidden until the avatar's face has loaded. */
  hasFace: SharedValue<boolean>;
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
}

/** Bones are siblings instead of a hierarchy, so that the limbs of two avatars can interleave. */
export function LiveBone({
  group: { bone, bounds: boneBounds, members },
  imageLayers,
  hasFace,
  frame,
  scale,
}: LiveBoneProps) {
  const placementStyle = usePlacementStyle(() => {
    'worklet';
    return hasFace.get() ? getBoneViewPlacement(frame.get(), bone) : null;
  }, scale);
  const layoutStyle = {
    ...getBoundsStyle(boneBounds, scale),
    transformOrigin: [-boneBounds.x * scale, -boneBounds.y * scale, 0],
  };

  function renderLayer(layer: AvatarLayer, bounds: Bounds) {
    const localBounds = { ...bounds, x: bounds.x - boneBounds.x, y: bounds.y - boneBounds.y };
    const box = getCellBox(localBounds, scale);
    const isImage = imageLayers.includes(layer);
    switch (layer.kind) {
      case 'static':
        return (
          <StaticDrawing key={layer.name} shapes={layer.shapes} bounds={bounds} isImage={isImage} />
        );
      case 'turning':
        return (
          <TurningDrawing
            key={layer.name}
            layer={layer}
            bounds={bounds}
            isImage={isImage}
            frame={frame}
            box={box}
          />
        );
      case 'face':
        return (
          <LiveFace
            key={layer.name}
            draw={layer.draw}
            hasFace={hasFace}
            frame={frame}
            box={box}
            scale={scale}
          />
        );
      case 'hand':
        return (
          <LiveHand key={layer.name} arm={layer.arm} draw={layer.draw} frame={frame} box={box} />
        );
    }
  }

  return (
    <Animated.View style={[layoutStyle, placementStyle]}>
      {members.map(({ layer, bounds }) => renderLayer(layer, bounds))}
    </Animated.View>
  );
}
