import { attachBone, GROUND_Y, PIVOTS, type BoneTransform, type Skeleton } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import { BONE_ANCHORS, type AnchorName } from '../format/anchors';
import type { Target } from '../format/targets';
import type { ByRole } from '../world';
import type { ActorFrame } from './frame';
import { convertRigToWorld } from './positionActor';

interface TargetLocation extends Point {
  degrees: number;
}

function isLimbAnchor(name: AnchorName): boolean {
  'worklet';
  return name === 'hands' || name === 'knee' || name.endsWith('Hand') || name.endsWith('Foot');
}

function locateLimbAnchor(skeleton: Skeleton, name: Exclude<AnchorName, 'ground'>): BoneTransform {
  'worklet';
  if (name !== 'hands') return attachBone(skeleton[BONE_ANCHORS[name].bone], BONE_ANCHORS[name], 0);
  const { leadHand, rearHand, torso } = skeleton;
  return { ...torso, x: (leadHand.x + rearHand.x) / 2, y: (leadHand.y + rearHand.y) / 2 };
}

/** Returns rig coordinates. `offset` rotates with the head and the torso, but not with a limb. */
export function locateAnchor(skeleton: Skeleton, name: AnchorName, offset: Point): TargetLocation {
  'worklet';
  if (name === 'ground') return { x: PIVOTS.root.x + offset.x, y: GROUND_Y + offset.y, degrees: 0 };
  if (name === 'hands' || isLimbAnchor(name)) {
    const { x, y, degrees } = locateLimbAnchor(skeleton, name);
    return { x: x + offset.x, y: y + offset.y, degrees };
  }
  const anchor = BONE_ANCHORS[name];
  return attachBone(skeleton[anchor.bone], { x: anchor.x + offset.x, y: anchor.y + offset.y }, 0);
}

/** Returns world coordinates. */
export function locateTarget(target: Target, actors: ByRole<ActorFrame>): TargetLocation {
  'worklet';
  if (target.owner === 'world') return { x: target.x, y: target.y, degrees: 0 };
  const actor = actors[target.owner];
  const location = locateAnchor(actor.skeleton, target.anchor, target);
  const { x, y } = convertRigToWorld(actor, location);
  return { x, y, degrees: location.degrees * Math.sign(actor.scaleX) };
}
