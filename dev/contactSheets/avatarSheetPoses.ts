import { LEGS } from '@poppet/animation/content/poses/limbs';
import { IDLE_POSE, type Pose } from '@poppet/animation/engine/rig/pose';

const WAVE_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'happy',
  torsoDegrees: -3,
  headDegrees: -6,
  leadArm: { shoulderDegrees: -96, elbowDegrees: -48, handShape: 'open' },
};

/** Bends every joint far enough to expose a gap in the clothing. */
const EXTREME_POSE: Pose = {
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

const KICK_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'shouting',
  torsoDegrees: -18,
  headDegrees: 10,
  leadArm: { shoulderDegrees: -60, elbowDegrees: -70, handShape: 'fist' },
  rearArm: { shoulderDegrees: 85, elbowDegrees: -20, handShape: 'fist' },
  leadLeg: { hipDegrees: -95, kneeDegrees: 4 },
};

const JUMP_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'laughing',
  leadArm: { shoulderDegrees: -135, elbowDegrees: -15, handShape: 'open' },
  rearArm: { shoulderDegrees: 135, elbowDegrees: 15, handShape: 'open' },
  leadLeg: { hipDegrees: -42, kneeDegrees: 10 },
  rearLeg: { hipDegrees: 42, kneeDegrees: 10 },
};

const CROUCH_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'content',
  rootOffsetX: -20,
  rootOffsetY: 24,
  torsoDegrees: 32,
  headDegrees: -8,
  leadArm: { shoulderDegrees: -80, elbowDegrees: -20, handShape: 'open' },
  rearArm: { shoulderDegrees: -70, elbowDegrees: -50, handShape: 'point' },
  leadLeg: { hipDegrees: -75, kneeDegrees: 90 },
  rearLeg: { hipDegrees: -60, kneeDegrees: 95 },
};

const SITTING_POSE: Pose = {
  ...IDLE_POSE,
  rootOffsetX: -30,
  rootOffsetY: 86,
  rearArm: { shoulderDegrees: 42, elbowDegrees: -8, handShape: 'flat' },
  ...LEGS.sitting,
};

const KNEELING_POSE: Pose = {
  ...IDLE_POSE,
  rootOffsetY: 47,
  ...LEGS.oneKnee,
};

export const SHEET_POSES = {
  idle: IDLE_POSE,
  wave: WAVE_POSE,
  extreme: EXTREME_POSE,
  kick: KICK_POSE,
  jump: JUMP_POSE,
  crouch: CROUCH_POSE,
  sit: SITTING_POSE,
  kneel: KNEELING_POSE,
};
