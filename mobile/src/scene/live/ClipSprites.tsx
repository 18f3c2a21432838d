import { useDerivedValue } from 'react-native-reanimated';
import { SpriteView } from './SpriteView';
import type { Stage, StagedClip } from './useStage';

interface ClipSpritesProps {
  stage: Stage;
  clip: StagedClip;
}

export function ClipSprites({ stage: { clipFrame, scale }, clip }: ClipSpritesProps) {
  const frames = useDerivedValue(() => clipFrame.get()?.sprites);
  return clip.sprites.map((sprite, index) => (
    <SpriteView key={index} sprite={sprite} index={index} frames={frames} scale={scale} />
  ));
}
