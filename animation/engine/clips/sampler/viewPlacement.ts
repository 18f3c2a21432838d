import { getLayerDepth } from '../../rig/layerDepths';
import type { BoneName } from '../../rig/rig';
import { SPRITE_DEPTHS } from '../spriteDepths';
import type { SpriteFrame } from './frame';
import { isSpriteVisible } from './isSpriteVisible';
import { positionBone, type BonePlacement } from './positionBone';
import type { LiveActorFrame } from './sampleLiveActor';

/** The animated properties of one view in the world. */
export interface ViewPlacement extends BonePlacement {
  opacity: number;
  depth: number;
}

// Each moves a point 100 rig units from the pivot by about 0.1 units, a sixth of a pixel in a chat.
const MIN_DISTANCE = 0.1;
const MIN_DEGREES = 0.06;
const MIN_SCALE_CHANGE = 0.001;

/** Returns null for a bone that is hidden, such as a closed gusset. */
export function getBoneViewPlacement(
  { actor, isInFront }: LiveActorFrame,
  boneName: BoneName,
): ViewPlacement | null {
  'worklet';
  const { x, y, degrees, scaleX, scaleY } = positionBone(actor, boneName);
  const { opacity, pose } = actor.state;
  const depth = getLayerDepth(boneName, pose, isInFront);
  const placement = { x, y, degrees, scaleX, scaleY, opacity, depth };
  return isSpriteVisible(placement) ? placement : null;
}

/** Returns null for a sprite that is hidden. */
export function getSpriteViewPlacement(frame: SpriteFrame | undefined): ViewPlacement | null {
  'worklet';
  if (!frame || !isSpriteVisible(frame)) return null;
  const { x, y, degrees, scaleX, scaleY, opacity, layer } = frame;
  return { x, y, degrees, scaleX, scaleY, opacity, depth: SPRITE_DEPTHS[layer] };
}

export function hasChangedVisibly(from: ViewPlacement, to: ViewPlacement): boolean {
  'worklet';
  return (
    Math.hypot(to.x - from.x, to.y - from.y) > MIN_DISTANCE ||
    Math.abs(to.degrees - from.degrees) > MIN_DEGREES ||
    Math.hypot(to.scaleX - from.scaleX, to.scaleY - from.scaleY) > MIN_SCALE_CHANGE ||
    to.opacity !== from.opacity ||
    to.depth !== from.depth
  );
}
