import type { SpriteFrame } from './frame';

/** Android ignores a transform whose determinant is near zero, and draws the view at full size. */
const MIN_VISIBLE_AREA = 0.001;

export function isSpriteVisible({ opacity, scaleX, scaleY }: Omit<SpriteFrame, 'layer'>): boolean {
  'worklet';
  return opacity > 0 && Math.abs(scaleX * scaleY) > MIN_VISIBLE_AREA;
}
