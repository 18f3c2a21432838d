import { FINGER_LENGTH, FOOT_DISTANCE } from '../../rig/anchors';
import type { ArmName, HandShape } from '../../rig/pose';
import { BONE_LENGTHS } from '../../rig/proportions';
import type { ActorFrame } from './frame';
import type { ArmValue, LegName } from './motion';
import type { LimbChain } from './solveLimb';

const MIN_ARM_SCALE = 0.65;
const MAX_ARM_SCALE = 1.4;
const ARM_OVERHEAD_DEGREES = 70;

export function getTipLength(handShape: HandShape): number {
  'worklet';
  return handShape === 'point' || handShape === 'pinky' ? FINGER_LENGTH : 0;
}

export function getArmChain(actor: ActorFrame, name: ArmName, arm: ArmValue): LimbChain {
  'worklet';
  const { skeleton, state } = actor;
  const spreadDegrees = state.rig.armSpreadDegrees * (name === 'leadArm' ? -1 : 1);
  return {
    origin: name === 'leadArm' ? skeleton.leadUpperArm : skeleton.rearUpperArm,
    parentDegrees: skeleton.torso.degrees + spreadDegrees,
    upperLength: BONE_LENGTHS.upperArm,
    lowerLength: BONE_LENGTHS.forearm,
    tipLength: getTipLength(arm.handShape),
    minLengthScale: MIN_ARM_SCALE,
    maxLengthScale: arm.goal?.isContact ? MAX_ARM_SCALE : 1,
    overheadDegrees: ARM_OVERHEAD_DEGREES,
  };
}

export function getLegChain({ skeleton }: ActorFrame, name: LegName): LimbChain {
  'worklet';
  return {
    origin: name === 'leadLeg' ? skeleton.leadThigh : skeleton.rearThigh,
    parentDegrees: skeleton.root.degrees,
    upperLength: BONE_LENGTHS.thigh,
    lowerLength: FOOT_DISTANCE,
    tipLength: 0,
    minLengthScale: 1,
    maxLengthScale: 1,
    overheadDegrees: 0,
  };
}
