import type { ArmPose, Pose } from './pose';
import type { BoneName } from './rig';

/** Layers of equal depth keep the order in which they are listed. */
export const DEPTHS = {
  shadow: 0,
  spriteBehind: 1,
  hairBack: 2,
  armBehind: 3,
  backFarArm: 4,
  backBody: 5,
  spriteBetween: 6,
  frontFarArm: 7,
  frontBody: 8,
  spriteEmbraced: 9,
  backBodyArm: 10,
  frontBodyArm: 11,
  spriteHeld: 12,
  frontHand: 13,
  spriteFront: 14,
};

function getArmDepth(bone: BoneName, arm: ArmPose, isFar: boolean, isInFront: boolean): number {
  'worklet';
  const { layer = 'natural', handShape } = arm;
  const isHand = bone.endsWith('Hand');
  if (layer === 'behind') return DEPTHS.armBehind;
  if (isHand && (layer !== 'natural' || handShape === 'grip')) return DEPTHS.frontHand;
  if (layer === 'wrap') return DEPTHS.armBehind;
  // The far shoulder stays behind its own torso, wherever the forearm goes.
  if (isFar && (layer === 'natural' || bone === 'leadUpperArm')) {
    return isInFront ? DEPTHS.frontFarArm : DEPTHS.backFarArm;
  }
  if (layer === 'front') return isInFront ? DEPTHS.frontBodyArm : DEPTHS.backBodyArm;
  return isInFront ? DEPTHS.frontBody : DEPTHS.backBody;
}

/** `isInFront` tells whether this avatar's body is in front of its partner's. */
export function getLayerDepth(bone: BoneName, pose: Pose, isInFront: boolean): number {
  'worklet';
  switch (bone) {
    case 'hair':
    case 'headBack':
      // Long hair stays behind both avatars, so that it never hides the partner's face.
      return DEPTHS.hairBack;
    case 'leadUpperArm':
    case 'leadForearm':
    case 'leadHand':
      return getArmDepth(bone, pose.leadArm, pose.view === 'threeQuarter', isInFront);
    case 'rearUpperArm':
    case 'rearForearm':
    case 'rearHand':
      return getArmDepth(bone, pose.rearArm, false, isInFront);
    default:
      return isInFront ? DEPTHS.frontBody : DEPTHS.backBody;
  }
}
