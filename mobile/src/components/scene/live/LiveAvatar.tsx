import { getLayerDepth } from '@poppet/animation/engine/clips/depths';
import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import type { FaceVariant } from '@poppet/animation/engine/rig/faceCells';
import { getLayerBounds } from '@poppet/animation/engine/rig/layerBounds';
import { selectImageLayers } from '@poppet/animation/engine/rig/selectImageLayers';
import { useMemo } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { LiveFace } from '../../avatar/live/LiveFace';
import { LiveHand } from '../../avatar/live/LiveHand';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { BoneView } from './BoneView';
import { useStacking } from './useStacking';

interface LiveAvatarProps {
  layers: AvatarLayer[];
  faceVariants: FaceVariant[];
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
  maxSvgViews: number;
}

/** The face draws the blink layer too. */
function hasOwnView(layer: AvatarLayer): boolean {
  return layer.kind === 'static' ? layer.shapes.length > 0 : layer.kind !== 'blink';
}

export function LiveAvatar({ layers, faceVariants, frame, scale, maxSvgViews }: LiveAvatarProps) {
  const stacking = useStacking(frame);
  const livePose = useDerivedValue(() => {
    const { actor, isBlinking } = frame.get();
    return { pose: actor.state.pose, isBlinking };
  });
  const loadedFaceIndexes = useSharedValue<number[]>([]);
  // The avatar stays hidden until it has a face.
  const opacity = useDerivedValue(() =>
    loadedFaceIndexes.get().length > 0 ? frame.get().actor.state.opacity : 0,
  );
  const parts = useMemo(() => {
    const imageLayers = selectImageLayers(layers, maxSvgViews);
    return layers.filter(hasOwnView).map(layer => {
      const bounds = getLayerBounds(layer);
      const isImage = imageLayers.includes(layer);
      const drawing = (
        <>
          {layer.kind === 'static' && (
            <StaticDrawing shapes={layer.shapes} bounds={bounds} isImage={isImage} />
          )}
          {layer.kind === 'hand' && (
            <LiveHand arm={layer.arm} draw={layer.draw} livePose={livePose} scale={scale} />
          )}
        </>
      );
      return { layer, bounds, drawing };
    });
  }, [layers, livePose, scale, maxSvgViews]);
  const face = useMemo(
    () => (
      <LiveFace
        layers={layers}
        variants={faceVariants}
        loadedIndexes={loadedFaceIndexes}
        livePose={livePose}
        scale={scale}
      />
    ),
    [layers, faceVariants, loadedFaceIndexes, livePose, scale],
  );

  return parts.map(({ layer, bounds, drawing }) => (
    <BoneView
      key={layer.name}
      boneName={layer.bone}
      bounds={bounds}
      depth={getLayerDepth(layer, stacking)}
      frame={frame}
      opacity={opacity}
      scale={scale}
    >
      {layer.kind === 'face' ? face : drawing}
    </BoneView>
  ));
}
