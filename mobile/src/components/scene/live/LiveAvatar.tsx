import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import { groupLayersByBone } from '@poppet/animation/engine/rig/layerLayout';
import { selectImageLayers } from '@poppet/animation/engine/rig/selectImageLayers';
import { memo } from 'react';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { LiveBone } from './LiveBone';

interface LiveAvatarProps {
  layers: AvatarLayer[];
  frame: DerivedValue<LiveActorFrame>;
  scale: number;
  maxSvgViews: number;
}

export const LiveAvatar = memo(function LiveAvatar({
  layers,
  frame,
  scale,
  maxSvgViews,
}: LiveAvatarProps) {
  const hasFace = useSharedValue(false);
  const imageLayers = selectImageLayers(layers, maxSvgViews);

  return groupLayersByBone(layers).map(group => (
    <LiveBone
      key={group.bone}
      group={group}
      imageLayers={imageLayers}
      hasFace={hasFace}
      frame={frame}
      scale={scale}
    />
  ));
});
