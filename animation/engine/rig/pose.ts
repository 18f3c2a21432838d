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

export const HAND_SHAPES = [
  'relaxed',
  'fist',
  'open',
  'flat',
  'grip',
  'curled',
  'point',
  'thumbUp',
  'peace',
  'pinky',
] as const;
export type HandShape = (typeof HAND_SHAPES)[number];

/** The three-quarter view is turned the way that the avatar faces. */
export type BodyView = 'threeQuarter' | 'front';

export const HEAD_VIEWS = ['threeQuarter', 'front', 'overShoulder'] as const;
export type HeadView = (typeof HEAD_VIEWS)[number];

/** The `headTurn` at which each view is drawn. */
export const HEAD_TURNS: Record<HeadView, number> = { threeQuarter: 1, front: 0, overShoulder: -1 };

/** `natural` is the expression's own gaze, or else the direction of the head. */
export const GAZES = [
  'natural',
  'viewer',
  'ahead',
  'aheadUp',
  'up',
  'backUp',
  'back',
  'backDown',
  'down',
  'aheadDown',
] as const;
export type Gaze = (typeof GAZES)[number];

/**
 * `natural` stays with the arm's own body. `behind` and `front` are relative to both bodies.
 * `wrap` passes behind both bodies, and its hand comes around to the front.
 */
export type ArmLayer = 'behind' | 'wrap' | 'natural' | 'front';

export interface ArmPose {
  shoulderDegrees: number;
  elbowDegrees: number;
  wristDegrees?: number;
  /** Stretches the arm above 1 and foreshortens it below 1. */
  lengthScale?: number;
  handShape: HandShape;
  layer?: ArmLayer;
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
  gaze: Gaze;
  view: BodyView;
  rootOffsetX: number;
  rootOffsetY: number;
  rootDegrees: number;
  torsoDegrees: number;
  headDegrees: number;
  /** Selects the nearest of HEAD_TURNS, and the remainder slides the face. */
  headTurn: number;
  faceOffsetY: number;
  /** The secondary motion of hanging hair, a skirt and costume ears. */
  hairDegrees: number;
  skirtDegrees: number;
  earDegrees: number;
  leadArm: ArmPose;
  rearArm: ArmPose;
  leadLeg: LegPose;
  rearLeg: LegPose;
}

export const IDLE_POSE: Pose = {
  expression: 'neutral',
  gaze: 'natural',
  view: 'threeQuarter',
  rootOffsetX: 0,
  rootOffsetY: 0,
  rootDegrees: 0,
  torsoDegrees: 0,
  headDegrees: 0,
  headTurn: 1,
  faceOffsetY: 0,
  hairDegrees: 0,
  skirtDegrees: 0,
  earDegrees: 0,
  leadArm: { shoulderDegrees: -12, elbowDegrees: 2, handShape: 'relaxed' },
  rearArm: { shoulderDegrees: 16, elbowDegrees: -14, handShape: 'relaxed' },
  leadLeg: { hipDegrees: -3, kneeDegrees: 2 },
  rearLeg: { hipDegrees: 4, kneeDegrees: -3 },
};

/** Faces the viewer. */
export const FRONT_POSE: Pose = {
  ...IDLE_POSE,
  view: 'front',
  headTurn: 0,
  leadArm: { shoulderDegrees: -16, elbowDegrees: 8, handShape: 'relaxed' },
  rearArm: { shoulderDegrees: 16, elbowDegrees: -8, handShape: 'relaxed' },
};

export type ArmName = 'leadArm' | 'rearArm';

export function getHeadView({ headTurn }: Pose): HeadView {
  'worklet';
  if (Math.abs(headTurn) < 0.5) return 'front';
  return headTurn > 0 ? 'threeQuarter' : 'overShoulder';
}
