import type { ArmLayer, BodyView, Expression, HandShape } from '../../rig/pose';
import type { Rig } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { Bend } from '../format/actorKeyframe';
import type { HitStop, Shake } from '../format/camera';
import type { Effect, SpriteLayer } from '../format/clip';
import type { Target } from '../format/targets';
import type { EasingName } from '../format/timing';
import type { ByRole, Role } from '../world';

/** The move from the previous value to `value` runs from `startMs` to `endMs`. */
export interface Segment<Value> {
  startMs: number;
  endMs: number;
  ease: EasingName;
  arc: number;
  value: Value;
}

export interface Track<Value> {
  initialValue: Value;
  segments: Segment<Value>[];
}

export interface LimbGoal {
  target: Target;
  bend: Bend;
  isContact: boolean;
}

export interface LimbSolution {
  upperDegrees: number;
  lowerDegrees: number;
  lengthScale: number;
}

/** With a `goal`, inverse kinematics replaces the two angles. */
export interface LimbValue {
  upperDegrees: number;
  lowerDegrees: number;
  goal: LimbGoal | null;
  /** The solved limb at the one end of the move into this value that has a goal. */
  frozenGoal?: LimbSolution;
}

export interface ArmValue extends LimbValue {
  wristDegrees: number;
  handShape: HandShape;
  layer: ArmLayer;
}

export type LookValue = 'natural' | 'viewer' | Target | { prop: string };

export interface ActorValue {
  expression: Expression;
  lookAt: LookValue;
  view: BodyView;
  facing: 'partner' | 'away';
  travel: 'step' | 'slide';
  advance: number;
  lift: number;
  squash: number;
  scale: number;
  opacity: number;
  rootDegrees: number;
  torsoDegrees: number;
  headDegrees: number;
  headTurn: number;
  faceOffsetY: number;
  leadArm: ArmValue;
  rearArm: ArmValue;
  leadLeg: LimbValue;
  rearLeg: LimbValue;
}

export interface ActorTrack extends Track<ActorValue> {
  rig: Rig;
  durationMs: number;
  isLoop: boolean;
}

export type LegName = 'leadLeg' | 'rearLeg';

export interface PropValue {
  at: Target;
  /** The fixed point where a throw into this value starts. */
  releasePoint: Point | null;
  degrees: number;
  scale: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
  layer: SpriteLayer;
}

export interface PartValue extends Point {
  degrees: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

export interface PartMotion {
  track: Track<PartValue>;
  /** In rig units. */
  joint: Point;
  isBehind: boolean;
  swing: number;
  parts: PartMotion[];
}

export interface PropMotion {
  name: string | null;
  track: Track<PropValue>;
  parts: PartMotion[];
  /** Fits a worn prop to its wearer's head. */
  fitScale: number;
  /** In rig units. */
  pivot: Point;
  rotatesWithBone: boolean;
  hasText: boolean;
}

export interface Emitter {
  type: Effect['type'];
  origin: Target;
  destination: Target;
  startMs: number;
  /** No particle is emitted after this time. */
  endMs: number;
  lifetimeMs: number;
  count: number;
  distance: number;
  spread: number;
  spinDegrees: number;
  layer: SpriteLayer;
}

/** The point is the center of the picture in the world. */
export interface CameraValue extends Point {
  zoom: number;
}

/** How much the place's night and day replace the chat's own setting, each from 0 to 1. */
export interface Daylight {
  night: number;
  day: number;
}

/** Everything that the sampler reads. It is plain data, because it is copied to the UI thread. */
export interface Motion {
  durationMs: number;
  keyMs: number;
  hasReceiver: boolean;
  actors: ByRole<ActorTrack>;
  inFront: { atMs: number; role: Role }[];
  props: PropMotion[];
  emitters: Emitter[];
  /** The index in `props` of the prop that a bystander watches, or -1. */
  focusPropIndex: number;
  camera: Track<CameraValue>;
  shakes: Shake[];
  hitStops: HitStop[];
  daylight: Track<Daylight>;
}
