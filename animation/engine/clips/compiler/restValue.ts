import { IDLE_POSE, type ArmPose, type LegPose } from '../../rig/pose';
import type { ActorValue, ArmValue, LimbValue } from '../sampler/motion';

function convertArm({ shoulderDegrees, elbowDegrees, handShape }: ArmPose): ArmValue {
  return {
    upperDegrees: shoulderDegrees,
    lowerDegrees: elbowDegrees,
    goal: null,
    wristDegrees: 0,
    handShape,
    layer: 'natural',
  };
}

function convertLeg({ hipDegrees, kneeDegrees }: LegPose): LimbValue {
  return { upperDegrees: hipDegrees, lowerDegrees: kneeDegrees, goal: null };
}

export const REST_VALUE: ActorValue = {
  expression: IDLE_POSE.expression,
  lookAt: 'natural',
  view: IDLE_POSE.view,
  facing: 'partner',
  travel: 'step',
  advance: 0,
  lift: 0,
  squash: 0,
  scale: 1,
  opacity: 1,
  rootDegrees: IDLE_POSE.rootDegrees,
  torsoDegrees: IDLE_POSE.torsoDegrees,
  headDegrees: IDLE_POSE.headDegrees,
  headTurn: IDLE_POSE.headTurn,
  faceOffsetY: IDLE_POSE.faceOffsetY,
  leadArm: convertArm(IDLE_POSE.leadArm),
  rearArm: convertArm(IDLE_POSE.rearArm),
  leadLeg: convertLeg(IDLE_POSE.leadLeg),
  rearLeg: convertLeg(IDLE_POSE.rearLeg),
};
