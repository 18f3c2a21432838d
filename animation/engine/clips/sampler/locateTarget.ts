import type { AnchorName } from '../../rig/anchors';
import { getHeadView } from '../../rig/pose';
import { attachBone, GROUND_Y, ROOT_POSITION } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { Target } from '../format/targets';
import type { ByRole } from '../world';
import type { ActorFrame } from './frame';
import { convertRigToWorld } from './positionActor';

interface TargetLocation extends Point {
  degrees: number;
}

function isLimbAnchor(name: AnchorName): boolean {
  'worklet';
  return name === 'knee' || name.endsWith('Hand') || name.endsWith('Foot');
}

/** Returns rig coordinates. `offset` rotates with the head and the torso, but not with a limb. */
export function locateAnchor(
  { skeleton, state }: ActorFrame,
  name: AnchorName,
  offset: Point,
): TargetLocation {
  'worklet';
  if (name === 'ground')
    return { x: ROOT_POSITION.x + offset.x, y: GROUND_Y + offset.y, degrees: 0 };
  if (name === 'hands') {
    const { leadHand, rearHand, torso } = skeleton;
    const x = (leadHand.x + rearHand.x) / 2 + offset.x;
    return { x, y: (leadHand.y + rearHand.y) / 2 + offset.y, degrees: torso.degrees };
  }
  const { bone } = state.rig.anchors.front[name];
  const view = bone === 'head' || bone === 'face' ? getHeadView(state.pose) : state.pose.view;
  const anchor = state.rig.anchors[view][name];
  if (isLimbAnchor(name)) {
    const { x, y, degrees } = attachBone(skeleton[bone], anchor, 0);
    return { x: x + offset.x, y: y + offset.y, degrees };
  }
  return attachBone(skeleton[bone], { x: anchor.x + offset.x, y: anchor.y + offset.y }, 0);
}

/** Returns world coordinates. */
export function locateTarget(target: Target, actors: ByRole<ActorFrame>): TargetLocation {
  'worklet';
  if (target.owner === 'world') return { x: target.x, y: target.y, degrees: 0 };
  const actor = actors[target.owner];
  const location = locateAnchor(actor, target.anchor, target);
  const { x, y } = convertRigToWorld(actor, location);
  return { x, y, degrees: location.degrees * Math.sign(actor.scaleX) };
}
