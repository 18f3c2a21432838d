import type { Sprite } from '@poppet/animation/engine/clips/compiler/compileEffect';
import { SPRITE_DEPTHS } from '@poppet/animation/engine/clips/depths';
import type { SpriteFrame } from '@poppet/animation/engine/clips/sampler/frame';
import { isSpriteVisible } from '@poppet/animation/engine/clips/sampler/isSpriteVisible';
import { VECTOR_SPRITE_BOUNDS } from '@poppet/animation/engine/clips/world';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { DrawingImage } from '../../avatar/DrawingImage';
import { getSpriteFrameStyle, getSpriteLayoutStyle } from './spriteStyles';
import { useMirroredState } from './useMirroredState';

interface SpriteViewProps {
  sprite: Sprite;
  /** The index of this sprite in `frames`. */
  index: number;
  frames: DerivedValue<SpriteFrame[] | undefined>;
  scale: number;
}

export const SpriteView = memo(function SpriteView({
  sprite,
  index,
  frames,
  scale,
}: SpriteViewProps) {
  const { art, size, initialLayer } = sprite;
  const source = useMemo(
    () => (Array.isArray(art) ? renderSvgDataUri(art, VECTOR_SPRITE_BOUNDS) : art),
    [art],
  );
  const layer = useDerivedValue(() => frames.get()?.[index]?.layer ?? initialLayer);
  const zIndex = SPRITE_DEPTHS[useMirroredState(layer, initialLayer)];
  const frameStyle = useAnimatedStyle(() => {
    const frame = frames.get()?.[index];
    return frame && isSpriteVisible(frame) ? getSpriteFrameStyle(frame, scale) : { opacity: 0 };
  });

  return (
    <Animated.View style={[getSpriteLayoutStyle(size, scale), { zIndex }, frameStyle]}>
      <DrawingImage key={source} source={source} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
});
