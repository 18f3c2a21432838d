import type { Point } from '../../art/shape';
import { attachBone, GROUND_Y, PIVOTS, type BoneTransform, type Skeleton } from '../../avatar/rig';
import { BONE_ANCHORS, type AnchorName } from '../clips/anchors';
import type { Target } from '../clips/targets';
import type { ByRole } from '../stage';
import type { ActorFrame } from './frame';
import { convertRigToStage } from './positionActor';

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

/** Returns stage coordinates. */
export function locateTarget(target: Target, actors: ByRole<ActorFrame>): TargetLocation {
  'worklet';
  if (target.owner === 'stage') return { x: target.x, y: target.y, degrees: 0 };
  const actor = actors[target.owner];
  const location = locateAnchor(actor.skeleton, target.anchor, target);
  const { x, y } = convertRigToStage(actor, location);
  return { x, y, degrees: location.degrees * Math.sign(actor.scaleX) };
}
