import type { Expression, HandShape } from '../../rig/pose';
import type { RelativeTarget } from './targets';
import type { Timing } from './timing';

/** `behind` and `front` are relative to both bodies. `natural` stays with the arm's own body. */
export type ArmLayer = 'behind' | 'natural' | 'front';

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

/** Angles follow `Pose`: the avatar faces right, and positive is clockwise. */
export interface PoseSpec {
  expression?: Expression;
  /** The height above the ground. At 0 the lowest part of the body rests on the ground. */
  lift?: number;
  /** The fraction of height that the body loses. A negative value stretches it. */
  squash?: number;
  rootDegrees?: number;
  torsoDegrees?: number;
  headDegrees?: number;
  faceOffsetX?: number;
  faceOffsetY?: number;
  leadArm?: ArmSpec;
  rearArm?: ArmSpec;
  leadLeg?: LegSpec;
  rearLeg?: LegSpec;
}

/** A keyframe takes every value that it omits from the previous keyframe. */
export interface ActorKeyframe extends PoseSpec, Timing {
  /** Resets every `PoseSpec` value but the expression to rest, and then applies this pose. */
  pose?: PoseSpec;
  /** The distance from the rest position toward the partner. */
  advance?: number;
  facing?: 'partner' | 'away';
  scale?: number;
  opacity?: number;
  /** How the move into this keyframe changes `advance` on the ground. The default is `step`. */
  travel?: 'step' | 'slide';
}
