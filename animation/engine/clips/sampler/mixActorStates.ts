import type { ArmPose, LegPose, Pose } from '../../rig/pose';
import type { ActorState } from './frame';
import { mixNumbers } from './interpolation';
import { getTurnWidth } from './sampleBody';

function mixArms(from: ArmPose, to: ArmPose, weight: number): ArmPose {
  'worklet';
  return {
    ...(weight < 0.5 ? from : to),
    shoulderDegrees: mixNumbers(from.shoulderDegrees, to.shoulderDegrees, weight),
    elbowDegrees: mixNumbers(from.elbowDegrees, to.elbowDegrees, weight),
    wristDegrees: mixNumbers(from.wristDegrees ?? 0, to.wristDegrees ?? 0, weight),
    lengthScale: mixNumbers(from.lengthScale ?? 1, to.lengthScale ?? 1, weight),
  };
}

function mixLegs(from: LegPose, to: LegPose, weight: number): LegPose {
  'worklet';
  return {
    hipDegrees: mixNumbers(from.hipDegrees, to.hipDegrees, weight),
    kneeDegrees: mixNumbers(from.kneeDegrees, to.kneeDegrees, weight),
  };
}

function mixPoses(from: Pose, to: Pose, weight: number): Pose {
  'worklet';
  return {
    ...(weight < 0.5 ? from : to),
    rootOffsetX: mixNumbers(from.rootOffsetX, to.rootOffsetX, weight),
    rootOffsetY: mixNumbers(from.rootOffsetY, to.rootOffsetY, weight),
    rootDegrees: mixNumbers(from.rootDegrees, to.rootDegrees, weight),
    torsoDegrees: mixNumbers(from.torsoDegrees, to.torsoDegrees, weight),
    headDegrees: mixNumbers(from.headDegrees, to.headDegrees, weight),
    headTurn: mixNumbers(from.headTurn, to.headTurn, weight),
    faceOffsetY: mixNumbers(from.faceOffsetY, to.faceOffsetY, weight),
    hairDegrees: mixNumbers(from.hairDegrees, to.hairDegrees, weight),
    skirtDegrees: mixNumbers(from.skirtDegrees, to.skirtDegrees, weight),
    earDegrees: mixNumbers(from.earDegrees, to.earDegrees, weight),
    leadArm: mixArms(from.leadArm, to.leadArm, weight),
    rearArm: mixArms(from.rearArm, to.rearArm, weight),
    leadLeg: mixLegs(from.leadLeg, to.leadLeg, weight),
    rearLeg: mixLegs(from.rearLeg, to.rearLeg, weight),
  };
}

export function mixActorStates(from: ActorState, to: ActorState, weight: number): ActorState {
  'worklet';
  return {
    ...(weight < 0.5 ? from : to),
    rig: to.rig,
    pose: mixPoses(from.pose, to.pose, weight),
    advance: mixNumbers(from.advance, to.advance, weight),
    turn: getTurnWidth(mixNumbers(from.turn, to.turn, weight)),
    squash: mixNumbers(from.squash, to.squash, weight),
    scale: mixNumbers(from.scale, to.scale, weight),
    opacity: mixNumbers(from.opacity, to.opacity, weight),
  };
}
