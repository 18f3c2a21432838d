export const EXPRESSIONS = [
  'neutral',
  'happy',
  'laughing',
  'content',
  'surprised',
  'sad',
  'angry',
  'hurt',
  'loving',
  'crying',
  'scared',
  'sleepy',
  'asleep',
  'bored',
  'confused',
  'smug',
  'shy',
  'winking',
  'kissing',
  'teasing',
  'shouting',
  'talking',
  'chewing',
  'dizzy',
  'sick',
  'starstruck',
  'determined',
  'pleading',
] as const;
export type Expression = (typeof EXPRESSIONS)[number];

export const HAND_SHAPES = ['fist', 'open', 'point', 'thumbUp', 'peace'] as const;
export type HandShape = (typeof HAND_SHAPES)[number];

export interface ArmPose {
  shoulderDegrees: number;
  elbowDegrees: number;
  wristDegrees?: number;
  /** Stretches the arm above 1 and foreshortens it below 1. */
  lengthScale?: number;
  handShape: HandShape;
}

export interface LegPose {
  hipDegrees: number;
  kneeDegrees: number;
}

/**
 * The avatar faces right, so its lead limbs are on the right. Angles are clockwise and relative to
 * the parent bone, and a limb at 0 degrees points down. Offsets are in rig units.
 */
export interface Pose {
  expression: Expression;
  rootOffsetX: number;
  rootOffsetY: number;
  rootDegrees: number;
  torsoDegrees: number;
  headDegrees: number;
  faceOffsetX: number;
  faceOffsetY: number;
  leadArm: ArmPose;
  rearArm: ArmPose;
  leadLeg: LegPose;
  rearLeg: LegPose;
}

export const IDLE_POSE: Pose = {
  expression: 'neutral',
  rootOffsetX: 0,
  rootOffsetY: 0,
  rootDegrees: 0,
  torsoDegrees: 0,
  headDegrees: 0,
  faceOffsetX: 7,
  faceOffsetY: 0,
  leadArm: { shoulderDegrees: -27, elbowDegrees: 15, handShape: 'fist' },
  rearArm: { shoulderDegrees: 27, elbowDegrees: -15, handShape: 'fist' },
  leadLeg: { hipDegrees: -3, kneeDegrees: 2 },
  rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
};

export type ArmName = 'leadArm' | 'rearArm';
