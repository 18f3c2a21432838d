import { useDerivedValue } from 'react-native-reanimated';
import { SpriteView } from './SpriteView';
import type { SceneRuntime, OrientedClip } from './useSceneRuntime';
import { useValueAfterFrame } from './useValueAfterFrame';

interface ClipSpritesProps {
  runtime: SceneRuntime;
  clip: OrientedClip;
}

export function ClipSprites({ runtime: { clipFrame, scale }, clip }: ClipSpritesProps) {
  const frames = useDerivedValue(() => clipFrame.get()?.sprites);
  // The avatars start to move before the images of the sprites mount.
  const sprites = useValueAfterFrame(clip.sprites, []);
  return sprites.map((sprite, index) => (
    <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
  ));
}
