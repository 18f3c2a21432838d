import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import type { FaceVariant } from '@poppet/animation/engine/rig/faceCells';
import { groupLayersByBone } from '@poppet/animation/engine/rig/layerLayout';
import { selectImageLayers } from '@poppet/animation/engine/rig/selectImageLayers';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import { memo, useMemo } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { getCellBox } from '../../avatar/live/CellStrip';
import { LiveFace } from '../../avatar/live/LiveFace';
import { LiveHand } from '../../avatar/live/LiveHand';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { TurningDrawing } from '../../avatar/live/TurningDrawing';
import { BoneView } from './BoneView';

interface LiveAvatarProps {
  layers: AvatarLayer[];
  faceVariants: FaceVariant[];
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
  maxSvgViews: number;
}

export const LiveAvatar = memo(function LiveAvatar({
  layers,
  faceVariants,
  frame,
  scale,
  maxSvgViews,
}: LiveAvatarProps) {
  const loadedFaceKeys = useSharedValue<string[]>([]);
  // The avatar stays hidden until it has a face.
  const opacity = useDerivedValue(() =>
    loadedFaceKeys.get().length > 0 ? frame.get().actor.state.opacity : 0,
  );
  const groups = useMemo(() => groupLayersByBone(layers), [layers]);
  const imageLayers = useMemo(() => selectImageLayers(layers, maxSvgViews), [layers, maxSvgViews]);

  function renderLayer(layer: AvatarLayer, bounds: Bounds, boneBounds: Bounds) {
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
            variants={faceVariants}
            loadedKeys={loadedFaceKeys}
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

  return groups.map(group => (
    <BoneView
      key={group.bone}
      boneName={group.bone}
      bounds={group.bounds}
      frame={frame}
      opacity={opacity}
      scale={scale}
    >
      {group.members.map(({ layer, bounds }) => renderLayer(layer, bounds, group.bounds))}
    </BoneView>
  ));
});
