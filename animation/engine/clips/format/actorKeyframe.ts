import type { ArmLayer, BodyView, Expression, HandShape } from '../../rig/pose';
import type { RelativeTarget } from './targets';
import type { Timing } from './timing';

/** The direction in which the lower bone of a limb swings when the joint bends. */
export type Bend = 'forward' | 'backward';

/** Angles, `reach` and `aim` replace one another. */
export interface ArmSpec {
  shoulderDegrees?: number;
  elbowDegrees?: number;
  /** Keeps the hand on the target, and declares a contact. */
  reach?: RelativeTarget;
  /** Extends the arm toward the target without a contact. */
  aim?: RelativeTarget;
  bend?: Bend;
  wristDegrees?: number;
  handShape?: HandShape;
  layer?: ArmLayer;
}

export interface LegSpec {
  hipDegrees?: number;
  kneeDegrees?: number;
  /** Keeps the foot on the target, and declares a contact. */
  reach?: RelativeTarget;
}

/** `natural` follows the head and the expression. `prop` is the `name` of a prop. */
export type LookTarget = 'natural' | 'partner' | 'viewer' | RelativeTarget | { prop: string };

/** Angles follow `Pose`: the avatar faces right, and positive is clockwise. */
export interface PoseSpec {
  expression?: Expression;
  /** The eyes follow this target. The head does not. */
  lookAt?: LookTarget;
  /** Turns the body, and the head too unless `headTurn` is set. */
  view?: BodyView;
  /** 1 turns the head the way that the avatar faces, 0 to the viewer and -1 over the shoulder. */
  headTurn?: number;
  /** The height above the ground. At 0 the lowest part of the body rests on the ground. */
  lift?: number;
  /** The fraction of height that the body loses. A negative value stretches it. */
  squash?: number;
  rootDegrees?: number;
  torsoDegrees?: number;
  headDegrees?: number;
  /** Slides the face down, for a nod. */
  faceOffsetY?: number;
  leadArm?: ArmSpec;
  rearArm?: ArmSpec;
  leadLeg?: LegSpec;
  rearLeg?: LegSpec;
}

/** A keyframe takes every value that it omits from the previous keyframe. */
export interface ActorKeyframe extends PoseSpec, Timing {
  /** Resets every `PoseSpec` value but `expression` and `lookAt` to rest, and then applies this pose. */
  pose?: PoseSpec;
  /** The distance from the rest position toward the partner. */
  advance?: number;
  facing?: 'partner' | 'away';
  scale?: number;
  opacity?: number;
  /** How the move into this keyframe changes `advance` on the ground. The default is `step`. */
  travel?: 'step' | 'slide';
}
