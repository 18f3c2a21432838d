import type { Pose } from '../../rig/pose';
import { attachBone, computeSkeleton, GROUND_Y, type Rig } from '../../rig/rig';
import { clampNumber } from './interpolation';

/** The circles on which the body can rest. */
const SUPPORTS = [
  { bone: 'leadShin', x: 0, y: 48, radius: 14 },
  { bone: 'rearShin', x: 0, y: 48, radius: 14 },
  { bone: 'leadShin', x: 14, y: 50, radius: 8 },
  { bone: 'rearShin', x: 14, y: 50, radius: 8 },
  { bone: 'leadShin', x: 0, y: 0, radius: 13 },
  { bone: 'rearShin', x: 0, y: 0, radius: 13 },
  { bone: 'root', x: 0, y: -12, radius: 31 },
  { bone: 'head', x: 0, y: -50, radius: 56 },
] as const;

/** From this height on, the limbs no longer change the height of the hips. */
const AIRBORNE_LIFT = 40;

/** Returns the `rootOffsetY` that rests `pose` on the ground, or raises it by `lift`. */
export function getRootOffsetY(pose: Pose, rig: Rig, lift: number): number {
  'worklet';
  const skeleton = computeSkeleton(pose, rig);
  let lowestY = -Infinity;
  for (const support of SUPPORTS) {
    lowestY = Math.max(lowestY, attachBone(skeleton[support.bone], support, 0).y + support.radius);
  }
  const groundedOffset = pose.rootOffsetY + GROUND_Y - lowestY;
  const groundWeight = 1 - clampNumber(lift / AIRBORNE_LIFT, 0, 1);
  return Math.min(groundedOffset, groundedOffset * groundWeight - lift);
}
