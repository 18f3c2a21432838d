import type { BonePlacement } from './positionBone';

// Each moves a point 100 rig units from the pivot by about 0.1 units, a sixth of a pixel in a chat.
const MIN_DISTANCE = 0.1;
const MIN_DEGREES = 0.06;
const MIN_SCALE_CHANGE = 0.001;

export function hasMovedVisibly(from: BonePlacement, to: BonePlacement): boolean {
  'worklet';
  return (
    Math.hypot(to.x - from.x, to.y - from.y) > MIN_DISTANCE ||
    Math.abs(to.degrees - from.degrees) > MIN_DEGREES ||
    Math.hypot(to.scaleX - from.scaleX, to.scaleY - from.scaleY) > MIN_SCALE_CHANGE
  );
}
