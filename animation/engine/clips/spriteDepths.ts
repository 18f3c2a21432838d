import { DEPTHS } from '../rig/layerDepths';
import type { SpriteLayer } from './format/clip';

export const SPRITE_DEPTHS: Record<SpriteLayer, number> = {
  behind: DEPTHS.spriteBehind,
  between: DEPTHS.spriteBetween,
  embraced: DEPTHS.spriteEmbraced,
  held: DEPTHS.spriteHeld,
  front: DEPTHS.spriteFront,
};
