import { transformShapes } from '../shapes/transforms';
import { getScrollVector } from './ambientMotion';
import type { AmbientSprite } from './placeArt';

/** Extends a scrolling sprite with the copy that replaces it at the end of each period. */
export function tileSprite(sprite: AmbientSprite): AmbientSprite {
  const { shapes, bounds, motion } = sprite;
  const { x, y } = getScrollVector(motion, bounds);
  if (x === 0 && y === 0) return sprite;
  return {
    motion,
    shapes: [...shapes, transformShapes({ x: -x, y: -y }, shapes)],
    bounds: {
      x: bounds.x - Math.max(x, 0),
      y: bounds.y - Math.max(y, 0),
      width: bounds.width + Math.abs(x),
      height: bounds.height + Math.abs(y),
    },
  };
}
