import type { Sprite } from '@poppet/animation/engine/clips/compiler/compileEffect';
import type { SpriteFrame } from '@poppet/animation/engine/clips/sampler/frame';
import { isSpriteVisible } from '@poppet/animation/engine/clips/sampler/isSpriteVisible';
import { SPRITE_DEPTHS } from '@poppet/animation/engine/clips/spriteDepths';
import { VECTOR_SPRITE_BOUNDS } from '@poppet/animation/engine/clips/world';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { DrawingImage } from '../../avatar/DrawingImage';
import { getSpriteFrameStyle, getSpriteLayoutStyle } from './spriteStyles';

interface SpriteViewProps {
  sprite: Sprite;
  /** The index of this sprite in `frames`. */
  index: number;
  frames: DerivedValue<SpriteFrame[] | undefined>;
  scale: number;
}

function useSpriteSource({ art }: Sprite) {
  return useMemo(
    () => (Array.isArray(art) ? renderSvgDataUri(art, VECTOR_SPRITE_BOUNDS) : art),
    [art],
  );
}

export const SpriteView = memo(function SpriteView({
  sprite,
  index,
  frames,
  scale,
}: SpriteViewProps) {
  const source = useSpriteSource(sprite);
  const frameStyle = useAnimatedStyle(() => {
    const frame = frames.get()?.[index];
    if (!frame || !isSpriteVisible(frame)) return { opacity: 0 };
    return { ...getSpriteFrameStyle(frame, scale), zIndex: SPRITE_DEPTHS[frame.layer] };
  });

  return (
    <Animated.View style={[getSpriteLayoutStyle(sprite.size, scale), frameStyle]}>
      <DrawingImage key={source} source={source} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
});

/** A sprite that does not move takes one view, and no animated one. */
export function StillSprite({
  sprite,
  frame,
  scale,
}: {
  sprite: Sprite;
  frame: SpriteFrame | undefined;
  scale: number;
}) {
  const source = useSpriteSource(sprite);
  if (!frame || !isSpriteVisible(frame)) return null;

  const style = {
    ...getSpriteLayoutStyle(sprite.size, scale),
    ...getSpriteFrameStyle(frame, scale),
    zIndex: SPRITE_DEPTHS[frame.layer],
  };
  return <DrawingImage source={source} style={style} />;
}
