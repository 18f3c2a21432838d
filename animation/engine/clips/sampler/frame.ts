import type { Pose } from '../../rig/pose';
import type { Skeleton } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import type { ArmLayer } from '../format/actorKeyframe';
import type { SpriteLayer } from '../format/clip';
import type { ByRole, Role } from '../world';

/** An avatar at one moment, independent of the side on which it stands. */
export interface ActorState {
  pose: Pose;
  advance: number;
  /** 1 faces the partner and -1 faces away. The body narrows between them while it turns. */
  turn: number;
  squash: number;
  scale: number;
  opacity: number;
  leadArmLayer: ArmLayer;
  rearArmLayer: ArmLayer;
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

export interface ClipFrame {
  actors: ByRole<ActorFrame>;
  frontRole: Role;
  /** In the order of `CompiledClip.sprites`. */
  sprites: SpriteFrame[];
  shakeOffset: number;
}
