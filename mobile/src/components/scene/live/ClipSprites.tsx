import { useDerivedValue } from 'react-native-reanimated';
import { SpriteView } from './SpriteView';
import type { SceneRuntime, OrientedClip } from './useSceneRuntime';

interface ClipSpritesProps {
  runtime: SceneRuntime;
  clip: OrientedClip;
}

export function ClipSprites({ runtime: { clipFrame, scale }, clip }: ClipSpritesProps) {
  const frames = useDerivedValue(() => clipFrame.get()?.sprites);
  return clip.sprites.map((sprite, index) => (
    <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
  ));
}
