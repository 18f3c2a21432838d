import { useDerivedValue } from 'react-native-reanimated';
import { SpriteView } from './SpriteView';
import type { Stage, StagedClip } from './useStage';
import { useValueAfterFrame } from './useValueAfterFrame';

interface ClipSpritesProps {
  stage: Stage;
  clip: StagedClip;
}

export function ClipSprites({ stage: { clipFrame, scale }, clip }: ClipSpritesProps) {
  const frames = useDerivedValue(() => clipFrame.get()?.sprites);
  // The avatars start to move before the images of the sprites mount.
  const sprites = useValueAfterFrame(clip.sprites, []);
  return sprites.map((sprite, index) => (
    <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
  ));
}
