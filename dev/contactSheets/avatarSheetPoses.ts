import { IDLE_POSE, type Pose } from '@poppet/mobile/src/avatar/pose';

export const WAVE_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'happy',
  torsoDegrees: -3,
  headDegrees: -6,
  leadArm: { shoulderDegrees: -96, elbowDegrees: -48, handShape: 'open' },
};

/** Bends every joint far enough to expose a gap in the clothing. */
export const EXTREME_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'determined',
  rootDegrees: -14,
  torsoDegrees: 22,
  headDegrees: -22,
  leadArm: { shoulderDegrees: -120, elbowDegrees: -30, handShape: 'peace' },
  rearArm: { shoulderDegrees: 70, elbowDegrees: -120, handShape: 'fist' },
  leadLeg: { hipDegrees: -80, kneeDegrees: 10 },
  rearLeg: { hipDegrees: 34, kneeDegrees: 100 },
};
