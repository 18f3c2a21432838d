import { DEFAULT_RIG } from '../../rig/getRig';
import { FRONT_POSE, type ArmLayer, type ArmName } from '../../rig/pose';
import type { ArmSpec, Bend, LegSpec } from '../format/actorKeyframe';
import type { RelativeTarget, Target } from '../format/targets';
import { locateAnchor } from '../sampler/locateTarget';
import type { ArmValue, LimbGoal, LimbValue } from '../sampler/motion';
import { positionActor } from '../sampler/positionActor';
import type { Role } from '../world';

const FRONT_ACTOR = positionActor(
  { rig: DEFAULT_RIG, pose: FRONT_POSE, advance: 0, turn: 1, squash: 0, scale: 1, opacity: 1 },
  1,
);
const PARTNER_ROLES = { sender: 'receiver', receiver: 'sender' } as const;

/** A target within this horizontal distance of the shoulder turns the elbow away from the body. */
const SHOULDER_MARGIN = 14;

export function resolveTarget(target: RelativeTarget, role: Role): Target {
  if (target.owner === 'world') return target;
  if (target.owner === 'self') return { ...target, owner: role };
  return { ...target, owner: target.owner === 'partner' ? PARTNER_ROLES[role] : target.owner };
}

function chooseBend(target: Target, role: Role, name: ArmName): Bend {
  if (target.owner !== role || target.anchor.endsWith('Hand')) return 'forward';
  const { x, y } = locateAnchor(FRONT_ACTOR, target.anchor, target);
  const { leadUpperArm, rearUpperArm } = FRONT_ACTOR.skeleton;
  if (name === 'leadArm') return x < leadUpperArm.x + SHOULDER_MARGIN ? 'backward' : 'forward';
  const isAboveShoulder = y < rearUpperArm.y && x < rearUpperArm.x - SHOULDER_MARGIN;
  return isAboveShoulder ? 'backward' : 'forward';
}

function createArmGoal(spec: ArmSpec, role: Role, name: ArmName): LimbGoal | null {
  const relativeTarget = spec.reach ?? spec.aim;
  if (relativeTarget === undefined) return null;
  const target = resolveTarget(relativeTarget, role);
  const bend = spec.bend ?? chooseBend(target, role, name);
  return { target, bend, isContact: spec.reach !== undefined };
}

export function applyArmSpec(arm: ArmValue, spec: ArmSpec, role: Role, name: ArmName): ArmValue {
  const newGoal = createArmGoal(spec, role, name);
  const isMoved = newGoal !== null || (spec.shoulderDegrees ?? spec.elbowDegrees) !== undefined;
  const defaultLayer: ArmLayer = newGoal?.isContact ? 'front' : 'natural';
  const keepsLayer = !isMoved || (arm.goal === null && newGoal === null);
  return {
    upperDegrees: spec.shoulderDegrees ?? arm.upperDegrees,
    lowerDegrees: spec.elbowDegrees ?? arm.lowerDegrees,
    goal: isMoved ? newGoal : arm.goal,
    wristDegrees: spec.wristDegrees ?? arm.wristDegrees,
    handShape: spec.handShape ?? arm.handShape,
    layer: spec.layer ?? (keepsLayer ? arm.layer : defaultLayer),
  };
}

export function applyLegSpec(leg: LimbValue, spec: LegSpec, role: Role): LimbValue {
  if (spec.reach !== undefined) {
    const target = resolveTarget(spec.reach, role);
    return { ...leg, goal: { target, bend: 'backward', isContact: true } };
  }
  return {
    upperDegrees: spec.hipDegrees ?? leg.upperDegrees,
    lowerDegrees: spec.kneeDegrees ?? leg.lowerDegrees,
    goal: (spec.hipDegrees ?? spec.kneeDegrees) === undefined ? leg.goal : null,
  };
}
