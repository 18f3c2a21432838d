import type { SpriteFrame } from '@poppet/animation/engine/clips/sampler/frame';
import { getBoundsStyle } from '@poppet/animation/engine/rig/layerLayout';
import { formatDegrees } from './formatDegrees';

/** Centers a sprite of `size` rig units on the origin of the world. */
export function getSpriteLayoutStyle(size: number, scale: number) {
  return getBoundsStyle({ x: -size / 2, y: -size / 2, width: size, height: size }, scale);
}

export function getSpriteFrameStyle(frame: Omit<SpriteFrame, 'layer'>, scale: number) {
  'worklet';
  return {
    opacity: frame.opacity,
    transform: [
      { translateX: frame.x * scale },
      { translateY: frame.y * scale },
      { rotate: formatDegrees(frame.degrees) },
      { scaleX: frame.scaleX },
      { scaleY: frame.scaleY },
    ],
  };
}
