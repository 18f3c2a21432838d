import { useDeferredValue } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { SpriteView } from './SpriteView';
import type { Stage, StagedClip } from './useStage';

interface ClipSpritesProps {
  stage: Stage;
  clip: StagedClip;
}

export function ClipSprites({ stage: { clipFrame, scale }, clip }: ClipSpritesProps) {
  const frames = useDerivedValue(() => clipFrame.get()?.sprites);
  // The avatars start to move before the images of the sprites mount.
  const sprites = useDeferredValue(clip.sprites, []);
  return sprites.map((sprite, index) => (
    <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
  ));
}
