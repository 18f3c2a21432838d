import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { AvatarLayer } from '../../avatar/avatarLayers';
import type { FaceVariant } from '../../avatar/live/faceCells';
import { getLayerBounds } from '../../avatar/live/layerBounds';
import { LiveFace } from '../../avatar/live/LiveFace';
import { LiveHand } from '../../avatar/live/LiveHand';
import type { LivePose } from '../../avatar/live/livePose';
import { StaticDrawing } from '../../avatar/live/StaticDrawing';
import { getLayerDepth } from '../depths';
import type { PerformerFrame } from '../sampler/samplePerformer';
import { BoneView } from './BoneView';
import { useStacking } from './useStacking';

interface LiveAvatarProps {
  layers: AvatarLayer[];
  faceVariants: FaceVariant[];
  frame: DerivedValue<PerformerFrame>;
  scale: number;
}

/** The face draws the blink layer too. */
function hasOwnView(layer: AvatarLayer): boolean {
  return layer.kind === 'static' ? layer.shapes.length > 0 : layer.kind !== 'blink';
}

function createPart(layer: AvatarLayer, livePose: DerivedValue<LivePose>, scale: number) {
  const bounds = getLayerBounds(layer);
  const drawing = (
    <>
      {layer.kind === 'static' && <StaticDrawing shapes={layer.shapes} bounds={bounds} />}
      {layer.kind === 'hand' && (
        <LiveHand arm={layer.arm} draw={layer.draw} livePose={livePose} scale={scale} />
      )}
    </>
  );
  return { layer, bounds, drawing };
}

export function LiveAvatar({ layers, faceVariants, frame, scale }: LiveAvatarProps) {
  const stacking = useStacking(frame);
  const livePose = useDerivedValue(() => {
    const { actor, isBlinking } = frame.get();
    return { pose: actor.state.pose, isBlinking };
  });
  const parts = useMemo(
    () => layers.filter(hasOwnView).map(layer => createPart(layer, livePose, scale)),
    [layers, livePose, scale],
  );
  const face = useMemo(
    () => <LiveFace layers={layers} variants={faceVariants} livePose={livePose} scale={scale} />,
    [layers, faceVariants, livePose, scale],
  );

  return parts.map(({ layer, bounds, drawing }) => (
    <BoneView
      key={layer.name}
      boneName={layer.bone}
      bounds={bounds}
      depth={getLayerDepth(layer, stacking)}
      frame={frame}
      scale={scale}
    >
      {layer.kind === 'face' ? face : drawing}
    </BoneView>
  ));
}
