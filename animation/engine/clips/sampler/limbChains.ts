import type { ArmName, HandShape } from '../../rig/pose';
import { PIVOTS, type Skeleton } from '../../rig/rig';
import { BONE_ANCHORS, FINGER_LENGTH } from '../format/anchors';
import type { ArmValue, LegName } from './motion';
import type { LimbChain } from './solveLimb';

const MIN_ARM_SCALE = 0.65;
const MAX_ARM_SCALE = 1.4;
const ARM_OVERHEAD_DEGREES = 70;

export function getTipLength(handShape: HandShape): number {
  'worklet';
  return handShape === 'point' ? FINGER_LENGTH : 0;
}

export function getArmChain(skeleton: Skeleton, name: ArmName, arm: ArmValue): LimbChain {
  'worklet';
  return {
    origin: name === 'leadArm' ? skeleton.leadUpperArm : skeleton.rearUpperArm,
    parentDegrees: skeleton.torso.degrees,
    upperLength: PIVOTS.forearm.y,
    lowerLength: PIVOTS.hand.y,
    tipLength: getTipLength(arm.handShape),
    minLengthScale: MIN_ARM_SCALE,
    maxLengthScale: arm.goal?.isContact ? MAX_ARM_SCALE : 1,
    overheadDegrees: ARM_OVERHEAD_DEGREES,
  };
}

export function getLegChain(skeleton: Skeleton, name: LegName): LimbChain {
  'worklet';
  return {
    origin: name === 'leadLeg' ? skeleton.leadThigh : skeleton.rearThigh,
    parentDegrees: skeleton.root.degrees,
    upperLength: PIVOTS.shin.y,
    lowerLength: BONE_ANCHORS.leadFoot.y,
    tipLength: 0,
    minLengthScale: 1,
    maxLengthScale: 1,
    overheadDegrees: 0,
  };
}
