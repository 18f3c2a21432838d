import { getBone } from '../../rig/gussets';
import type { BoneName } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { ActorFrame } from './frame';
import { RADIANS_PER_DEGREE } from './interpolation';
import { convertRigToWorld } from './positionActor';

/** Scales a drawing, rotates it, and then moves its origin to the point in the world. */
export interface BonePlacement extends Point {
  degrees: number;
  scaleX: number;
  scaleY: number;
}

/**
 * Squashing or turning an avatar skews its rotated bones, and React Native on Android drops the
 * skew of a transform. The result has none, and keeps the area and both joints of the bone.
 */
export function positionBone(actor: ActorFrame, boneName: BoneName): BonePlacement {
  'worklet';
  const bone = getBone(actor.skeleton, boneName);
  const radians = bone.degrees * RADIANS_PER_DEGREE;
  const axisX = -Math.sin(radians) * actor.scaleX;
  const axisY = Math.cos(radians) * actor.scaleY;
  const axisLength = Math.hypot(axisX, axisY);
  const { x, y } = convertRigToWorld(actor, bone);
  return {
    x,
    y,
    degrees: Math.atan2(-axisX, axisY) / RADIANS_PER_DEGREE,
    scaleX: (actor.scaleX * actor.scaleY * (bone.widthScale ?? 1)) / axisLength,
    scaleY: axisLength * bone.lengthScale,
  };
}
