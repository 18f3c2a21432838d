import { FOOT_DISTANCE } from '../../rig/anchors';
import type { ArmName } from '../../rig/pose';
import { attachBone } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { Target } from '../format/targets';
import type { ActorFrame } from '../sampler/frame';
import { getTipLength } from '../sampler/limbChains';
import { locateTarget } from '../sampler/locateTarget';
import type { LegName, Motion } from '../sampler/motion';
import { convertRigToWorld } from '../sampler/positionActor';
import { LIMB_NAMES } from '../sampler/reachGoals';
import { sampleActors } from '../sampler/sampleActors';
import { seekTrack } from '../sampler/seekTrack';
import type { Role } from '../world';

export const MAX_CONTACT_DISTANCE = 12;
const END_BONES = {
  leadArm: 'leadHand',
  rearArm: 'rearHand',
  leadLeg: 'leadShin',
  rearLeg: 'rearShin',
} as const;

export function describeTarget(target: Target): string {
  return target.owner === 'world' ? 'its world point' : `${target.owner} ${target.anchor}`;
}

function locateLimbTip(actor: ActorFrame, limb: ArmName | LegName): Point {
  const isArm = limb === 'leadArm' || limb === 'rearArm';
  const y = isArm ? getTipLength(actor.state.pose[limb].handShape) : FOOT_DISTANCE;
  return convertRigToWorld(actor, attachBone(actor.skeleton[END_BONES[limb]], { x: 0, y }, 0));
}

function findMissesAt(motion: Motion, role: Role, timeMs: number): string[] {
  const actors = sampleActors(motion.actors, timeMs);
  const value = seekTrack(motion.actors[role], timeMs).nearest;
  return LIMB_NAMES.flatMap(limb => {
    const { goal } = value[limb];
    if (!goal?.isContact) return [];
    const tip = locateLimbTip(actors[role], limb);
    const target = locateTarget(goal.target, actors);
    const distance = Math.hypot(target.x - tip.x, target.y - tip.y);
    if (distance <= MAX_CONTACT_DISTANCE) return [];

    const advance = Math.round((target.x - tip.x) * (role === 'sender' ? 1 : -1));
    const lift = Math.round(tip.y - target.y);
    return `${role} ${limb} misses ${describeTarget(goal.target)} by ${Math.round(distance)} at ${timeMs} ms: add ${advance} to advance and ${lift} to lift`;
  });
}

/** Checks each `reach` where its keyframe is reached and where the next move starts. */
export function findMissedContacts(motion: Motion): string[] {
  return (['sender', 'receiver'] as const).flatMap(role => {
    const times = motion.actors[role].segments.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    return [...new Set(times)].flatMap(timeMs => findMissesAt(motion, role, timeMs));
  });
}
