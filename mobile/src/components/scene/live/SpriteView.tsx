import type { Sprite } from '@poppet/animation/engine/clips/compiler/compileEffect';
import type { SpriteFrame } from '@poppet/animation/engine/clips/sampler/frame';
import { getSpriteViewPlacement } from '@poppet/animation/engine/clips/sampler/viewPlacement';
import { VECTOR_SPRITE_BOUNDS } from '@poppet/animation/engine/clips/world';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue } from 'react-native-reanimated';
import { DrawingImage } from '../../avatar/DrawingImage';
import { getSpriteLayoutStyle } from './spriteStyles';
import { getPlacementStyle, usePlacementStyle } from './usePlacementStyle';

interface SpriteViewProps {
  sprite: Sprite;
  /** The index of this sprite in `frames`. */
  index: number;
  frames: DerivedValue<SpriteFrame[] | undefined>;
  scale: number;
}

interface StillSpriteProps {
  sprite: Sprite;
  frame: SpriteFrame | undefined;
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
  const placementStyle = usePlacementStyle(() => {
    'worklet';
    return getSpriteViewPlacement(frames.get()?.[index]);
  }, scale);

  return (
    <Animated.View style={[getSpriteLayoutStyle(sprite.size, scale), placementStyle]}>
      <DrawingImage key={source} source={source} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
});

/** A sprite that does not move takes one view, and no animated one. */
export function StillSprite({ sprite, frame, scale }: StillSpriteProps) {
  const source = useSpriteSource(sprite);
  const placement = getSpriteViewPlacement(frame);
  if (placement === null) return null;

  const style = [getSpriteLayoutStyle(sprite.size, scale), getPlacementStyle(placement, scale)];
  return <DrawingImage source={source} style={style} />;
}
