import type { Pose } from '../../rig/pose';
import type { Rig, Skeleton } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { SpriteLayer } from '../format/clip';
import type { ByRole, Role } from '../world';
import type { CameraValue, Daylight } from './motion';

/** An avatar at one moment, independent of the side on which it stands. */
export interface ActorState {
  rig: Rig;
  pose: Pose;
  advance: number;
  /** 1 faces the partner and -1 faces away. The body narrows slightly while it turns. */
  turn: number;
  squash: number;
  scale: number;
  opacity: number;
}

/** An avatar in the world. It is scaled around the point on the ground at `x`. */
export interface ActorFrame {
  state: ActorState;
  skeleton: Skeleton;
  x: number;
  scaleX: number;
  scaleY: number;
}

/** A prop or a particle. The point is its center in the world. */
export interface SpriteFrame extends Point {
  degrees: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
  layer: SpriteLayer;
}

/** A point in the world that draws an avatar's eyes, with a `weight` from 0 to 1. */
export interface Attention extends Point {
  weight: number;
}

export interface CameraFrame extends CameraValue {
  shake: Point;
}

export interface ClipFrame {
  actors: ByRole<ActorFrame>;
  frontRole: Role;
  /** In the order of `CompiledClip.sprites`. */
  sprites: SpriteFrame[];
  /** What an avatar without a role watches. */
  focus: Attention;
  camera: CameraFrame;
  daylight: Daylight;
}
